import { useStore } from 'zustand';
import { EMPTY_CELL_DETAILS, type CellDetails } from '../types/cell';
import { useRuntime } from './useRuntime';

export function useCellDetails(deviceId: string): CellDetails {
  return useStore(
    useRuntime().cells.store,
    state => state.detailsByDeviceId[deviceId] ?? EMPTY_CELL_DETAILS,
  );
}
