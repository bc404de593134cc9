import type { Device, DeviceState, LiveValue } from '../../types/device';
import { FLAG_OVERLOAD, type Reading, type Sample } from '../../types/reading';
import type { LoadCellLink } from '../links/LoadCellLink';
import { ForceMeter } from './ForceMeter';
import { LOST_AFTER_MS } from './freshness';

const RETRY_INTERVAL_MS = 5000;
/** A device that sends no first frame within this time is lost, so that its silence raises an alert. */
const CONNECT_TIMEOUT_MS = 15_000;

export interface DeviceStateChange {
  device: Device;
  previousState: DeviceState;
}

/** One device from its connect to its manual disconnect: detects loss, retries, and turns readings into samples. */
export class DeviceConnection {
  readonly meter: ForceMeter;
  /** Before the first frame, the time of the connect. */
  private lastFrameAtMs = 0;
  private retryAtMs = 0;

  constructor(
    public device: Device,
    private readonly link: LoadCellLink,
    private readonly onStateChange: (change: DeviceStateChange) => void,
  ) {
    this.meter = new ForceMeter(device.tareOffset);
  }

  open(nowMs: number): void {
    this.lastFrameAtMs = nowMs;
    this.setState('connecting');
    this.connectLink(nowMs);
  }

  close(): void {
    this.link.disconnect(this.device.id);
    this.setState('disconnected');
  }

  /** Returns null for a frame that arrives after `close`. */
  addReading(reading: Reading): Sample | null {
    const { slot, state } = this.device;
    if (state === 'disconnected') {
      return null;
    }
    const isOverloaded = (reading.flags & FLAG_OVERLOAD) !== 0;
    const netKn = this.meter.addReading(reading, isOverloaded);
    this.lastFrameAtMs = reading.t;
    if (state !== 'connected') {
      this.setState('connected');
    }
    return {
      deviceId: reading.deviceId,
      slot,
      t: reading.t,
      grossKn: reading.force,
      netKn,
      batteryPct: reading.battery,
      isOverloaded,
      nominalRateHz: reading.nominalRateHz,
    };
  }

  checkDeadlines(nowMs: number): void {
    const { state } = this.device;
    if (state === 'disconnected') {
      return;
    }
    const timeoutMs =
      state === 'connecting' ? CONNECT_TIMEOUT_MS : LOST_AFTER_MS;
    if (state !== 'lost' && nowMs - this.lastFrameAtMs >= timeoutMs) {
      this.setState('lost');
      this.connectLink(nowMs);
    } else if (state !== 'connected' && nowMs >= this.retryAtMs) {
      this.connectLink(nowMs);
    }
  }

  getLiveValue(nowMs: number): LiveValue {
    const { id, state } = this.device;
    return this.meter.getLiveValue(
      nowMs,
      state === 'connected',
      this.link.isOpen(id),
    );
  }

  private connectLink(nowMs: number): void {
    this.retryAtMs = nowMs + RETRY_INTERVAL_MS;
    this.link.connect(this.device.id);
  }

  private setState(state: DeviceState): void {
    const previousState = this.device.state;
    this.device = { ...this.device, state };
    this.onStateChange({ device: this.device, previousState });
  }
}
