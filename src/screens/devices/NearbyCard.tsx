import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useDevices } from '../../hooks/useDevices';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../hooks/useRuntime';
import { SLOTS } from '../../types/device';
import { NearbyCellRow } from './NearbyCellRow';
import { useUnconnected } from './useUnconnected';

export function NearbyCard(): ReactElement {
  const { t } = useTranslation();
  const { bleLink } = useRuntime();
  const isScanning = useStore(bleLink.store, state => state.isScanning);
  const cells = useUnconnected(
    useStore(bleLink.store, state => state.nearbyCells),
  );
  const deviceCount = useDevices().length;
  const shouldScan = useIsScreenVisible() && deviceCount < SLOTS.length;

  useEffect(() => {
    if (shouldScan) {
      bleLink.scanIfPermitted();
    }
  }, [bleLink, shouldScan]);

  const emptyTitle = t(
    deviceCount === 0 ? 'devices.nearby.empty' : 'devices.nearby.noOthers',
  );
  return (
    <Card
      title={t('devices.nearby.title')}
      trailing={
        <PillButton
          variant="link"
          size="small"
          icon="magnifying-glass"
          label={t(
            isScanning ? 'devices.nearby.scanning' : 'devices.nearby.scan',
          )}
          isLoading={isScanning}
          onPress={() => bleLink.scan()}
        />
      }
    >
      {cells.map(cell => (
        <NearbyCellRow key={cell.id} cell={cell} />
      ))}
      {cells.length === 0 && (
        <Row
          isPlaceholder
          icon="bluetooth-b"
          title={emptyTitle}
          subtitle={isScanning ? t('devices.nearby.searchingHint') : undefined}
        />
      )}
    </Card>
  );
}
