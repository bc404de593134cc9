import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSenderState } from '../../hooks/useRepeater';

/** Only a warning: a phone that is the hotspot reports no address and can still send. */
export function NoNetworkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { ipAddress } = useSenderState();
  return ipAddress === null ? (
    <Notice
      icon="wifi"
      title={t('repeater.sender.noNetworkTitle')}
      message={t('repeater.sender.noNetworkMessage')}
    />
  ) : null;
}
