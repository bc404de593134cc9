import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import {
  getCalibrationWarning,
  getCapacityWarning,
} from '../../core/cells/cellWarnings';
import { useCellDetails } from '../../hooks/useCellDetails';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';

interface CellWarningsProps {
  deviceId: string;
  /** A target or threshold to compare with the capacity. */
  forceKn?: number;
  /** A net force has the device's tare added first. Default: `gross`. */
  basis?: 'gross' | 'net';
}

/** Warns of an overdue calibration and of a force above the cell's capacity. Otherwise renders nothing. */
export function CellWarnings({
  deviceId,
  forceKn,
  basis = 'gross',
}: CellWarningsProps): ReactElement {
  const { clock, devices } = useRuntime();
  const unit = useSetting('unit');
  const details = useCellDetails(deviceId);
  const tareKn = useStore(devices.store, ({ knownDevices }) =>
    basis === 'net' ? (knownDevices[deviceId]?.tareOffset ?? 0) : 0,
  );
  const capacityWarning =
    forceKn === undefined
      ? null
      : getCapacityWarning(details, forceKn + tareKn, unit);
  const calibrationWarning = getCalibrationWarning(
    details,
    clock.getWallTimeMs(),
  );
  return (
    <>
      {capacityWarning !== null && <Notice message={capacityWarning} />}
      {calibrationWarning !== null && (
        <Notice icon="calendar-xmark" message={calibrationWarning} />
      )}
    </>
  );
}
