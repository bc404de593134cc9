import type { Clock } from '../../services/Clock';
import type { FileSystem } from '../../services/FileSystem';
import { createRecordingStore } from '../../store/recordingStore';
import type { Device } from '../../types/device';
import type {
  LogEnd,
  LogEvent,
  LogThreshold,
  StartLogOptions,
  StartLogRefusal,
  StartLogResult,
} from '../../types/log';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { EntitlementManager } from '../billing/EntitlementManager';
import type { DeviceManager } from '../devices/DeviceManager';
import { Emitter } from '../events/Emitter';
import type { SettingsManager } from '../settings/SettingsManager';
import type { Scheduler } from '../time/Scheduler';
import { ActiveLog } from './ActiveLog';
import type { DeviceChannel } from './DeviceChannel';
import type { LogLibrary } from './LogLibrary';
import { deleteLogFiles, getLogPaths } from './logPaths';
import { Recording } from './Recording';
import { freezeDevices, getDefaultName } from './sessions';

const WRITE_INTERVAL_MS = 1000;

interface Dependencies {
  clock: Clock;
  devices: DeviceManager;
  entitlements: EntitlementManager;
  fileSystem: FileSystem;
  logs: LogLibrary;
  scheduler: Scheduler;
  settings: SettingsManager;
  /** The device's enabled alarm limits, as net forces. */
  getThresholds(device: Device): LogThreshold[];
  maxCsvByteLength?: number;
}

/** Starts and stops recordings, and routes each frame to the one that has its device. */
export class LogRecorder {
  readonly store = createRecordingStore();
  readonly ends = new Emitter<LogEnd>();

  /** By device id. A device is reserved from the call to `start`, before any file exists. */
  private readonly routes = new Map<
    string,
    { recording: Recording; channel: DeviceChannel }
  >();
  private activeLogs: readonly ActiveLog[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const { devices } = dependencies;
    devices.samples.subscribe(({ deviceId, t, netKn, nominalRateHz }) => {
      const route = this.routes.get(deviceId);
      route?.channel.addFrame(
        route.recording.toLogTimeMs(t),
        netKn,
        nominalRateHz,
      );
    });
    devices.stateChanges.subscribe(() => this.stopDisconnectedLogs());
  }

  /** Records `deviceIds` into one session. Frames count from this call on. */
  async start(
    deviceIds: readonly string[],
    options: StartLogOptions = {},
  ): Promise<StartLogResult> {
    const { clock, fileSystem, settings, getThresholds } = this.dependencies;
    const devices = this.dependencies.devices
      .listDevices()
      .filter(device => deviceIds.includes(device.id));
    const refusal = this.findRefusal(devices);
    if (refusal) {
      return { status: refusal };
    }
    const recording = new Recording({
      clock,
      fileSystem,
      devices: freezeDevices(devices, getThresholds),
      sampleRateHz: options.shouldLogEveryFrame
        ? null
        : settings.getSettings().sampleRateHz,
    });
    const { sessionId, writer } = recording.part;
    const releaseDevices = this.reserveDevices(recording);
    if (!(await writer.createFiles())) {
      releaseDevices();
      // A header that stays behind is listed at the next launch, where it can be deleted.
      await deleteLogFiles(
        fileSystem,
        getLogPaths(fileSystem, sessionId),
      ).catch(() => {});
      const isFull = writer.failureReason === 'lowStorage';
      return { status: isFull ? 'lowStorage' : 'writeError' };
    }
    const name = options.name ?? getDefaultName(devices);
    this.activateRecording(recording, name, releaseDevices);
    return {
      status: 'started',
      sessionId,
      toLogTimeMs: monotonicMs => recording.toLogTimeMs(monotonicMs),
    };
  }

  /** Records every connected device that is not yet recording into one session. */
  startAll(options?: StartLogOptions): Promise<StartLogResult> {
    const connectedIds = this.dependencies.devices
      .listDevices()
      .filter(device => device.state === 'connected')
      .map(device => device.id);
    const idleIds = connectedIds.filter(id => !this.routes.has(id));
    return this.start(idleIds.length > 0 ? idleIds : connectedIds, options);
  }

  /** Resolves when the rows are on disk. Does nothing for a session that is not active. */
  async stop(sessionId: string): Promise<void> {
    await this.findLog(sessionId)?.stop();
  }

  async stopAll(): Promise<void> {
    await Promise.all(this.activeLogs.map(log => log.stop()));
  }

  /** Writes the buffered rows now, as before a suspension. */
  async flush(): Promise<void> {
    await Promise.all(this.activeLogs.map(log => log.writeReceivedRows()));
  }

  /** Resolves to false when the note was not saved, as after the session's end. */
  async addNote(sessionId: string, text: string): Promise<boolean> {
    const log = this.findLog(sessionId);
    if (!log) {
      return false;
    }
    log.recording.addEvent({ type: 'note', t: log.recording.getNowMs(), text });
    return log.writePending();
  }

  /** Adds `event`, whose time is monotonic, to each log that records one of `deviceIds`. */
  addEvent(deviceIds: readonly string[], event: LogEvent): void {
    new Set(deviceIds.map(id => this.routes.get(id)?.recording)).forEach(
      recording =>
        recording?.addEvent({ ...event, t: recording.toLogTimeMs(event.t) }),
    );
  }

  private findLog(sessionId: string): ActiveLog | undefined {
    return this.activeLogs.find(log => log.getSessionId() === sessionId);
  }

  private findRefusal(devices: readonly Device[]): StartLogRefusal | null {
    const { entitlements, devices: deviceManager } = this.dependencies;
    if (devices.some(({ id }) => this.routes.has(id))) {
      return 'alreadyRecording';
    }
    if (
      this.routes.size + devices.length > 1 &&
      !entitlements.hasEntitlement('multilog')
    ) {
      return 'needsMultiLog';
    }
    const hasLiveDevice = devices.some(
      ({ id }) => deviceManager.getLiveValue(id)?.freshness === 'live',
    );
    return hasLiveDevice ? null : 'noCurrentValue';
  }

  private reserveDevices(recording: Recording): Unsubscribe {
    const releases = recording.options.devices.map(({ id }, index) => {
      this.routes.set(id, { recording, channel: recording.channels[index] });
      const unlockTare = this.dependencies.devices.lockTare(id);
      return () => {
        this.routes.delete(id);
        unlockTare();
      };
    });
    return () => releases.forEach(release => release());
  }

  private activateRecording(
    recording: Recording,
    name: string,
    releaseDevices: Unsubscribe,
  ): void {
    const { logs, scheduler, maxCsvByteLength } = this.dependencies;
    const stopWrites = scheduler.runEvery(WRITE_INTERVAL_MS, () => {
      void log.writeSettledRows();
    });
    const log: ActiveLog = new ActiveLog(recording, name, {
      logs,
      maxCsvByteLength,
      onChange: () => this.publishLogs(),
      onEnd: end => this.ends.emit(end),
      onRelease: () => {
        stopWrites();
        releaseDevices();
        this.activeLogs = this.activeLogs.filter(other => other !== log);
        this.publishLogs();
      },
    });
    this.activeLogs = [...this.activeLogs, log];
    this.publishLogs();
    this.stopDisconnectedLogs();
  }

  /** While another of its devices remains, a log shows a manual disconnect as a gap. */
  private stopDisconnectedLogs(): void {
    const isDisconnected = ({ id }: { id: string }): boolean =>
      (this.dependencies.devices.getDevice(id)?.state ?? 'disconnected') ===
      'disconnected';
    this.activeLogs
      .filter(log => log.recording.options.devices.every(isDisconnected))
      .forEach(log => void log.stop());
  }

  private publishLogs(): void {
    const logs = this.activeLogs;
    const sessionIds = logs.map(log => log.getSessionId());
    const progress = Object.fromEntries(
      logs.map(log => [log.getSessionId(), log.getProgress()]),
    );
    if (sessionIds.join() === this.store.getState().sessionIds.join()) {
      this.store.setState({ progress });
      return;
    }
    const sessionIdByDeviceId = Object.fromEntries(
      logs.flatMap(log =>
        log.recording.options.devices.map(({ id }) => [id, log.getSessionId()]),
      ),
    );
    this.store.setState({ sessionIds, sessionIdByDeviceId, progress });
  }
}
