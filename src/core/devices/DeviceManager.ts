import type { Clock } from '../../services/Clock';
import { createDeviceStore } from '../../store/deviceStore';
import { createLiveStore } from '../../store/liveStore';
import {
  SLOTS,
  type Device,
  type DeviceIdentity,
  type DeviceState,
  type LiveValue,
  type Slot,
  type Transport,
} from '../../types/device';
import { FLAG_OVERLOAD, type Reading, type Sample } from '../../types/reading';
import type { Unsubscribe } from '../../types/Unsubscribe';
import { Emitter } from '../events/Emitter';
import type { LoadCellLink } from '../links/LoadCellLink';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import { DeviceRegistry } from './DeviceRegistry';
import { ForceMeter } from './ForceMeter';
import { LOST_AFTER_MS } from './freshness';

const RETRY_INTERVAL_MS = 5000;
/** A device that sends no first frame within this time is lost, so that its silence raises an alert. */
const CONNECT_TIMEOUT_MS = 15_000;

export interface DeviceStateChange {
  device: Device;
  previousState: DeviceState;
}

export type TareResult = 'changed' | 'noCurrentValue' | 'recording';

interface SlotEntry {
  device: Device;
  readonly link: LoadCellLink;
  readonly meter: ForceMeter;
  /** Before the first frame, the time of the connect. */
  lastFrameAtMs: number;
  retryAtMs: number;
}

interface Dependencies {
  links: Record<Transport, LoadCellLink>;
  clock: Clock;
  scheduler: Scheduler;
  records: RecordStorage;
}

/** Owns the four slots: connects devices, detects loss, retries, and turns readings into samples. */
export class DeviceManager {
  readonly store = createDeviceStore();
  readonly liveStore = createLiveStore();
  /** Every frame of every device, emitted in the call that delivers it. */
  readonly samples = new Emitter<Sample>();
  /** A connect starts from `disconnected`, and a manual disconnect ends there. */
  readonly stateChanges = new Emitter<DeviceStateChange>();

  private readonly entries = new Map<string, SlotEntry>();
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
      link.frames.subscribe(reading => this.handleReading(reading));
    }
    scheduler.onTick(nowMs =>
      this.entries.forEach(entry => this.checkDeadlines(entry, nowMs)),
    );
    scheduler.onPublish(nowMs => this.publishLiveValues(nowMs));
    this.publishDevices();
  }

  /** The devices in slots, in slot order. */
  listDevices(): readonly Device[] {
    return this.store.getState().devices;
  }

  getDevice(id: string): Device | undefined {
    return this.entries.get(id)?.device;
  }

  /** Computed now, whereas `liveStore` is up to 100 ms old. */
  getLiveValue(id: string): LiveValue | undefined {
    const entry = this.entries.get(id);
    return entry && computeLiveValue(entry, this.clock.getMonotonicMs());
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
    const nowMs = this.clock.getMonotonicMs();
    const entry: SlotEntry = {
      device: {
        ...persistentFields,
        state: 'disconnected',
        isTareLocked: this.isTareLocked(id),
      },
      link: this.links[transport],
      meter: new ForceMeter(persistentFields.tareOffset),
      lastFrameAtMs: nowMs,
      retryAtMs: nowMs + RETRY_INTERVAL_MS,
    };
    this.entries.set(id, entry);
    this.setState(entry, 'connecting');
    entry.link.connect(id);
    return 'connecting';
  }

  /** A device in a retained slot stays listed as `disconnected` until the slot is filled or dismissed. */
  disconnect(id: string): void {
    const entry = this.entries.get(id);
    if (!entry || entry.device.state === 'disconnected') {
      return;
    }
    entry.link.disconnect(id);
    this.registry.updateDevice(id, { shouldReconnect: false });
    this.setState(entry, 'disconnected');
    if (!this.retainedSlots.includes(entry.device.slot)) {
      this.dismissSlot(entry.device.slot);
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
      this.entries.delete(device.id);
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
    this.entries.get(id)?.meter.resetPeak(this.clock.getMonotonicMs());
  }

  tare(id: string): TareResult {
    const entry = this.entries.get(id);
    const grossKn =
      entry?.device.state === 'connected'
        ? entry.meter.getLiveGrossKn(this.clock.getMonotonicMs())
        : null;
    return grossKn === null ? 'noCurrentValue' : this.setTare(id, grossKn);
  }

  clearTare(id: string): TareResult {
    return this.setTare(id, 0);
  }

  /** Refuses tare changes until the returned function is called, so that one log has one zero. */
  lockTare(id: string): Unsubscribe {
    const lock = { id };
    const publishLock = (): void => {
      const entry = this.entries.get(id);
      if (entry) {
        this.updateDevice(entry, { isTareLocked: this.isTareLocked(id) });
      }
    };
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
    this.entries
      .get(id)
      ?.meter.setTare(tareOffset, this.clock.getMonotonicMs());
    this.savePersistentFields(id, { tareOffset });
    return 'changed';
  }

  private handleReading(reading: Reading): void {
    const entry = this.entries.get(reading.deviceId);
    if (entry === undefined || entry.device.state === 'disconnected') {
      return;
    }
    const isOverloaded = (reading.flags & FLAG_OVERLOAD) !== 0;
    const netKn = entry.meter.addReading(reading, isOverloaded);
    entry.lastFrameAtMs = reading.t;
    if (entry.device.state !== 'connected') {
      this.setState(entry, 'connected');
    }
    this.samples.emit({
      deviceId: reading.deviceId,
      slot: entry.device.slot,
      t: reading.t,
      grossKn: reading.force,
      netKn,
      batteryPct: reading.battery,
      isOverloaded,
      nominalRateHz: reading.nominalRateHz,
    });
  }

  private checkDeadlines(entry: SlotEntry, nowMs: number): void {
    const { id, state } = entry.device;
    if (state === 'disconnected') {
      return;
    }
    const timeoutMs =
      state === 'connecting' ? CONNECT_TIMEOUT_MS : LOST_AFTER_MS;
    const hasTimedOut =
      state !== 'lost' && nowMs - entry.lastFrameAtMs >= timeoutMs;
    if (hasTimedOut || (state !== 'connected' && nowMs >= entry.retryAtMs)) {
      entry.retryAtMs = nowMs + RETRY_INTERVAL_MS;
      if (hasTimedOut) {
        this.setState(entry, 'lost');
      }
      entry.link.connect(id);
    }
  }

  private setState(entry: SlotEntry, state: DeviceState): void {
    const previousState = entry.device.state;
    this.updateDevice(entry, { state });
    this.stateChanges.emit({ device: entry.device, previousState });
  }

  private savePersistentFields(
    id: string,
    changes: { name: string } | { tareOffset: number },
  ): void {
    this.registry.updateDevice(id, changes);
    const entry = this.entries.get(id);
    if (entry) {
      entry.device = { ...entry.device, ...changes };
    }
    this.publishDevices();
  }

  private updateDevice(entry: SlotEntry, changes: Partial<Device>): void {
    entry.device = { ...entry.device, ...changes };
    this.publishDevices();
  }

  private publishDevices(): void {
    const devices = [...this.entries.values()].map(entry => entry.device);
    this.store.setState({
      devices: devices.sort((first, second) => first.slot - second.slot),
      knownDevices: this.registry.knownDevices,
    });
  }

  private publishLiveValues(nowMs: number): void {
    const values: Record<string, LiveValue> = {};
    this.entries.forEach((entry, id) => {
      values[id] = computeLiveValue(entry, nowMs);
    });
    this.liveStore.setState({ nowMs, values });
  }
}

/** Prefers the device's last slot, then an empty one, then one that a disconnected device retains. */
function chooseSlot(
  devices: readonly Device[],
  lastSlot: Slot | undefined,
): Slot | undefined {
  const getOccupant = (slot: Slot): Device | undefined =>
    devices.find(device => device.slot === slot);
  const freeSlots = SLOTS.filter(
    slot => (getOccupant(slot)?.state ?? 'disconnected') === 'disconnected',
  );
  return (
    freeSlots.find(slot => slot === lastSlot) ??
    freeSlots.find(slot => !getOccupant(slot)) ??
    freeSlots[0]
  );
}

function computeLiveValue(
  { device, link, meter }: SlotEntry,
  nowMs: number,
): LiveValue {
  return meter.getLiveValue(
    nowMs,
    device.state === 'connected',
    link.isOpen(device.id),
  );
}
