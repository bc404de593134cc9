import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NumberField, TextField } from '../../components/TextField';
import {
  createLoadSchema,
  type SetupFormValues,
} from '../../core/proofTests/setupForm';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import type { Device } from '../../types/device';
import type { ProofSetup } from '../../types/proofTest';
import type { ForceUnit } from '../../types/units';
import { CellWarnings } from '../cells/CellWarnings';

interface CriteriaCardProps {
  control: Control<SetupFormValues, unknown, ProofSetup>;
  device: Device;
  unit: ForceUnit;
}

export function CriteriaCard(props: CriteriaCardProps): ReactElement {
  const { t } = useTranslation();
  const { control, unit } = props;
  const fieldProps = { control, keyboardType: 'decimal-pad' } as const;
  return (
    <Card title={t('proofTests.setup.criteria')}>
      <TextField
        control={control}
        name="item"
        label={t('proofTests.field.item')}
        placeholder={t('proofTests.setup.itemPlaceholder')}
      />
      <NumberField
        {...fieldProps}
        name="target"
        label={t('proofTests.field.target')}
        unit={unit}
        hint={t('proofTests.setup.targetHint')}
      />
      <LoadWarnings {...props} />
      <View style={styles.holdTime}>
        {(['holdMinutes', 'holdSeconds'] as const).map(name => (
          <View key={name} style={styles.holdField}>
            <NumberField
              {...fieldProps}
              name={name}
              label={t(`proofTests.setup.${name}`)}
              placeholder="0"
            />
          </View>
        ))}
      </View>
      <NumberField
        {...fieldProps}
        name="allowedDrop"
        label={t('proofTests.field.allowedDrop')}
        unit="%"
        hint={t('proofTests.setup.dropHint')}
      />
      <NumberField
        {...fieldProps}
        name="maximum"
        label={t('proofTests.setup.maximum')}
        unit={unit}
        hint={t('proofTests.setup.maximumHint')}
      />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {t('proofTests.setup.disclaimer')}
      </AppText>
    </Card>
  );
}

function LoadWarnings({
  control,
  device,
  unit,
}: CriteriaCardProps): ReactElement {
  const { t } = useTranslation();
  const [targetKn, maximumKn] = useWatch({
    control,
    name: ['target', 'maximum'],
  }).map(text => createLoadSchema(unit).safeParse(text).data);
  const isAtTarget = useLiveStore(
    useRuntime().devices.liveStore,
    ({ values }) =>
      values[device.id]?.freshness === 'live' &&
      (values[device.id]?.lastValue ?? 0) >= (targetKn ?? Infinity),
  );
  const grossTargetKn =
    targetKn === undefined ? 0 : targetKn + device.tareOffset;
  return (
    <>
      <CellWarnings
        deviceId={device.id}
        forceKn={Math.max(grossTargetKn, maximumKn ?? 0)}
      />
      {isAtTarget && (
        <Notice tone="info" message={t('proofTests.setup.alreadyAtTarget')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  holdTime: { flexDirection: 'row', gap: SPACING.rowGap },
  holdField: { flex: 1 },
  note: { paddingHorizontal: 12, paddingVertical: 4 },
});
