import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useDevices } from '../../hooks/useDevices';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/useTheme';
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

  const isEmpty = cells.length === 0 && deviceCount === 0;
  const scanButton = (
    <PillButton
      variant={isEmpty ? 'primary' : 'link'}
      size={isEmpty ? 'large' : 'small'}
      icon="magnifying-glass"
      label={t('devices.nearby.scan')}
      onPress={() => bleLink.scan()}
    />
  );
  return (
    <Card
      title={t('devices.nearby.title')}
      trailing={isScanning ? <ScanIndicator /> : !isEmpty && scanButton}
    >
      {cells.map(cell => (
        <NearbyCellRow key={cell.id} cell={cell} />
      ))}
      {cells.length === 0 && (
        <Row
          isPlaceholder
          icon="bluetooth-b"
          title={t(
            isEmpty ? 'devices.nearby.empty' : 'devices.nearby.noOthers',
          )}
          subtitle={isScanning ? t('devices.nearby.searchingHint') : undefined}
        />
      )}
      {isEmpty && !isScanning && scanButton}
    </Card>
  );
}

function ScanIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ActivityIndicator aria-hidden color={useTheme().colors.accent} />
      <AppText variant="label" color="accent">
        {t('devices.nearby.scanning')}
      </AppText>
    </>
  );
}
