import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { useDevices } from '../../hooks/useDevices';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import { AddWifiCellDialog } from './AddWifiCellDialog';
import { useUnconnected } from './useUnconnected';
import { WifiCellRow } from './WifiCellRow';

export function WifiCard(): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, openUpgrade, runIfUnlocked } = useEntitlement('wifi');
  const [isAdding, setIsAdding] = useState(false);
  const cells = useStore(useRuntime().wifiLink.store, state => state.cells);
  const idleCells = useUnconnected(cells);
  const hasLostCell = useDevices().some(
    ({ transport, state }) => transport === 'wifi' && state === 'lost',
  );
  return (
    <Card
      title={t('devices.wifi.title')}
      trailing={
        <PillButton
          variant="link"
          size="small"
          icon={isUnlocked ? 'plus' : 'lock'}
          label={t('devices.wifi.add')}
          onPress={() => runIfUnlocked(() => setIsAdding(true))}
        />
      }
    >
      {!isUnlocked && (
        <Notice
          tone="success"
          icon="lock"
          message={t('devices.wifi.locked')}
          action={{ label: t('devices.wifi.unlock'), onPress: openUpgrade }}
        />
      )}
      {hasLostCell && <Notice message={t('devices.wifi.unreachable')} />}
      {idleCells.map(cell => (
        <WifiCellRow key={cell.id} cell={cell} />
      ))}
      {idleCells.length === 0 && (
        <Row
          isPlaceholder
          icon="wifi"
          title={t(
            cells.length === 0 ? 'devices.wifi.empty' : 'devices.wifi.noOthers',
          )}
          subtitle={t('devices.wifi.explanation')}
        />
      )}
      <AddWifiCellDialog
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </Card>
  );
}
