import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { ResultRow } from '../../components/ResultRow';
import { DeviceTile } from '../../components/tile/DeviceTile';
import { TileGrid } from '../../components/tile/TileGrid';
import { formatForceWithUnit } from '../../core/units/force';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import type { RemoteCalculation } from '../../types/repeater';

/** The only part of the screen that renders ten times a second. */
export function RemoteValues(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useRuntime().repeater.receiver;
  const state = useLiveStore(store, wholeState => wholeState);
  // A lost tile says "Reconnecting", which a removed receiver is not.
  if (state === undefined || state.status === 'removed') {
    return null;
  }
  const { status, isSenderEmpty, devices, calculations } = state;
  return (
    <>
      {devices.length > 0 && (
        <TileGrid>
          {devices.map(remote => (
            <DeviceTile key={remote.device.id} {...remote} />
          ))}
        </TileGrid>
      )}
      {isSenderEmpty && status === 'connected' && (
        <EmptyView
          icon="tower-broadcast"
          title={t('repeater.receiver.noDevicesTitle')}
          message={t('repeater.receiver.noDevicesMessage')}
        />
      )}
      {calculations.length > 0 && (
        <Card>
          {calculations.map(calculation => (
            <RemoteResultRow key={calculation.id} {...calculation} />
          ))}
        </Card>
      )}
    </>
  );
}

function RemoteResultRow(calculation: RemoteCalculation): ReactElement {
  const { t } = useTranslation();
  const { alarm, peakKn, unit } = calculation;
  const peakKey = calculation.isPeakLowerBound ? 'peakAtLeast' : 'peak';
  return (
    <ResultRow
      title={calculation.name}
      subtitle={
        peakKn === null
          ? undefined
          : t(`repeater.receiver.${peakKey}`, {
              force: formatForceWithUnit(peakKn, unit),
            })
      }
      forceKn={calculation.netKn}
      unit={unit}
      isSimulated={calculation.isSimulated}
      isTared={calculation.isTared}
      alarm={alarm}
    />
  );
}
