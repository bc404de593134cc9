import { createCellStore } from '../../store/cellStore';
import {
  CELL_DETAILS_RECORD,
  EMPTY_CELL_DETAILS,
  type CellDetails,
} from '../../types/cell';
import type { RecordStorage } from '../storage/RecordStorage';

/** The serial number, capacity and calibration due date of each device. */
export class CellRegistry {
  readonly store = createCellStore();

  constructor(private readonly records: RecordStorage) {
    this.store.setState({
      detailsByDeviceId: Object.fromEntries(
        records
          .listIds(CELL_DETAILS_RECORD)
          .map(id => [id, records.read(CELL_DETAILS_RECORD, id) ?? undefined]),
      ),
    });
  }

  getDetails(deviceId: string): CellDetails {
    return (
      this.store.getState().detailsByDeviceId[deviceId] ?? EMPTY_CELL_DETAILS
    );
  }

  /** Returns false, changing nothing, when `details` were not saved. */
  saveDetails(deviceId: string, details: CellDetails): boolean {
    const isSaved = this.records.write(CELL_DETAILS_RECORD, details, deviceId);
    if (isSaved) {
      this.store.setState(({ detailsByDeviceId }) => ({
        detailsByDeviceId: { ...detailsByDeviceId, [deviceId]: details },
      }));
    }
    return isSaved;
  }
}
