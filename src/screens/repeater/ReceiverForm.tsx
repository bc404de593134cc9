import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import {
  endpointFormSchema,
  splitPastedAddress,
} from '../../core/repeater/endpointInput';
import { useRepeaterState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';
import { DEFAULT_REPEATER_PORT } from '../../types/repeater';
import { RoleIntro } from './RoleIntro';

export function ReceiverForm(): ReactElement {
  const { t } = useTranslation();
  const { repeater } = useRuntime();
  const { receiverEndpoint } = useRepeaterState().preferences;
  const { control, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(endpointFormSchema),
    defaultValues: {
      host: receiverEndpoint?.host ?? '',
      port: String(receiverEndpoint?.port ?? DEFAULT_REPEATER_PORT),
    },
  });
  const connect = handleSubmit(endpoint => repeater.startReceiver(endpoint));
  const splitHostField = (): void => {
    const { host, port } = splitPastedAddress(getValues());
    setValue('host', host);
    setValue('port', port);
  };
  return (
    <>
      <Card>
        <RoleIntro
          icon="mobile-screen"
          title={t('repeater.receiver.title')}
          description={t('repeater.receiver.description')}
        />
        <TextField
          control={control}
          name="host"
          label={t('repeater.receiver.host')}
          placeholder={t('repeater.receiver.hostPlaceholder')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onBlur={splitHostField}
          onSubmitEditing={() => connect()}
        />
        <TextField
          control={control}
          name="port"
          label={t('repeater.port')}
          keyboardType="number-pad"
        />
      </Card>
      <PillButton
        label={t('repeater.receiver.connect')}
        icon="link"
        onPress={connect}
      />
    </>
  );
}
