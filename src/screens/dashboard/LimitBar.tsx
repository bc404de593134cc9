import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { ProgressBar } from '../../components/ProgressBar';
import {
  formatLimit,
  getLimitStatus,
  isInAlarm,
  type DeviceSnapshot,
} from '../../components/tile/deviceStatus';
import { formatForceWithUnit } from '../../core/units/force';
import { useSetting } from '../../hooks/useSetting';

/** The force as a share of the nearest alarm limit. */
export function LimitBar(snapshot: DeviceSnapshot): ReactElement {
  const { t } = useTranslation();
  const unit = useSetting('unit');
  const {
    device,
    alarm: { rule, fraction },
  } = snapshot;
  const status = getLimitStatus(snapshot, unit);
  const showsPercent =
    rule?.direction === 'above' && fraction !== null && !isInAlarm(snapshot);
  return (
    <View style={styles.container}>
      <ProgressBar
        fraction={fraction ?? 0}
        color={status?.color}
        height={10}
        markerFraction={getPeakFraction(snapshot)}
      />
      <View style={styles.labels}>
        {status && (
          <IconLabel
            {...status}
            label={
              showsPercent
                ? t('dashboard.limitShare', {
                    percent: Math.floor(fraction * 100),
                  })
                : status.label
            }
          />
        )}
        {rule && (showsPercent || !status) && (
          <AppText variant="caption" color="textSecondary" style={styles.limit}>
            {formatLimit(
              rule,
              device.tareOffset,
              formatForceWithUnit(rule.threshold, unit),
            )}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The peak is a net magnitude, so it has a position only on the scale of a positive upper limit of net force. */
function getPeakFraction({
  device,
  value,
  alarm: { rule },
}: DeviceSnapshot): number | undefined {
  const isComparable =
    rule?.direction === 'above' &&
    rule.threshold > 0 &&
    (rule.basis === 'net' || device.tareOffset === 0);
  return isComparable && value?.peak ? value.peak / rule.threshold : undefined;
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    minHeight: 17,
  },
  limit: { marginLeft: 'auto' },
});
