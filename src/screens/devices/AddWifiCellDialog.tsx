import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { DialogButtons } from '../../components/DialogButtons';
import { EndpointFields } from '../../components/EndpointFields';
import { endpointFormSchema } from '../../core/repeater/endpointInput';
import { useRuntime } from '../../hooks/useRuntime';
import type { Endpoint } from '../../types/endpoint';
import { useConnectDevice } from './useConnectDevice';

interface AddWifiCellDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function AddWifiCellDialog({
  isVisible,
  onClose,
}: AddWifiCellDialogProps): ReactElement {
  const { t } = useTranslation();
  const { wifiLink } = useRuntime();
  const connectDevice = useConnectDevice();
  return (
    <Dialog
      isVisible={isVisible}
      title={t('devices.wifi.addTitle')}
      message={t('devices.wifi.addHint')}
      isDismissedByScrim={false}
      onDismiss={onClose}
    >
      <AddressForm
        onSubmit={({ host, port }) => {
          onClose();
          connectDevice(wifiLink.addCell(host, port));
        }}
        onCancel={onClose}
      />
    </Dialog>
  );
}

interface AddressFormProps {
  onSubmit(endpoint: Endpoint): void;
  onCancel(): void;
}

function AddressForm({ onSubmit, onCancel }: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { host: '', port: '' },
    resolver: zodResolver(endpointFormSchema),
  });
  const submit = form.handleSubmit(onSubmit);
  return (
    <>
      <EndpointFields
        form={form}
        hostLabel={t('devices.wifi.host')}
        autoFocus
        onSubmit={submit}
      />
      <DialogButtons
        confirmLabel={t('devices.connect')}
        onConfirm={submit}
        onCancel={onCancel}
      />
    </>
  );
}
