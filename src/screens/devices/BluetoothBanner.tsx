import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';

/** Says why Bluetooth cannot be used, with the way to fix it. */
export function BluetoothBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { bleLink, services } = useRuntime();
  const { systemSettings } = services;
  const problem = useStore(bleLink.store, ({ state, scanFailure }) =>
    state === 'on' || state === 'unknown' ? scanFailure : state,
  );
  if (problem === null) {
    return null;
  }
  const label = t('devices.banners.settings');
  const actions = {
    off: { label, onPress: () => systemSettings.openBluetoothSettings() },
    unauthorized: { label, onPress: () => systemSettings.openAppSettings() },
    locationOff: {
      label,
      onPress: () => systemSettings.openLocationSettings(),
    },
    failed: { label: t('common.tryAgain'), onPress: () => bleLink.scan() },
    unsupported: undefined,
  };
  return (
    <Notice
      icon={problem === 'locationOff' ? 'location-dot' : 'bluetooth-b'}
      message={t(`devices.banners.${problem}`)}
      action={actions[problem]}
    />
  );
}
