import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { DeviceTile } from '../../components/tile/DeviceTile';
import { TileGrid } from '../../components/tile/TileGrid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevices } from '../../hooks/useDevices';
import { useDeviceSnapshot } from '../../hooks/useDeviceSnapshot';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRuntime } from '../../hooks/useRuntime';
import type { Device } from '../../types/device';
import { PinnedCalculations } from '../calculations/PinnedCalculations';

export function MultiplexSection(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const openTab = useOpenTab();
  const devices = useDevices();

  // Simulation can already be on, with each simulator disconnected manually.
  const restartSimulation = (): void => {
    settings.updateSettings({ simulationOn: false });
    settings.updateSettings({ simulationOn: true });
  };

  if (devices.length === 0) {
    return (
      <EmptyView
        icon="gauge-high"
        title={t('live.empty.title')}
        message={t('live.empty.message')}
        action={{
          label: t('live.empty.simulate'),
          onPress: restartSimulation,
        }}
        secondaryAction={{
          label: t('live.empty.connect'),
          onPress: () => openTab('Devices'),
        }}
      />
    );
  }
  return (
    <>
      <TileGrid>
        {devices.map(device => (
          <LiveTile key={device.id} device={device} />
        ))}
      </TileGrid>
      <PinnedCalculations />
    </>
  );
}

function LiveTile({ device }: { device: Device }): ReactElement {
  const { devices } = useRuntime();
  const navigation = useAppNavigation();
  const snapshot = useDeviceSnapshot(device);
  return (
    <DeviceTile
      {...snapshot}
      onPress={() => navigation.navigate('Dashboard', { deviceId: device.id })}
      onDismiss={
        device.state === 'disconnected'
          ? () => devices.dismissSlot(device.slot)
          : undefined
      }
    />
  );
}
