import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SimBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ForceValue } from '../../components/ForceValue';
import { PillSelector } from '../../components/PillSelector';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCellDetails } from '../../hooks/useCellDetails';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useSetting } from '../../hooks/useSetting';
import type { Device } from '../../types/device';

interface SetupDeviceCardProps {
  devices: readonly Device[];
  device: Device;
  onSelect(deviceId: string): void;
}

export function SetupDeviceCard({
  devices,
  device,
  onSelect,
}: SetupDeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serialNumber } = useCellDetails(device.id);
  return (
    <Card
      title={device.name}
      leading={<SlotBadge slot={device.slot} />}
      badge={device.transport === 'sim' && <SimBadge />}
      trailing={<LiveForce deviceId={device.id} />}
    >
      {devices.length > 1 && (
        <PillSelector
          accessibilityLabel={t('proofTests.field.device')}
          options={devices.map(({ id, name, slot }) => ({
            value: id,
            label: name,
            leading: <SlotBadge slot={slot} size={22} />,
          }))}
          value={device.id}
          onChange={onSelect}
        />
      )}
      <Row
        icon="id-card"
        title={t('cells.title')}
        subtitle={
          serialNumber === ''
            ? t('proofTests.setup.noCellDetails')
            : t('proofTests.setup.serialNumber', { serialNumber })
        }
        hasChevron
        onPress={() =>
          navigation.navigate('CellDetails', { deviceId: device.id })
        }
      />
    </Card>
  );
}

function LiveForce({ deviceId }: { deviceId: string }): ReactElement {
  const unit = useSetting('unit');
  const value = useLiveValue(deviceId);
  return (
    <ForceValue
      forceKn={value?.lastValue ?? null}
      unit={unit}
      freshness={value?.freshness ?? 'none'}
      isLowerBound={value?.isOverloaded}
    />
  );
}
