import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EndpointFields } from '../../components/EndpointFields';
import { PillButton } from '../../components/PillButton';
import { endpointFormSchema } from '../../core/repeater/endpointInput';
import { useRepeaterState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';
import { DEFAULT_REPEATER_PORT } from '../../types/repeater';
import { RoleIntro } from './RoleIntro';

export function ReceiverForm(): ReactElement {
  const { t } = useTranslation();
  const { repeater } = useRuntime();
  const { receiverEndpoint } = useRepeaterState().preferences;
  const form = useForm({
    resolver: zodResolver(endpointFormSchema),
    defaultValues: {
      host: receiverEndpoint?.host ?? '',
      port: String(receiverEndpoint?.port ?? DEFAULT_REPEATER_PORT),
    },
  });
  const connect = form.handleSubmit(endpoint =>
    repeater.startReceiver(endpoint),
  );
  return (
    <>
      <Card>
        <RoleIntro
          icon="mobile-screen"
          title={t('repeater.receiver.title')}
          description={t('repeater.receiver.description')}
        />
        <EndpointFields
          form={form}
          hostLabel={t('repeater.receiver.host')}
          onSubmit={connect}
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
