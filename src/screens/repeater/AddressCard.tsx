import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Measurement } from '../../components/Measurement';
import { MetricRow } from '../../components/MetricRow';
import { NO_VALUE } from '../../core/units/force';
import { useRepeaterState, useSenderState } from '../../hooks/useRepeater';

export function AddressCard(): ReactElement {
  const { t } = useTranslation();
  const { ipAddress, status } = useSenderState();
  const { senderPort } = useRepeaterState().preferences;
  const listenerStatus = status === 'listening' ? status : 'reopening';
  const shownStatus = ipAddress === null ? 'noNetwork' : listenerStatus;
  const color = shownStatus === 'listening' ? 'accent' : 'warning';
  return (
    <Card
      title={t('repeater.sender.addressTitle')}
      trailing={
        <IconLabel
          icon={color === 'accent' ? 'circle' : 'triangle-exclamation'}
          label={t(`repeater.sender.status.${shownStatus}`)}
          color={color}
        />
      }
    >
      <MetricRow
        label={t('repeater.sender.ipAddress')}
        accent={color}
        value={
          <Measurement
            text={ipAddress ?? NO_VALUE}
            size="large"
            testID="sender-address"
          />
        }
      />
      <MetricRow
        label={t('repeater.port')}
        accent={color}
        value={<Measurement text={String(senderPort)} size="large" />}
      />
    </Card>
  );
}
