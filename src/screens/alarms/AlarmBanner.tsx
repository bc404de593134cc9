import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { formatBannerText } from '../../core/alarms/alertSummaryText';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/metrics';
import type { Alert } from '../../types/alert';
import { AlertOverflowBar } from './AlertOverflowBar';

const TONES = { alarm: 'alarm', fault: 'warning', notice: 'success' } as const;
/** On a shorter window, a second banner would leave too little of the screen. */
const MIN_HEIGHT_FOR_TWO_BANNERS = 700;
const MAX_HEIGHT_FRACTION = 0.4;

/** The unacknowledged alerts, most urgent first. Those that do not fit are counted and one tap away. */
export function AlarmBanner(): ReactElement | null {
  const alerts = useStore(useRuntime().alerts.store, state => state.alerts);
  return alerts.length > 0 ? <AlertList alerts={alerts} /> : null;
}

function AlertList({ alerts }: { alerts: readonly Alert[] }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const unit = useSetting('unit');
  const { height } = useWindowDimensions();
  const isHeightLimited =
    useIsKeyboardVisible() || height < MIN_HEIGHT_FOR_TWO_BANNERS;
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = !isHeightLimited && alerts.length === 2 ? 2 : 1;
  useAnnouncementOnReturn();
  return (
    <View testID="alarm-banner" style={styles.list}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={[styles.scroller, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
        contentContainerStyle={styles.list}
      >
        {(isExpanded ? alerts : alerts.slice(0, collapsedCount)).map(alert => {
          const { title, body } = formatBannerText(alert, unit);
          return (
            <Notice
              key={alert.key}
              tone={TONES[alert.kind]}
              title={title}
              message={body}
              action={{
                label: t('alarms.banner.acknowledge'),
                onPress: () => runtime.alerts.acknowledge(alert.key),
              }}
            />
          );
        })}
      </ScrollView>
      {alerts.length > collapsedCount && (
        <AlertOverflowBar
          overflow={alerts.slice(collapsedCount)}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

/** An alert's toast announces it in the foreground. One raised in the background has no toast. */
function useAnnouncementOnReturn(): void {
  const { alerts, services, settings } = useRuntime();
  useEffect(
    () =>
      services.appLifecycle.onChange(isForeground => {
        if (isForeground) {
          AccessibilityInfo.announceForAccessibility(
            alerts.store
              .getState()
              .alerts.map(alert =>
                formatBannerText(alert, settings.getSettings().unit),
              )
              .map(({ title, body }) => `${title}. ${body}.`)
              .join(' '),
          );
        }
      }),
    [alerts, services, settings],
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.rowGap / 2 },
  scroller: { flexGrow: 0 },
});
