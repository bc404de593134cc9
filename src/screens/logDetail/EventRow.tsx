import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SlotBadge } from '../../components/SlotBadge';
import { formatTime } from '../../core/format/dates';
import { formatMeasuredDurationWithUnit } from '../../core/format/durations';
import type { ColorRole } from '../../theme/colors';
import type { LogDevice, LogEvent } from '../../types/log';

interface EventRowProps {
  event: LogEvent;
  devices: readonly LogDevice[];
  /** Without it, the row is not a button. */
  onPress?(event: LogEvent): void;
}

const ICONS: Record<LogEvent['type'], { name: IconName; color: ColorRole }> = {
  alarm: { name: 'triangle-exclamation', color: 'danger' },
  acknowledgement: { name: 'check', color: 'textSecondary' },
  gap: { name: 'link-slash', color: 'textSecondary' },
  note: { name: 'note-sticky', color: 'accent' },
};

export const EventRow = memo(function EventRow({
  event,
  devices,
  onPress,
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const device = devices.find(
    ({ id }) => event.type !== 'note' && id === event.deviceId,
  );
  const details = [
    formatTime(event.t, 'seconds'),
    t(`logDetail.events.types.${event.type}`),
  ];
  if (event.type === 'gap') {
    details.push(
      event.endMs === null
        ? t('logDetail.events.gapToEnd')
        : formatMeasuredDurationWithUnit(event.endMs - event.t),
    );
  }
  return (
    <Row
      title={
        event.type === 'gap'
          ? t('logDetail.events.gap', { name: device?.name ?? event.deviceId })
          : event.text
      }
      subtitle={details.join(' · ')}
      icon={ICONS[event.type].name}
      iconColor={ICONS[event.type].color}
      value={device && <SlotBadge slot={device.slot} size={20} />}
      onPress={onPress && (() => onPress(event))}
    />
  );
});
