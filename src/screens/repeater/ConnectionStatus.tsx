import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { Notice } from '../../components/Notice';
import { formatEndpoint } from '../../core/repeater/endpointInput';
import { useRuntime } from '../../hooks/useRuntime';
import type { Endpoint } from '../../types/endpoint';

const NOTICE_ICONS = {
  connecting: 'wifi',
  unreachable: 'link-slash',
  full: 'users',
  removed: 'user-slash',
} as const;

interface ConnectionStatusProps {
  endpoint: Endpoint;
  isMuted: boolean;
}

/** One line while connected, and otherwise the cause with its next step. */
export function ConnectionStatus({
  endpoint,
  isMuted,
}: ConnectionStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { repeater, services } = useRuntime();
  const status = useStore(repeater.receiver.store, state => state.status);
  const address = formatEndpoint(endpoint);
  if (status === 'off') {
    return null;
  }
  const title = t(`repeater.receiver.status.${status}`);
  if (status === 'connected') {
    return (
      <View style={styles.line}>
        <IconLabel icon="circle" label={title} color="accent" />
        <AppText variant="caption" color="textSecondary">
          {t('repeater.receiver.readOnlyAddress', { address })}
        </AppText>
        {isMuted && (
          <IconLabel
            icon="volume-xmark"
            label={t('repeater.receiver.muted')}
            color="warning"
          />
        )}
      </View>
    );
  }
  const advice: string[] = [
    t(`repeater.receiver.advice.${status}`, { address }),
  ];
  if (status === 'unreachable' && services.platform === 'ios') {
    advice.push(t('repeater.receiver.iosLocalNetwork'));
  }
  const actions = {
    connecting: undefined,
    full: undefined,
    unreachable: {
      label: t('repeater.receiver.changeAddress'),
      onPress: () => repeater.stop(),
    },
    removed: {
      label: t('repeater.receiver.connectAgain'),
      onPress: () => repeater.startReceiver(endpoint),
    },
  };
  return (
    <Notice
      tone={status === 'connecting' ? 'info' : 'warning'}
      icon={NOTICE_ICONS[status]}
      title={title}
      message={advice.join(' ')}
      action={actions[status]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
  },
});
