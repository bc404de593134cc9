import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SimBadge } from '../../components/Badge';
import { ForceValue } from '../../components/ForceValue';
import { Row, type RowProps } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { getAlarmStatus, isAlarmActive } from '../../core/alarms/alarmStatus';
import { useContentSize } from '../../hooks/useContentSize';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import type { Device } from '../../types/device';
import { DeviceStatus } from './DeviceStatus';

/** The share of the screen's width that the force may take from the name. */
const FORCE_WIDTH_FRACTION = 0.26;
/** On a narrower screen, the force beside a long name would break its words. */
const MIN_WIDTH_FOR_FORCE_BESIDE_NAME = 360;

interface DeviceRowProps extends Pick<RowProps, 'onPress' | 'trailing'> {
  device: Device;
}

/** A device in its slot, with its state and live force. */
export function DeviceRow({
  device,
  ...rowProps
}: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const isInAlarm = useStore(useRuntime().alarms.store, state =>
    isAlarmActive(getAlarmStatus(state, device.id).level),
  );
  const isLost = device.state === 'lost' || device.state === 'disconnected';
  const isNarrow = useContentSize().width < MIN_WIDTH_FOR_FORCE_BESIDE_NAME;
  const force = <LiveForce deviceId={device.id} isInAlarm={isInAlarm} />;
  return (
    <Row
      title={device.name}
      accessibilityLabel={t('devices.slots.open', { name: device.name })}
      leading={
        <SlotBadge slot={device.slot} variant={isLost ? 'lost' : undefined} />
      }
      badge={device.transport === 'sim' && <SimBadge />}
      subtitle={<DeviceStatus device={device} isInAlarm={isInAlarm} />}
      value={!isNarrow && force}
      {...rowProps}
    >
      {isNarrow && force}
    </Row>
  );
}

interface LiveForceProps {
  deviceId: string;
  isInAlarm: boolean;
}

function LiveForce({ deviceId, isInAlarm }: LiveForceProps): ReactElement {
  const value = useLiveValue(deviceId);
  return (
    <ForceValue
      forceKn={value?.lastValue ?? null}
      freshness={value?.freshness}
      isLowerBound={value?.isOverloaded}
      unit={useSetting('unit')}
      color={isInAlarm || value?.isOverloaded ? 'danger' : 'text'}
      maxWidth={useContentSize().width * FORCE_WIDTH_FRACTION}
    />
  );
}
