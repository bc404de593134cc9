import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Measurement } from '../../components/Measurement';
import { Touchable } from '../../components/Touchable';
import { formatStopwatch } from '../../core/format/durations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsProofTest } from '../../hooks/useIsProofTest';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { formatDeviceNames } from './logTexts';
import { useLogProgress, useLogSession } from './useLogSession';

/** Shown under every screen while something records. */
export function RecordingIndicator(): ReactElement | null {
  const { recorder } = useRuntime();
  const sessionIds = useStore(recorder.store, state => state.sessionIds);
  return sessionIds.length > 0 ? <Strip sessionIds={sessionIds} /> : null;
}

interface StripProps {
  sessionIds: readonly string[];
}

function Strip({ sessionIds }: StripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const [sessionId] = sessionIds;
  const session = useLogSession(sessionId);
  const progress = useLogProgress(sessionId);
  const isProofTest = useIsProofTest(sessionId);
  const deviceCount = useStore(
    useRuntime().recorder.store,
    state => Object.keys(state.sessionIdByDeviceId).length,
  );
  const title = t('logList.recording.title', {
    names:
      session && deviceCount === 1
        ? formatDeviceNames(session)
        : t('logList.recording.deviceCount', { count: deviceCount }),
  });
  const openRecording = (): void => {
    if (sessionIds.length > 1) {
      openTab('Logs');
    } else if (isProofTest) {
      navigation.navigate('ProofTest', { testId: sessionId }, { pop: true });
    } else {
      navigation.navigate('LogDetail', { sessionId });
    }
  };
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={t('logList.recording.open')}
      onPress={openRecording}
      style={styles.strip}
    >
      <Icon name="circle" size={10} color="danger" />
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <Measurement
        text={formatStopwatch(progress?.durationMs ?? 0)}
        size="small"
      />
      <Icon name="chevron-right" size={12} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
