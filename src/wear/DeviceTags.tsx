import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import type { ColorRole } from '../theme/colors';
import type { WatchDevice } from '../types/watch';

export function getValueColor({ status, isInAlarm }: WatchDevice): ColorRole {
  if (status !== 'live') {
    return 'textSecondary';
  }
  return isInAlarm ? 'danger' : 'text';
}

/** A device's states in words, so that color is never the only signal. Null when there is nothing to say. */
export function DeviceTags({
  device,
}: {
  device: WatchDevice;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status, isInAlarm, isSimulated } = device;
  const tags = [
    isInAlarm && t('watch.alarm'),
    status !== 'live' && t(`watch.status.${status}`),
    isSimulated && t('common.sim'),
  ].filter(Boolean);
  return tags.length === 0 ? null : (
    <AppText
      variant="captionStrong"
      color={isInAlarm ? 'danger' : 'textSecondary'}
    >
      {tags.join(' · ')}
    </AppText>
  );
}
