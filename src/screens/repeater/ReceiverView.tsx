import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ToggleRow } from '../../components/Toggle';
import { useRuntime } from '../../hooks/useRuntime';
import type { Endpoint } from '../../types/endpoint';
import { ConnectionStatus } from './ConnectionStatus';
import { KeepAwakeRow } from './KeepAwakeRow';
import { RemoteValues } from './RemoteValues';

interface ReceiverViewProps {
  endpoint: Endpoint;
}

export function ReceiverView({ endpoint }: ReceiverViewProps): ReactElement {
  const { t } = useTranslation();
  const { repeater, services } = useRuntime();
  const isMuted = useStore(repeater.receiver.store, state => state.isMuted);
  return (
    <Screen title={t('repeater.title')}>
      <ConnectionStatus endpoint={endpoint} isMuted={isMuted} />
      <RemoteValues />
      <Card>
        <ToggleRow
          icon="volume-xmark"
          title={t('repeater.receiver.mute')}
          subtitle={t('repeater.receiver.muteHint')}
          value={isMuted}
          onChange={shouldMute => repeater.receiver.setMuted(shouldMute)}
        />
        <KeepAwakeRow />
      </Card>
      {services.platform === 'ios' && (
        <Notice tone="info" message={t('repeater.receiver.iosBackground')} />
      )}
      <PillButton
        label={t('repeater.receiver.disconnect')}
        icon="link-slash"
        variant="secondary"
        onPress={() => repeater.stop()}
      />
    </Screen>
  );
}
