import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { getWifiIdentity } from '../../core/links/WifiLink';
import { formatEndpoint } from '../../core/repeater/endpointInput';
import { useRuntime } from '../../hooks/useRuntime';
import type { WifiCell } from '../../types/wifiCell';
import { ConnectButton } from './ConnectButton';
import { useDeviceName } from './useDeviceName';

export function WifiCellRow({ cell }: { cell: WifiCell }): ReactElement {
  const { t } = useTranslation();
  const { wifiLink, toasts } = useRuntime();
  const identity = getWifiIdentity(cell);
  const name = useDeviceName(cell.id) ?? identity.name;

  const removeCell = (): void => {
    if (wifiLink.removeCell(cell.id)) {
      toasts.emit({
        tone: 'success',
        title: t('devices.wifi.removed', { name }),
        action: {
          label: t('common.undo'),
          onPress: () => wifiLink.addCell(cell.host, cell.port),
        },
      });
    }
  };

  return (
    <Row
      title={name}
      subtitle={formatEndpoint(cell)}
      trailing={
        <>
          <ConnectButton identity={identity} name={name} />
          <IconButton
            icon="trash-can"
            variant="plain"
            accessibilityLabel={t('devices.wifi.remove', { name })}
            onPress={removeCell}
          />
        </>
      }
    />
  );
}
