import type { Clock } from '../../services/Clock';
import type { FileSystem } from '../../services/FileSystem';
import type { LogDevice, LogEvent } from '../../types/log';
import { createId } from '../storage/createId';
import { DeviceChannel, GAP_AFTER_MS } from './DeviceChannel';
import { drainChannels } from './drainChannels';
import { LogWriter } from './LogWriter';

/** The files of one session. A recording has several only when it outgrows the size limit. */
export interface RecordingPart {
  readonly sessionId: string;
  readonly number: number;
  readonly startedAt: number;
  readonly writer: LogWriter;
}

interface RecordingOptions {
  clock: Clock;
  fileSystem: FileSystem;
  devices: LogDevice[];
  /** Null logs every frame. */
  sampleRateHz: number | null;
}

/** Orders the rows of several devices on one clock, and hands them to the current part's writer. */
export class Recording {
  /** In the order of `options.devices`. */
  readonly channels: readonly DeviceChannel[];
  part: RecordingPart;

  private readonly clockOffsetMs: number;
  /** A frame can arrive this long after its time, through batching and decimation. */
  private readonly watermarkDelayMs: number;
  /** Every row before this time is with the writer. */
  private watermarkMs: number;

  constructor(readonly options: RecordingOptions) {
    const { clock, devices, sampleRateHz } = options;
    const monotonicMs = clock.getMonotonicMs();
    this.clockOffsetMs = clock.getWallTimeMs() - monotonicMs;
    this.watermarkDelayMs =
      GAP_AFTER_MS + Math.ceil(1000 / (sampleRateHz ?? Infinity));
    this.watermarkMs = this.toLogTimeMs(monotonicMs);
    this.part = this.createPart(1);
    this.channels = devices.map(
      ({ id: deviceId }) =>
        new DeviceChannel({
          startMs: this.watermarkMs,
          sampleRateHz,
          onGap: (t, endMs) =>
            this.addEvent({ type: 'gap', t, deviceId, endMs }),
        }),
    );
  }

  toLogTimeMs(monotonicMs: number): number {
    return Math.round(monotonicMs + this.clockOffsetMs);
  }

  getNowMs(): number {
    return this.toLogTimeMs(this.options.clock.getMonotonicMs());
  }

  listDevices(): LogDevice[] {
    return this.options.devices.map((device, index) => ({
      ...device,
      isDecimated: this.channels[index].isDecimated,
    }));
  }

  addEvent(event: LogEvent): void {
    this.part.writer.addEvent(event);
  }

  /** Hands over the rows that no later arrival can precede. */
  drainSettledRows(): void {
    const nowMs = this.getNowMs();
    const watermarkMs = nowMs - this.watermarkDelayMs;
    this.channels.forEach(channel => channel.advanceTo(nowMs, watermarkMs));
    this.drainRows(watermarkMs);
  }

  /** Hands over the rows up to the last frame of the slowest device, ending the open intervals early. */
  drainReceivedRows(): void {
    this.drainSettledRows();
    this.channels.forEach(channel => channel.closeInterval());
    const nextRowTimes = this.channels.map(channel => channel.getNextRowMs());
    this.drainRows(Math.min(this.getNowMs() + 1, ...nextRowTimes));
  }

  /** No frame may follow. */
  drainAllRows(): void {
    this.drainReceivedRows();
    this.drainRows(Infinity);
  }

  /** Directs later rows to a new session, which starts at the watermark. */
  startNextPart(): void {
    const { isInGap } = this.part.writer.encoder;
    this.part = this.createPart(this.part.number + 1);
    this.channels
      .filter((_, index) => isInGap[index])
      .forEach(channel => channel.repeatGapMarker(this.watermarkMs));
  }

  private drainRows(watermarkMs: number): void {
    this.watermarkMs = Math.max(this.watermarkMs, watermarkMs);
    drainChannels(this.channels, this.watermarkMs, this.part.writer.encoder);
  }

  private createPart(number: number): RecordingPart {
    const { fileSystem, devices } = this.options;
    const sessionId = createId(this.watermarkMs);
    const csvLabels = devices.map(device => device.csvLabel);
    return {
      sessionId,
      number,
      startedAt: this.watermarkMs,
      writer: new LogWriter(fileSystem, sessionId, csvLabels),
    };
  }
}
