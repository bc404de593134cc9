import type { Clock } from '../../services/Clock';
import { createDeviceStore } from '../../store/deviceStore';
import { createLiveStore } from '../../store/liveStore';
import {
  SLOTS,
  type Device,
  type DeviceIdentity,
  type LiveValue,
  type Slot,
  type Transport,
} from '../../types/device';
import type { Sample } from '../../types/reading';
import type { Unsubscribe } from '../../types/Unsubscribe';
import { Emitter } from '../events/Emitter';
import type { LoadCellLink } from '../links/LoadCellLink';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import { chooseSlot } from './chooseSlot';
import { DeviceConnection, type DeviceStateChange } from './DeviceConnection';
import { DeviceRegistry } from './DeviceRegistry';

export type TareResult = 'changed' | 'noCurrentValue' | 'recording';

interface Dependencies {
  links: Record<Transport, LoadCellLink>;
  clock: Clock;
  scheduler: Scheduler;
  records: RecordStorage;
}

/** Owns the four slots, and publishes the devices in them and their values. */
export class DeviceManager {
  readonly store = createDeviceStore();
  readonly liveStore = createLiveStore();
  /** Every frame of every device, emitted in the call that delivers it. */
  readonly samples = new Emitter<Sample>();
  /** A connect starts from `disconnected`, and a manual disconnect ends there. */
  readonly stateChanges = new Emitter<DeviceStateChange>();

  private readonly connections = new Map<string, DeviceConnection>();
  private readonly tareLocks = new Set<{ id: string }>();
  private readonly registry: DeviceRegistry;
  private readonly links: Record<Transport, LoadCellLink>;
  private readonly clock: Clock;
  private retainedSlots: readonly Slot[] = [];

  constructor({ links, clock, scheduler, records }: Dependencies) {
    this.links = links;
    this.clock = clock;
    this.registry = new DeviceRegistry(records);
    for (const link of Object.values(links)) {
      link.frames.subscribe(reading => {
        const sample = this.connections
          .get(reading.deviceId)
          ?.addReading(reading);
        if (sample) {
          this.samples.emit(sample);
        }
      });
    }
    scheduler.onTick(nowMs =>
      this.connections.forEach(connection => connection.checkDeadlines(nowMs)),
    );
    scheduler.onPublish(nowMs => this.publishLiveValues(nowMs));
    this.publishDevices();
  }

  /** The devices in slots, in slot order. */
  listDevices(): readonly Device[] {
    return this.store.getState().devices;
  }

  getDevice(id: string): Device | undefined {
    return this.connections.get(id)?.device;
  }

  /** Computed now, whereas `liveStore` is up to 100 ms old. */
  getLiveValue(id: string): LiveValue | undefined {
    return this.connections.get(id)?.getLiveValue(this.clock.getMonotonicMs());
  }

  /** Reconnects the devices that were connected when the app last ended. */
  restoreConnections(): void {
    for (const device of this.registry.listDevices()) {
      if (device.shouldReconnect) {
        this.connect(device);
      }
    }
  }

  connect({ id, name, transport }: DeviceIdentity): 'connecting' | 'slotsFull' {
    if ((this.getDevice(id)?.state ?? 'disconnected') !== 'disconnected') {
      return 'connecting';
    }
    const knownDevice = this.registry.knownDevices[id];
    const slot = chooseSlot(this.listDevices(), knownDevice?.slot);
    if (slot === undefined) {
      return 'slotsFull';
    }
    const persistentFields = {
      id,
      name: knownDevice?.name ?? this.registry.getUniqueName(id, name),
      transport,
      slot,
      tareOffset: knownDevice?.tareOffset ?? 0,
    };
    this.registry.saveDevice({ ...persistentFields, shouldReconnect: true });
    this.dismissSlot(slot);
    const connection = new DeviceConnection(
      {
        ...persistentFields,
        state: 'disconnected',
        isTareLocked: this.isTareLocked(id),
      },
      this.links[transport],
      change => {
        this.publishDevices();
        this.stateChanges.emit(change);
      },
    );
    this.connections.set(id, connection);
    connection.open(this.clock.getMonotonicMs());
    return 'connecting';
  }

  /** A device in a retained slot stays listed as `disconnected` until the slot is filled or dismissed. */
  disconnect(id: string): void {
    const connection = this.connections.get(id);
    if (!connection || connection.device.state === 'disconnected') {
      return;
    }
    this.registry.updateDevice(id, { shouldReconnect: false });
    connection.close();
    if (!this.retainedSlots.includes(connection.device.slot)) {
      this.dismissSlot(connection.device.slot);
    }
  }

  /** Sets the slots that calculations use. */
  retainSlots(slots: readonly Slot[]): void {
    this.retainedSlots = slots;
    SLOTS.filter(slot => !slots.includes(slot)).forEach(slot =>
      this.dismissSlot(slot),
    );
  }

  /** Removes a disconnected device from `slot`. */
  dismissSlot(slot: Slot): void {
    const device = this.listDevices().find(other => other.slot === slot);
    if (device?.state === 'disconnected') {
      this.connections.delete(device.id);
      this.publishDevices();
    }
  }

  /** `name` must have passed `nameSchema`. */
  rename(id: string, name: string): void {
    this.savePersistentFields(id, {
      name: this.registry.getUniqueName(id, name),
    });
  }

  resetPeak(id: string): void {
    this.connections.get(id)?.meter.resetPeak(this.clock.getMonotonicMs());
  }

  tare(id: string): TareResult {
    const connection = this.connections.get(id);
    const grossKn =
      connection?.device.state === 'connected'
        ? connection.meter.getLiveGrossKn(this.clock.getMonotonicMs())
        : null;
    return grossKn === null ? 'noCurrentValue' : this.setTare(id, grossKn);
  }

  clearTare(id: string): TareResult {
    return this.setTare(id, 0);
  }

  /** Refuses tare changes until the returned function is called, so that one log has one zero. */
  lockTare(id: string): Unsubscribe {
    const lock = { id };
    const publishLock = (): void =>
      this.updateDevice(id, { isTareLocked: this.isTareLocked(id) });
    this.tareLocks.add(lock);
    publishLock();
    return () => {
      this.tareLocks.delete(lock);
      publishLock();
    };
  }

  private isTareLocked(id: string): boolean {
    return [...this.tareLocks].some(lock => lock.id === id);
  }

  private setTare(id: string, tareOffset: number): TareResult {
    if (this.isTareLocked(id)) {
      return 'recording';
    }
    this.connections
      .get(id)
      ?.meter.setTare(tareOffset, this.clock.getMonotonicMs());
    this.savePersistentFields(id, { tareOffset });
    return 'changed';
  }

  private savePersistentFields(
    id: string,
    changes: { name: string } | { tareOffset: number },
  ): void {
    this.registry.updateDevice(id, changes);
    this.updateDevice(id, changes);
  }

  private updateDevice(id: string, changes: Partial<Device>): void {
    const connection = this.connections.get(id);
    if (connection) {
      connection.device = { ...connection.device, ...changes };
    }
    this.publishDevices();
  }

  private publishDevices(): void {
    const devices = [...this.connections.values()].map(
      connection => connection.device,
    );
    this.store.setState({
      devices: devices.sort((first, second) => first.slot - second.slot),
      knownDevices: this.registry.knownDevices,
    });
  }

  private publishLiveValues(nowMs: number): void {
    const values: Record<string, LiveValue> = {};
    this.connections.forEach((connection, id) => {
      values[id] = connection.getLiveValue(nowMs);
    });
    this.liveStore.setState({ nowMs, values });
  }
}
