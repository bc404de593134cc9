import type { ReactElement, ReactNode } from 'react';
import { SimBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SlotBadge } from '../../components/SlotBadge';
import type { AlarmTarget } from './useAlarmTargets';

interface TargetCardProps {
  target: AlarmTarget;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A card titled with a device or calculation. */
export function TargetCard({
  target,
  ...cardProps
}: TargetCardProps): ReactElement {
  const { name, kind, slot, isLost, isSimulated } = target;
  return (
    <Card
      {...cardProps}
      title={name}
      leading={
        slot ? (
          <SlotBadge slot={slot} variant={isLost ? 'lost' : undefined} />
        ) : (
          <Icon
            name={kind === 'calculation' ? 'calculator' : 'link-slash'}
            color={kind === 'calculation' ? 'accent' : 'textSecondary'}
          />
        )
      }
      badge={isSimulated && <SimBadge />}
    />
  );
}
