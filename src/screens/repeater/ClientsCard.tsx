import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { formatTime } from '../../core/format/dates';
import { MAX_CLIENT_COUNT } from '../../core/repeater/webSocket/limits';
import { useSenderState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';
import type { SenderClient } from '../../store/senderStore';

export function ClientsCard(): ReactElement {
  const { t } = useTranslation();
  const { clients } = useSenderState();
  return (
    <Card
      title={t('repeater.sender.clientsTitle')}
      trailing={t('repeater.sender.clientCount', {
        clientCount: clients.length,
        maxCount: MAX_CLIENT_COUNT,
      })}
    >
      {clients.map(client => (
        <ClientRow key={client.id} {...client} />
      ))}
      {clients.length === 0 && (
        <Row
          isPlaceholder
          icon="mobile-screen"
          title={t('repeater.sender.noClients')}
        />
      )}
    </Card>
  );
}

function ClientRow({ id, address, connectedAt }: SenderClient): ReactElement {
  const { t } = useTranslation();
  const { sender } = useRuntime().repeater;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="mobile-screen"
        title={address}
        subtitle={t('repeater.sender.connectedSince', {
          time: formatTime(connectedAt),
        })}
        trailing={
          <PillButton
            label={t('repeater.sender.remove')}
            accessibilityLabel={t('repeater.sender.removeLabel', { address })}
            variant="outline"
            size="small"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('repeater.sender.removeTitle', { address })}
        message={t('repeater.sender.removeMessage')}
        confirmLabel={t('repeater.sender.remove')}
        isDestructive
        onConfirm={() => sender.removeClient(id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
