import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { senderFormSchema } from '../../core/repeater/endpointInput';
import { useRepeaterState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';
import { NoNetworkNotice } from './NoNetworkNotice';
import { RoleIntro } from './RoleIntro';

export function SenderForm(): ReactElement {
  const { t } = useTranslation();
  const { repeater } = useRuntime();
  const { senderPort } = useRepeaterState().preferences;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(senderFormSchema),
    defaultValues: { port: String(senderPort) },
  });
  const startSender = handleSubmit(async ({ port }) => {
    const status = await repeater.startSender(port);
    if (status === 'portInUse' || status === 'failed') {
      const message = t(`repeater.sender.errors.${status}`, { port });
      setError('port', { message });
    }
  });
  return (
    <>
      <NoNetworkNotice />
      <Card>
        <RoleIntro
          icon="tower-broadcast"
          title={t('repeater.sender.title')}
          description={t('repeater.sender.description')}
        />
        <TextField
          control={control}
          name="port"
          label={t('repeater.port')}
          keyboardType="number-pad"
        />
      </Card>
      <PillButton
        label={t('repeater.sender.start')}
        icon="play"
        isLoading={formState.isSubmitting}
        onPress={startSender}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('repeater.sender.privacy')}
      </AppText>
    </>
  );
}
