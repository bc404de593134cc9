import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ForceValue } from '../../components/ForceValue';
import { SlotBadge } from '../../components/SlotBadge';
import { formatTime } from '../../core/format/dates';
import { getSignedPeakKn } from '../../core/units/force';
import { useContentSize } from '../../hooks/useContentSize';
import { useSetting } from '../../hooks/useSetting';
import type { DeviceStatistics } from '../../types/analysis';
import type { CursorReading } from './useCursorReading';
import type { LogAnalysis } from './useLogAnalysis';

interface ChartReadoutProps {
  analysis: LogAnalysis;
  reading: CursorReading | null;
}

/** Forces in kgf and lbf have more digits, and never get four columns. */
const MIN_FOUR_COLUMN_WIDTH = 360;

function getPeakKn(statistics: DeviceStatistics | undefined): number | null {
  if (!statistics || statistics.minKn === null || statistics.maxKn === null) {
    return null;
  }
  return getSignedPeakKn(statistics.minKn, statistics.maxKn);
}

/** Each device's force at the cursor, or without a cursor its peak in the selected range. */
export function ChartReadout({
  analysis: { log, statistics },
  reading,
}: ChartReadoutProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const { devices } = log.session;
  const { width } = useContentSize();
  const hasTwoColumns =
    devices.length > 2 && (unit !== 'kN' || width < MIN_FOUR_COLUMN_WIDTH);
  const getForceKn = (id: string, index: number): number | null =>
    reading
      ? (reading.samples.find(({ deviceId }) => deviceId === id)?.forceKn ??
        null)
      : getPeakKn(statistics.isCurrent ? statistics.value?.[index] : undefined);

  return (
    <View testID="chart-readout" style={styles.readout}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {reading
          ? formatTime(reading.t, 'milliseconds')
          : t('logDetail.chart.peak')}
      </AppText>
      <View
        style={[
          styles.values,
          devices.length > 2 ? styles.ownLine : styles.besideUnit,
        ]}
      >
        {devices.map(({ id, slot }, index) => (
          <View key={id} style={[styles.value, hasTwoColumns && styles.column]}>
            <SlotBadge slot={slot} size={20} />
            <ForceValue
              forceKn={getForceKn(id, index)}
              unit={unit}
              size="small"
              isUnitHidden
            />
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.unit}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 4,
    paddingTop: 6,
    paddingHorizontal: 8,
  },
  label: { flexGrow: 1, minWidth: 84 },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 4 },
  ownLine: { width: '100%', justifyContent: 'space-between' },
  besideUnit: { marginRight: 24 },
  // A fixed width keeps the row from wrapping differently as the cursor moves.
  value: { flexDirection: 'row', alignItems: 'center', gap: 5, minWidth: 66 },
  column: { width: '48%' },
  unit: { position: 'absolute', top: 8, right: 8 },
});
