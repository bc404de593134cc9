import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { TextPromptDialog } from '../../components/TextPromptDialog';
import { nameSchema } from '../../core/forms/fieldSchemas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import type { Device } from '../../types/device';
import { useDisconnectConfirmation } from './useDisconnectConfirmation';

/** The button at the end of a device's row, with its sheet and dialogs. */
export function DeviceMenu({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { devices, bleLink, wifiLink } = useRuntime();
  const navigation = useAppNavigation();
  const { confirmDisconnect, dialog } = useDisconnectConfirmation();
  const [openDialog, setOpenDialog] = useState<'menu' | 'rename' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { id: deviceId, name, transport } = device;

  const disconnectDevice = (): void => {
    devices.disconnect(deviceId);
    if (transport === 'ble') {
      bleLink.scanIfPermitted();
    }
  };
  const rejectedFrameCount = (
    transport === 'wifi' ? wifiLink : bleLink
  ).getRejectedFrameCount(deviceId);

  const detailActions: SheetAction[] = [
    {
      label: t('devices.menu.open'),
      icon: 'gauge-high',
      onPress: () => navigation.navigate('Dashboard', { deviceId }),
    },
    {
      label: t('common.rename'),
      icon: 'pen',
      onPress: () => setOpenDialog('rename'),
    },
    {
      label: t('devices.menu.cellDetails'),
      icon: 'id-card',
      description:
        rejectedFrameCount > 0
          ? t('devices.menu.rejectedFrames', { count: rejectedFrameCount })
          : undefined,
      onPress: () => navigation.navigate('CellDetails', { deviceId }),
    },
  ];
  if (transport === 'sim') {
    detailActions.push({
      label: t('simulation.parameters'),
      icon: 'sliders',
      onPress: () => navigation.navigate('Simulation', { deviceId }),
    });
  }
  const connectionActions: SheetAction[] =
    device.state === 'disconnected'
      ? [
          {
            label: t('devices.menu.dismiss'),
            icon: 'xmark',
            onPress: () => devices.dismissSlot(device.slot),
          },
        ]
      : [
          {
            label: t('devices.menu.disconnect'),
            icon: 'link-slash',
            isDestructive: true,
            onPress: () => confirmDisconnect([deviceId], disconnectDevice),
          },
        ];

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        accessibilityLabel={t('devices.menu.label', { name })}
        onPress={() => setOpenDialog('menu')}
      />
      <ActionSheet
        isVisible={openDialog === 'menu'}
        title={name}
        actions={[...detailActions, ...connectionActions]}
        onDismiss={closeDialog}
      />
      <TextPromptDialog
        isVisible={openDialog === 'rename'}
        title={t('devices.menu.renameTitle')}
        label={t('common.name')}
        initialText={name}
        schema={nameSchema}
        onSubmit={newName => {
          devices.rename(deviceId, newName);
          closeDialog();
        }}
        onCancel={closeDialog}
      />
      {dialog}
    </>
  );
}
