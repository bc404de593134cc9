import { useState, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { WatchClient } from '../core/watch/WatchClient';
import { i18n } from '../i18n';
import { DARK_COLORS } from '../theme/colors';
import { AlarmsPage } from './AlarmsPage';
import { AlertPage } from './AlertPage';
import { DeviceListPage } from './DeviceListPage';
import { DevicePage } from './DevicePage';
import { MessagePage } from './MessagePage';

interface WearAppProps {
  client: WatchClient;
}

/** The Wear OS app. It is always dark, and is laid out for a round display of at least 192 points. */
export function WearApp({ client }: WearAppProps): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <View style={styles.screen}>
        <CurrentPage client={client} />
      </View>
    </I18nextProvider>
  );
}

function CurrentPage({ client }: WearAppProps): ReactElement {
  const { t } = useTranslation();
  const { phone, refusalReason, hasPendingCommand } = useStore(client.store);
  // Kept here, so that the user returns to the same page after an alert or a dropout.
  const [deviceId, setDeviceId] = useState<string | null>(null);
  const [isShowingAlarms, setIsShowingAlarms] = useState(false);
  const getStateText = (
    state: 'connecting' | 'unreachable' | 'locked' | 'noDevices',
  ) => ({
    title: t(`watch.states.${state}.title`),
    message: t(`watch.states.${state}.message`),
  });

  if (phone === 'connecting') {
    return <MessagePage icon="mobile-screen" {...getStateText(phone)} />;
  }
  if (phone === 'unreachable') {
    return (
      <MessagePage icon="link-slash" color="warning" {...getStateText(phone)} />
    );
  }
  const commandProps = {
    isBusy: hasPendingCommand,
    onAction: client.sendAction.bind(client),
  };
  if (phone.alerts.length > 0) {
    return <AlertPage alerts={phone.alerts} {...commandProps} />;
  }
  if (refusalReason !== null) {
    return (
      <MessagePage
        color="warning"
        title={t('watch.notConfirmed')}
        message={refusalReason}
        onDismiss={() => client.dismissRefusal()}
      />
    );
  }
  if (phone.isLocked) {
    return <MessagePage icon="lock" {...getStateText('locked')} />;
  }
  if (phone.devices.length === 0) {
    return <MessagePage icon="link" {...getStateText('noDevices')} />;
  }
  const device = phone.devices.find(other => other.id === deviceId);
  if (!device) {
    const openDevice = (id: string): void => {
      setIsShowingAlarms(false);
      setDeviceId(id);
    };
    return <DeviceListPage devices={phone.devices} onSelect={openDevice} />;
  }
  return isShowingAlarms ? (
    // A draft is a number in one unit, so the key discards it when the unit changes.
    <AlarmsPage
      key={phone.unit}
      device={device}
      snapshot={phone}
      onBack={() => setIsShowingAlarms(false)}
      {...commandProps}
    />
  ) : (
    <DevicePage
      device={device}
      unit={phone.unit}
      onBack={() => setDeviceId(null)}
      onOpenAlarms={() => setIsShowingAlarms(true)}
      {...commandProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
});
