import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ZodType } from 'zod';
import { AppText } from '../../components/AppText';
import { PillSelector } from '../../components/PillSelector';
import { NumberField } from '../../components/TextField';
import type {
  RuleFormResult,
  RuleFormValues,
} from '../../core/alarms/ruleForm';
import { getRearmKn } from '../../core/alarms/ruleSettings';
import { formatForceWithUnit } from '../../core/units/force';
import { ALARM_DIRECTIONS, FORCE_BASES } from '../../types/alarm';
import { CellWarnings } from '../cells/CellWarnings';
import { LiveForceRow } from './LiveForceRow';
import { TargetCard } from './TargetCard';
import type { AlarmTarget } from './useAlarmTargets';

const DIRECTION_ICONS = { above: 'arrow-up', below: 'arrow-down' } as const;

interface RuleLimitFieldsProps {
  control: Control<RuleFormValues, unknown, RuleFormResult>;
  schema: ZodType<RuleFormResult, RuleFormValues>;
  target: AlarmTarget;
}

export function RuleLimitFields({
  control,
  schema,
  target,
}: RuleLimitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = target;
  const direction = useController({ control, name: 'direction' }).field;
  const { field: basis, formState } = useController({ control, name: 'basis' });
  const draft = schema.safeParse(useWatch({ control })).data;
  const offersBasis =
    target.isTared || formState.defaultValues?.basis === 'net';
  return (
    <TargetCard target={target}>
      <LiveForceRow target={target} basis={basis.value} draft={draft} />
      <PillSelector
        accessibilityLabel={t('alarms.form.direction')}
        options={ALARM_DIRECTIONS.map(value => ({
          value,
          label: t(`alarms.form.directions.${value}`),
          icon: DIRECTION_ICONS[value],
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <NumberField
        control={control}
        name="threshold"
        label={t('alarms.form.threshold')}
        unit={unit}
      />
      <CellWarnings
        deviceId={target.id}
        forceKn={draft?.threshold}
        basis={basis.value}
      />
      <NumberField
        control={control}
        name="hysteresis"
        label={t('alarms.form.hysteresis')}
        placeholder={t('alarms.form.hysteresisDefault')}
        unit={unit}
        hint={
          draft
            ? t(`alarms.form.rearmPoint.${draft.direction}`, {
                force: formatForceWithUnit(getRearmKn(draft), unit),
              })
            : t('alarms.form.hysteresisHint')
        }
      />
      {offersBasis && (
        <>
          <PillSelector
            accessibilityLabel={t('alarms.form.basis')}
            options={FORCE_BASES.map(value => ({
              value,
              label: t(`alarms.form.bases.${value}`),
            }))}
            value={basis.value}
            onChange={basis.onChange}
          />
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t(`alarms.form.basisHints.${basis.value}`)}
          </AppText>
        </>
      )}
    </TargetCard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 12 },
});
