import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SlotBadge } from '../../components/SlotBadge';
import { useDevices } from '../../hooks/useDevices';
import { useIsCrampedByBanner } from '../../hooks/useIsCrampedByBanner';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { ScreenProps } from '../../types/navigation';
import { CellWarnings } from '../cells/CellWarnings';
import { DeviceDots } from './DeviceDots';
import { LiveReadout } from './LiveReadout';
import { LogButtons } from './LogButtons';
import { PeakAndTareButtons } from './PeakAndTareButtons';
import { SwipeArea } from './SwipeArea';

export function DashboardScreen({
  navigation,
  route,
}: ScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const devices = useDevices().filter(({ state }) => state !== 'disconnected');
  const deviceIndex = devices.findIndex(
    ({ id }) => id === route.params.deviceId,
  );
  useKeepAwake(deviceIndex >= 0);
  const isFooterReduced = useIsCrampedByBanner();

  if (deviceIndex < 0) {
    return (
      <Screen title={t('dashboard.title')}>
        <EmptyView
          icon="link-slash"
          title={t('dashboard.disconnected.title')}
          message={t('dashboard.disconnected.message')}
          action={{
            label: t('dashboard.disconnected.action'),
            onPress: () => openTab('Devices'),
          }}
        />
      </Screen>
    );
  }

  const device = devices[deviceIndex];
  const selectDevice = (index: number): void => {
    if (index in devices) {
      navigation.setParams({ deviceId: devices[index].id });
    }
  };
  return (
    <Screen
      title={device.name}
      titleLeading={<SlotBadge slot={device.slot} />}
      actions={
        <IconButton
          icon="bell"
          accessibilityLabel={t('dashboard.alarms')}
          onPress={() => openTab('Alarms')}
        />
      }
      footer={
        <>
          <DeviceDots
            devices={devices}
            selectedIndex={deviceIndex}
            onSelect={selectDevice}
          />
          {!isFooterReduced && <PeakAndTareButtons device={device} />}
          <LogButtons device={device} />
        </>
      }
    >
      <SwipeArea onSwipe={step => selectDevice(deviceIndex + step)}>
        <LiveReadout device={device} />
      </SwipeArea>
      {isFooterReduced && <PeakAndTareButtons device={device} />}
      <CellWarnings deviceId={device.id} />
    </Screen>
  );
}
