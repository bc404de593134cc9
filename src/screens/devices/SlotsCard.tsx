import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevices } from '../../hooks/useDevices';
import { SLOTS } from '../../types/device';
import { DeviceMenu } from './DeviceMenu';
import { DeviceRow } from './DeviceRow';

export function SlotsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const devices = useDevices();
  const count = devices.filter(({ state }) => state !== 'disconnected').length;
  return (
    <Card
      title={t('devices.slots.title')}
      trailing={t('devices.slots.count', { count, total: SLOTS.length })}
    >
      {devices.length === 0 ? (
        <Row
          isPlaceholder
          icon="link"
          title={t('devices.slots.none')}
          subtitle={t('devices.slots.noneHint')}
        />
      ) : (
        SLOTS.map(slot => {
          const device = devices.find(other => other.slot === slot);
          return device ? (
            <DeviceRow
              key={device.id}
              device={device}
              onPress={() =>
                navigation.navigate('Dashboard', { deviceId: device.id })
              }
              trailing={<DeviceMenu device={device} />}
            />
          ) : (
            <Row
              key={slot}
              isPlaceholder
              leading={<SlotBadge slot={slot} variant="free" />}
              title={t('devices.slots.free')}
            />
          );
        })
      )}
    </Card>
  );
}
