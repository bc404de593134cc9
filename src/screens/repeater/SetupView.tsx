import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedFeature } from '../../components/LockedFeature';
import { PillSelector } from '../../components/PillSelector';
import { Screen } from '../../components/Screen';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRepeaterState } from '../../hooks/useRepeater';
import { useRuntime } from '../../hooks/useRuntime';
import type { RepeaterRole } from '../../types/repeater';
import { ReceiverForm } from './ReceiverForm';
import { SenderForm } from './SenderForm';

export function SetupView(): ReactElement {
  const { t } = useTranslation();
  const { repeater } = useRuntime();
  const { role } = useRepeaterState().preferences;
  const { isUnlocked } = useEntitlement('wifi');
  return (
    <Screen title={t('repeater.title')}>
      <PillSelector<RepeaterRole>
        accessibilityLabel={t('repeater.role')}
        options={[
          {
            value: 'sender',
            label: t('repeater.sender.role'),
            icon: isUnlocked ? 'tower-broadcast' : 'lock',
          },
          {
            value: 'receiver',
            label: t('repeater.receiver.role'),
            icon: 'mobile-screen',
          },
        ]}
        value={role}
        onChange={newRole => repeater.savePreferences({ role: newRole })}
      />
      {role === 'receiver' && <ReceiverForm />}
      {role === 'sender' && isUnlocked && <SenderForm />}
      {role === 'sender' && !isUnlocked && (
        <LockedFeature
          option="wifi"
          icon="tower-broadcast"
          title={t('repeater.sender.title')}
          message={t('repeater.sender.description')}
        />
      )}
    </Screen>
  );
}
