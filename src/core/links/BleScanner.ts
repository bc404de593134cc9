import { translate } from '../../i18n';
import type {
  Advertisement,
  BluetoothCentral,
} from '../../services/BluetoothCentral';
import type { BluetoothStore } from '../../store/bluetoothStore';
import type { NearbyCell } from '../../types/bluetooth';
import { MAX_NAME_LENGTH } from '../../types/device';
import type { Unsubscribe } from '../../types/Unsubscribe';
import { nameSchema } from '../forms/fieldSchemas';
import type { Scheduler } from '../time/Scheduler';
import { GATT_PROFILE } from './lineScale/protocol';

/** Long enough to stay under Android's limit of five scan starts in 30 s. */
const SCAN_DURATION_MS = 15_000;
const SIGNAL_PUBLISH_INTERVAL_MS = 1000;

/** Lists nearby cells in the store. The list of a finished scan stays until the next one. */
export class BleScanner {
  private readonly cells = new Map<string, NearbyCell>();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly bluetooth: BluetoothCentral,
    private readonly scheduler: Scheduler,
    private readonly store: BluetoothStore,
  ) {}

  startScan(): void {
    if (this.store.getState().isScanning) {
      return;
    }
    this.clearCells();
    this.store.setState({ isScanning: true, scanFailure: null });
    this.subscriptions = [
      this.scheduler.runAfter(SCAN_DURATION_MS, () => this.stopScan()),
      this.scheduler.runEvery(SIGNAL_PUBLISH_INTERVAL_MS, () =>
        this.publishCells(),
      ),
      this.bluetooth.startScan(
        GATT_PROFILE.serviceUuid,
        advertisement => this.handleAdvertisement(advertisement),
        scanFailure => {
          this.stopScan();
          this.store.setState({ scanFailure });
        },
      ),
    ];
  }

  stopScan(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.store.setState({ isScanning: false, scanFailure: null });
  }

  clearCells(): void {
    this.cells.clear();
    this.publishCells();
  }

  private handleAdvertisement({
    peripheralId: id,
    name,
    rssiDbm,
  }: Advertisement): void {
    const previous = this.cells.get(id);
    this.cells.set(id, {
      id,
      name:
        nameSchema.safeParse(name?.slice(0, MAX_NAME_LENGTH)).data ??
        previous?.name ??
        translate('links.unnamedCell'),
      transport: 'ble',
      rssiDbm,
    });
    if (!previous) {
      this.publishCells();
    }
  }

  private publishCells(): void {
    this.store.setState({ nearbyCells: [...this.cells.values()] });
  }
}
