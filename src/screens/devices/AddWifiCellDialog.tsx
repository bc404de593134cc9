import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import {
  endpointFormSchema,
  splitPastedAddress,
} from '../../core/repeater/endpointInput';
import { useRuntime } from '../../hooks/useRuntime';
import { useConnectDevice } from './useConnectDevice';
import type { Endpoint } from '../../types/endpoint';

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
  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: { host: '', port: '' },
    resolver: zodResolver(endpointFormSchema),
  });
  const submit = handleSubmit(onSubmit);
  const movePastedPort = (): void => {
    const { host, port } = splitPastedAddress(getValues());
    setValue('host', host);
    setValue('port', port);
  };
  return (
    <>
      <TextField
        control={control}
        name="host"
        label={t('devices.wifi.host')}
        placeholder={t('devices.wifi.hostPlaceholder')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onBlur={movePastedPort}
      />
      <TextField
        control={control}
        name="port"
        label={t('devices.wifi.port')}
        keyboardType="number-pad"
        onSubmitEditing={() => void submit()}
      />
      <ButtonRow>
        <PillButton
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
        <PillButton label={t('devices.connect')} onPress={submit} />
      </ButtonRow>
    </>
  );
}
