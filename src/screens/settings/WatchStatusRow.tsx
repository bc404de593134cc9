import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';

/** Neither platform reports an installation or a pairing through the channel, so the row polls. */
const REFRESH_INTERVAL_MS = 3000;

export function WatchStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { scheduler, watch } = useRuntime();
  const { isUnlocked, openUpgrade } = useEntitlement('watch');
  const watchStatus = useStore(watch.store, state =>
    state.isListening ? 'connected' : state.availability,
  );
  const status = isUnlocked ? watchStatus : 'locked';

  useEffect(() => {
    void watch.refreshAvailability();
    return scheduler.runEvery(
      REFRESH_INTERVAL_MS,
      () => void watch.refreshAvailability(),
    );
  }, [scheduler, watch]);

  return (
    <Row
      icon={isUnlocked ? 'clock' : 'lock'}
      title={t('watch.settings.title')}
      badge={
        <Badge
          label={t(`watch.settings.${status}`)}
          color={status === 'connected' ? 'accent' : 'textSecondary'}
        />
      }
      subtitle={t(`watch.settings.${status}Hint`)}
      hasChevron={!isUnlocked}
      onPress={isUnlocked ? undefined : openUpgrade}
    />
  );
}
