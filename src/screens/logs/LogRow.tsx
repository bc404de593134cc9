import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, SimBadge } from '../../components/Badge';
import { Sparkline } from '../../components/chart/Sparkline';
import { IconButton } from '../../components/IconButton';
import { Measurement } from '../../components/Measurement';
import { SlotBadge } from '../../components/SlotBadge';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../core/format/dates';
import { isSimulatedSession } from '../../core/logs/sessions';
import { formatForce } from '../../core/units/force';
import { useSetting } from '../../hooks/useSetting';
import { getSlotColorRole } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { LogSession } from '../../types/log';
import {
  formatDeviceNames,
  formatLogTotals,
  getFailureLabel,
} from './logTexts';

interface LogRowProps {
  session: LogSession;
  onOpen(sessionId: string): void;
  onOpenMenu(sessionId: string): void;
}

export const LogRow = memo(function LogRow({
  session,
  onOpen,
  onOpenMenu,
}: LogRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unit = useSetting('unit');
  const { id, name, devices } = session;
  const isSimulated = isSimulatedSession(session);
  const failureLabel = getFailureLabel(session);
  const deviceNames = formatDeviceNames(session);
  const peakText = formatForce(session.peakKn, unit);
  const peakUnit = t('logList.peakUnit', { unit });
  const summary = `${formatTime(session.startedAt)} · ${formatLogTotals(session)}`;
  const hint = [
    isSimulated && t('common.sim'),
    failureLabel,
    deviceNames,
    `${peakText} ${peakUnit}`,
    summary,
  ];

  return (
    <View testID="log-row">
      <Touchable
        accessibilityLabel={name}
        accessibilityHint={hint.filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        onLongPress={() => onOpenMenu(id)}
        style={styles.row}
      >
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {isSimulated && <SimBadge />}
            {failureLabel !== null && (
              <Badge
                label={failureLabel}
                icon="triangle-exclamation"
                color="warning"
              />
            )}
          </View>
          {devices.map(device => (
            <SlotBadge key={device.id} slot={device.slot} size={20} />
          ))}
        </View>
        {!name.includes(deviceNames) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {deviceNames}
          </AppText>
        )}
        <View style={styles.body}>
          <View style={styles.figures}>
            <Measurement text={peakText} unit={peakUnit} />
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </View>
          <View style={styles.sparkline}>
            <LogSparkline session={session} />
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          accessibilityLabel={t('logList.actionsFor', { name })}
          onPress={() => onOpenMenu(id)}
        />
      </View>
    </View>
  );
});

function LogSparkline({
  session: { sparkline, peakSlot },
}: Pick<LogRowProps, 'session'>): ReactElement | null {
  const { colors } = useTheme();
  if (sparkline === null || peakSlot === null || sparkline.length < 2) {
    return null;
  }
  return (
    <Sparkline
      segments={[sparkline.map((kn, t) => ({ t, minKn: kn, maxKn: kn }))]}
      timeRange={{ startMs: 0, endMs: sparkline.length - 1 }}
      color={colors[getSlotColorRole(peakSlot)]}
      height={34}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.row,
    backgroundColor: colors.elevated,
  },
  titleLine: { flexDirection: 'row', gap: 4, paddingRight: 24 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  name: { maxWidth: '100%' },
  body: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 4 },
  figures: { flex: 1 },
  sparkline: { width: 76 },
  menuButton: { position: 'absolute', top: 0, right: 0, paddingHorizontal: 8 },
}));
