import type { StoreApi } from 'zustand/vanilla';
import { translate } from '../../i18n';
import type { Services } from '../../services/Services';
import {
  createWifiCellStore,
  type WifiCellStoreState,
} from '../../store/wifiCellStore';
import type { DeviceIdentity } from '../../types/device';
import type { Reading } from '../../types/reading';
import { WIFI_CELL_RECORD, type WifiCell } from '../../types/wifiCell';
import { Emitter } from '../events/Emitter';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import type { LoadCellLink } from './LoadCellLink';
import { TcpConnection } from './TcpConnection';

interface Dependencies {
  services: Services;
  scheduler: Scheduler;
  records: RecordStorage;
}

export function getWifiIdentity({ id }: WifiCell): DeviceIdentity {
  return { id, name: translate('links.wifiCellName'), transport: 'wifi' };
}

/** LineScale 3 cells whose serial port a bridge carries over TCP, at 640 Hz. */
export class WifiLink implements LoadCellLink {
  readonly frames = new Emitter<Reading>();
  readonly store: StoreApi<WifiCellStoreState>;
  private readonly connections = new Map<string, TcpConnection>();

  constructor(private readonly dependencies: Dependencies) {
    this.store = createWifiCellStore(
      sortCells(dependencies.records.readAll(WIFI_CELL_RECORD)),
    );
  }

  /** A bridge does not announce itself. The user adds it by address. */
  scan(): void {}

  /** Remembers an address. The same address is always the same device. */
  addCell(host: string, port: number): DeviceIdentity {
    const cell = { id: `wifi-${host.toLowerCase()}-${port}`, host, port };
    this.dependencies.records.write(WIFI_CELL_RECORD, cell, cell.id);
    this.store.setState(({ cells }) => ({
      cells: sortCells([...cells.filter(({ id }) => id !== cell.id), cell]),
    }));
    return getWifiIdentity(cell);
  }

  /** The cell must be disconnected. Returns false when the storage failed. */
  removeCell(id: string): boolean {
    const isRemoved = this.dependencies.records.remove(WIFI_CELL_RECORD, id);
    if (isRemoved) {
      this.store.setState(({ cells }) => ({
        cells: cells.filter(cell => cell.id !== id),
      }));
    }
    return isRemoved;
  }

  connect(id: string): void {
    (this.connections.get(id) ?? this.addConnection(id))?.ensureOpen();
  }

  disconnect(id: string): void {
    this.connections.get(id)?.close();
  }

  isOpen(id: string): boolean {
    return this.connections.get(id)?.driver.isOpen() ?? false;
  }

  /** Counts since launch. */
  getRejectedFrameCount(id: string): number {
    return this.connections.get(id)?.driver.decoder.rejectedFrameCount ?? 0;
  }

  private addConnection(deviceId: string): TcpConnection | undefined {
    const { services, scheduler } = this.dependencies;
    const cell = this.store.getState().cells.find(({ id }) => id === deviceId);
    if (!cell) {
      return undefined;
    }
    const connection = new TcpConnection({
      deviceId,
      scheduler,
      host: cell.host,
      port: cell.port,
      clock: services.clock,
      tcp: services.tcp,
      frames: this.frames,
    });
    this.connections.set(deviceId, connection);
    return connection;
  }
}

function sortCells(cells: WifiCell[]): WifiCell[] {
  return cells.sort((first, second) => (first.id < second.id ? -1 : 1));
}
