import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Measurement } from '../../components/Measurement';
import { ProgressBar } from '../../components/ProgressBar';
import { formatStopwatch } from '../../core/format/durations';
import { getBandMinKn } from '../../core/proofTests/criteria';
import { findLimitFailure } from '../../core/proofTests/verdict';
import { formatForceWithUnit, NO_VALUE } from '../../core/units/force';
import { useIsShortScreen } from '../../hooks/useContentSize';
import { useSetting } from '../../hooks/useSetting';
import type { ColorRole } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { ProofCriteria, ProofProgress } from '../../types/proofTest';

const APPEARANCES = {
  loading: { icon: 'arrow-trend-up', color: 'text', fill: 'elevated' },
  holding: { icon: 'stopwatch', color: 'accent', fill: 'accentTint' },
  complete: { icon: 'circle-check', color: 'onFill', fill: 'primaryFill' },
  dropped: { icon: 'arrow-trend-down', color: 'warning', fill: 'warningTint' },
  gap: { icon: 'link-slash', color: 'warning', fill: 'warningTint' },
  maximumExceeded: {
    icon: 'circle-xmark',
    color: 'onFill',
    fill: 'dangerFill',
  },
  overload: { icon: 'circle-xmark', color: 'onFill', fill: 'dangerFill' },
} satisfies Record<
  string,
  { icon: IconName; color: ColorRole; fill: ColorRole }
>;

interface HoldCardProps {
  criteria: ProofCriteria;
  /** Undefined while the screen is hidden. */
  progress: ProofProgress | undefined;
}

/** The hold timer, and what the user should do next. */
export function HoldCard({ criteria, progress }: HoldCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const isShortScreen = useIsShortScreen();
  const status = progress
    ? (findLimitFailure(progress) ?? progress.phase)
    : 'loading';
  const { icon, color, fill } = APPEARANCES[status];
  const heldMs =
    progress?.phase === 'complete'
      ? progress.hold?.durationMs
      : progress?.heldMs;
  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <View style={styles.timer}>
        <Measurement
          testID="hold-timer"
          text={heldMs === undefined ? NO_VALUE : formatStopwatch(heldMs)}
          size={isShortScreen ? 'large' : 'tile'}
          color={color}
        />
        <AppText variant="subheader" color={color}>
          {t('proofTests.run.ofHoldTime', {
            holdTime: formatStopwatch(criteria.holdMs),
          })}
        </AppText>
      </View>
      <ProgressBar
        fraction={(heldMs ?? 0) / criteria.holdMs}
        color={color}
        height={10}
        accessibilityLabel={t('proofTests.run.holdTimer')}
      />
      <View style={styles.status}>
        <Icon name={icon} color={color} />
        <AppText variant="label" color={color} style={styles.statusText}>
          {progress &&
            t(`proofTests.run.status.${status}`, {
              target: formatForceWithUnit(criteria.targetKn, unit),
              bandMin: formatForceWithUnit(getBandMinKn(criteria), unit),
            })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.rowGap,
    paddingTop: SPACING.rowGap,
    paddingBottom: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.card,
  },
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.rowGap },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  statusText: { flex: 1 },
});
