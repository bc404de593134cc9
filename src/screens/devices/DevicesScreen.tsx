import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { useEntitlement } from '../../hooks/useEntitlement';
import { BluetoothBanner } from './BluetoothBanner';
import { NearbyCard } from './NearbyCard';
import { SimulationCard } from './SimulationCard';
import { SlotsCard } from './SlotsCard';
import { WifiCard } from './WifiCard';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const [transport, setTransport] = useState<'ble' | 'wifi'>('ble');
  const { isUnlocked: hasWifiOption } = useEntitlement('wifi');
  return (
    <Screen
      title={t('devices.title')}
      actions={
        <PillSelector
          accessibilityLabel={t('devices.transportChoice')}
          value={transport}
          onChange={value => setTransport(value)}
          options={[
            {
              value: 'ble',
              label: t('devices.transports.ble'),
              icon: 'bluetooth-b',
            },
            {
              value: 'wifi',
              label: t('devices.transports.wifi'),
              icon: hasWifiOption ? 'wifi' : 'lock',
            },
          ]}
        />
      }
    >
      {transport === 'ble' && <BluetoothBanner />}
      <SlotsCard />
      {transport === 'ble' ? <NearbyCard /> : <WifiCard />}
      <SimulationCard />
    </Screen>
  );
}
