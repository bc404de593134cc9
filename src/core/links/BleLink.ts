import type { Services } from '../../services/Services';
import { createBluetoothStore } from '../../store/bluetoothStore';
import type { Reading } from '../../types/reading';
import { Emitter } from '../events/Emitter';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import { BleConnection } from './BleConnection';
import { BleScanner } from './BleScanner';
import { BluetoothAccess } from './BluetoothAccess';
import type { LoadCellLink } from './LoadCellLink';

interface Dependencies {
  services: Services;
  scheduler: Scheduler;
  records: RecordStorage;
}

/** LineScale 3 cells over Bluetooth, at 40 Hz. A device's id is its peripheral id. */
export class BleLink implements LoadCellLink {
  readonly store = createBluetoothStore();
  readonly frames = new Emitter<Reading>();
  /** Emits the device id when a connection ends without a manual disconnect. */
  readonly unexpectedDisconnects = new Emitter<string>();

  private readonly connections = new Map<string, BleConnection>();
  private readonly access: BluetoothAccess;
  private readonly scanner: BleScanner;
  private isScanPending = false;

  constructor(private readonly dependencies: Dependencies) {
    const { services, scheduler, records } = dependencies;
    this.scanner = new BleScanner(services.bluetooth, scheduler, this.store);
    this.store.subscribe(({ state }, previous) => {
      if (state !== previous.state) {
        this.handleStateChange();
      }
    });
    this.access = new BluetoothAccess(services, records, this.store);
    // An idle app gets no ticks in the background, so a scan there would never time out.
    services.appLifecycle.onChange(isForeground =>
      isForeground ? this.startPendingScan() : this.scanner.stopScan(),
    );
  }

  /** Can show the permission prompt. While Bluetooth is unavailable, the scan waits for it. */
  scan(): void {
    void this.access.requestPermission().then(() => this.scanIfPermitted());
  }

  /** Like `scan`, but does nothing before the user's first scan, so it never prompts. */
  scanIfPermitted(): void {
    this.isScanPending = this.access.wasPermissionRequested;
    this.startPendingScan();
  }

  connect(id: string): void {
    const connection = this.connections.get(id) ?? this.addConnection(id);
    connection.isRequested = true;
    this.access.watchState();
    connection.ensureOpen();
  }

  disconnect(id: string): void {
    const connection = this.connections.get(id);
    if (connection) {
      connection.isRequested = false;
      void connection.close();
    }
  }

  isOpen(id: string): boolean {
    return this.connections.get(id)?.driver.isOpen() ?? false;
  }

  /** Counts since launch. */
  getRejectedFrameCount(id: string): number {
    return this.connections.get(id)?.driver.decoder.rejectedFrameCount ?? 0;
  }

  private addConnection(deviceId: string): BleConnection {
    const { services, scheduler } = this.dependencies;
    const connection: BleConnection = new BleConnection({
      deviceId,
      scheduler,
      clock: services.clock,
      bluetooth: services.bluetooth,
      frames: this.frames,
      isBluetoothOn: () => this.isBluetoothOn(),
      onUnexpectedClose: () => {
        this.unexpectedDisconnects.emit(deviceId);
        // iOS suspends the app soon after this event. Only a pending attempt wakes it again.
        if (services.platform === 'ios') {
          connection.ensureOpen();
        }
      },
    });
    this.connections.set(deviceId, connection);
    return connection;
  }

  private isBluetoothOn(): boolean {
    return this.store.getState().state === 'on';
  }

  private handleStateChange(): void {
    if (this.isBluetoothOn()) {
      this.connections.forEach(connection => connection.ensureOpen());
      this.startPendingScan();
    } else {
      this.scanner.stopScan();
      this.scanner.clearCells();
      // The system drops pending attempts, and does not always report it.
      this.connections.forEach((connection, id) => {
        const wasOpen = connection.driver.isOpen();
        void connection.close();
        if (wasOpen) {
          this.unexpectedDisconnects.emit(id);
        }
      });
    }
  }

  private startPendingScan(): void {
    const isForeground = this.dependencies.services.appLifecycle.isForeground();
    if (this.isScanPending && this.isBluetoothOn() && isForeground) {
      this.isScanPending = false;
      this.scanner.startScan();
    }
  }
}
