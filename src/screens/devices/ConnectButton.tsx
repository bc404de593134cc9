import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import type { DeviceIdentity } from '../../types/device';
import { useConnectDevice } from './useConnectDevice';

interface ConnectButtonProps {
  identity: DeviceIdentity;
  /** Tells this button from the others for a screen reader. */
  name: string;
}

export function ConnectButton({
  identity,
  name,
}: ConnectButtonProps): ReactElement {
  const { t } = useTranslation();
  const connectDevice = useConnectDevice();
  return (
    <PillButton
      size="small"
      label={t('devices.connect')}
      accessibilityLabel={t('devices.connectNamed', { name })}
      onPress={() => connectDevice(identity)}
    />
  );
}
