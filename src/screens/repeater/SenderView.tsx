import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useDevices } from '../../hooks/useDevices';
import { useSenderState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';
import { AddressCard } from './AddressCard';
import { ClientsCard } from './ClientsCard';
import { KeepAwakeRow } from './KeepAwakeRow';
import { NoNetworkNotice } from './NoNetworkNotice';

export function SenderView(): ReactElement {
  const { t } = useTranslation();
  const { repeater, services } = useRuntime();
  const { clients } = useSenderState();
  const hasDevices = useDevices().length > 0;
  const openTab = useOpenTab();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  return (
    <Screen
      title={t('repeater.title')}
      footer={
        <PillButton
          label={t('repeater.sender.stop')}
          icon="stop"
          variant="secondary"
          onPress={() =>
            clients.length > 0 ? setIsConfirmingStop(true) : repeater.stop()
          }
        />
      }
    >
      <NoNetworkNotice />
      <AddressCard />
      {!hasDevices && (
        <Notice
          tone="info"
          message={t('repeater.sender.noDevices')}
          action={{
            label: t('repeater.sender.openDevices'),
            onPress: () => openTab('Devices'),
          }}
        />
      )}
      <ClientsCard />
      <Card>
        <KeepAwakeRow />
      </Card>
      {services.platform === 'ios' && (
        <Notice tone="info" message={t('repeater.sender.iosBackground')} />
      )}
      <ConfirmDialog
        isVisible={isConfirmingStop}
        title={t('repeater.sender.stopTitle')}
        message={t('repeater.sender.stopMessage')}
        confirmLabel={t('repeater.sender.confirmStop')}
        isDestructive
        onConfirm={() => repeater.stop()}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </Screen>
  );
}
