import type { BluetoothState } from '../../services/BluetoothCentral';
import type { Services } from '../../services/Services';
import type { BluetoothStore } from '../../store/bluetoothStore';
import { BLUETOOTH_ACCESS_RECORD } from '../../types/bluetooth';
import type { RecordStorage } from '../storage/RecordStorage';

/** Keeps the store's `state` current, and prompts for permission only when Bluetooth is needed. */
export class BluetoothAccess {
  wasPermissionRequested: boolean;
  private isWatching = false;
  private adapterState: BluetoothState = 'unknown';
  private isPermissionDenied = false;

  constructor(
    private readonly services: Services,
    private readonly records: RecordStorage,
    private readonly store: BluetoothStore,
  ) {
    this.wasPermissionRequested =
      records.read(BLUETOOTH_ACCESS_RECORD)?.wasPermissionRequested ?? false;
    // On iOS, reading the state shows the prompt unless it was answered before.
    if (services.platform === 'android' || this.wasPermissionRequested) {
      this.watchState();
    }
    void this.refreshPermission();
    services.appLifecycle.onChange(isForeground => {
      if (isForeground) {
        void this.refreshPermission();
      }
    });
  }

  watchState(): void {
    if (!this.isWatching) {
      this.isWatching = true;
      this.services.bluetooth.onStateChange(state => {
        this.adapterState = state;
        this.publishState();
        // On iOS, the answer to the prompt arrives as a state change.
        void this.refreshPermission();
      });
    }
  }

  async requestPermission(): Promise<void> {
    this.isPermissionDenied =
      !(await this.services.bluetooth.requestPermission());
    if (!this.wasPermissionRequested) {
      this.wasPermissionRequested = true;
      this.records.write(BLUETOOTH_ACCESS_RECORD, {
        wasPermissionRequested: true,
      });
    }
    this.watchState();
    this.publishState();
  }

  /** Android reports `on` without permission, so the permission is read separately. */
  async refreshPermission(): Promise<void> {
    if (this.wasPermissionRequested) {
      this.isPermissionDenied =
        !(await this.services.bluetooth.checkPermission());
      this.publishState();
    }
  }

  private publishState(): void {
    const state =
      this.isPermissionDenied && this.adapterState === 'on'
        ? 'unauthorized'
        : this.adapterState;
    if (state !== this.store.getState().state) {
      this.store.setState({ state });
    }
  }
}
