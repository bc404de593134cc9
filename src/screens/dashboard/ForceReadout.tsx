import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ForceValue } from '../../components/ForceValue';
import {
  describeMissingValue,
  getShownFreshness,
  isInAlarm,
  isLost,
  type DeviceSnapshot,
} from '../../components/tile/deviceStatus';
import { useContentSize, useIsShortScreen } from '../../hooks/useContentSize';
import { useSetting } from '../../hooks/useSetting';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** The force in the largest type of the app, on red during an alarm. */
export function ForceReadout(snapshot: DeviceSnapshot): ReactElement {
  const styles = useStyles();
  const unit = useSetting('unit');
  const { width } = useContentSize();
  const isShortScreen = useIsShortScreen();
  const { value } = snapshot;
  const freshness = getShownFreshness(snapshot);
  const hasAlarmFill = isInAlarm(snapshot) && !isLost(snapshot);
  const captionColor = hasAlarmFill ? 'onFill' : 'textSecondary';
  return (
    <View
      testID="dashboard-readout"
      style={[styles.readout, hasAlarmFill && styles.alarm]}
    >
      <ForceValue
        testID="dashboard-force"
        forceKn={value?.lastValue ?? null}
        unit={unit}
        freshness={freshness}
        isLowerBound={value?.isOverloaded}
        isUnitHidden
        size={isShortScreen ? 'compactHero' : 'hero'}
        color={hasAlarmFill ? 'onFill' : 'text'}
        maxWidth={width - 2 * (SPACING.gutter + SPACING.rowGap)}
      />
      {freshness === 'none' ? (
        <AppText color={captionColor} isCentered style={styles.caption}>
          {describeMissingValue(snapshot, unit)}
        </AppText>
      ) : (
        <AppText variant="header" color={captionColor} style={styles.caption}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  readout: {
    alignItems: 'center',
    paddingBottom: SPACING.rowGap,
    borderRadius: RADIUS.card,
  },
  alarm: { backgroundColor: colors.dangerFill },
  caption: { minHeight: 24, marginTop: -8 },
}));
