import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import type { DeviceIdentity } from '../../types/device';

/** Returns a function that connects a device, or tells the user why it cannot. */
export function useConnectDevice(): (identity: DeviceIdentity) => void {
  const { t } = useTranslation();
  const { connectDevice, toasts } = useRuntime();
  const { openUpgrade } = useEntitlement('wifi');
  return identity => {
    const result = connectDevice(identity);
    if (result === 'locked') {
      openUpgrade();
    } else if (result === 'slotsFull') {
      toasts.emit({
        tone: 'warning',
        title: t('links.slotsFull'),
        body: t('devices.slotsFullHint'),
      });
    }
  };
}
