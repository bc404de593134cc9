import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatDateTime } from '../../core/format/dates';
import { formatMeasuredDurationWithUnit } from '../../core/format/durations';
import { formatPct } from '../../core/proofTests/proofTexts';
import { formatForceWithUnit } from '../../core/units/force';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/metrics';
import type { ProofTest } from '../../types/proofTest';
import { ItemPhoto } from './ItemPhoto';

/** The criteria and the job, without the fields that were left empty. */
export function TestDetailsCard({ test }: { test: ProofTest }): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const { criteria, device } = test;
  const formatLoad = (forceKn: number | null): string =>
    forceKn ? formatForceWithUnit(forceKn, unit) : '';
  const fields = [
    ['target', formatLoad(criteria.targetKn)],
    ['holdTime', formatMeasuredDurationWithUnit(criteria.holdMs)],
    ['allowedDrop', formatPct(criteria.allowedDropPct)],
    ['maximum', formatLoad(criteria.maximumKn)],
    ['device', device.name],
    ['tare', formatLoad(device.tareKn)],
    ['date', formatDateTime(test.startedAt)],
    ['client', test.client],
    ['site', test.site],
    ['tester', test.tester],
  ] as const;
  return (
    <Card title={t('proofTests.result.details')}>
      {fields
        .filter(([, value]) => value !== '')
        .map(([name, value]) => (
          <View key={name} accessible style={styles.field}>
            <AppText color="textSecondary">
              {t(`proofTests.field.${name}`)}
            </AppText>
            <AppText variant="label" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      {test.photo && <ItemPhoto photo={test.photo} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.rowGap,
    paddingBottom: 2,
  },
  value: { flex: 1, textAlign: 'right' },
});
