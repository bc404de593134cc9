import { translate } from '../../i18n';
import type { AlertKind } from '../../types/alert';
import type { ProofMeasurements, ProofTest } from '../../types/proofTest';
import { formatTargetLabel } from '../alarms/alarmText';
import type { AlertCenter } from '../alarms/AlertCenter';
import type { AlertChannels } from '../alarms/AlertChannels';
import type { LogRecorder } from '../logs/LogRecorder';
import { findLimitFailure } from './verdict';

/** A force that oscillates around a narrow band can start and end many holds a second. */
const MIN_SIGNAL_INTERVAL_MS = 1000;

type SignaledPhase = Exclude<ProofMeasurements['phase'], 'loading'>;

/** A notice plays the chime. A broken hold must not sound like a complete one. */
const PHASE_KINDS: Record<SignaledPhase, AlertKind> = {
  holding: 'notice',
  complete: 'notice',
  dropped: 'fault',
  gap: 'fault',
};

export interface AnnouncerDependencies {
  alerts: AlertCenter;
  channels: AlertChannels;
  recorder: LogRecorder;
}

/** Signals the progress of one test to the user, and notes it in the test's log. */
export class HoldAnnouncer {
  private phase: ProofMeasurements['phase'] = 'loading';
  private holdCount = 0;
  private signaledAtMs = -Infinity;
  private hasFailed = false;

  constructor(
    private readonly test: ProofTest,
    private readonly dependencies: AnnouncerDependencies,
  ) {}

  /** Runs on every frame and tick. Returns true for each new phase, and for a failure. */
  announceChanges(measurements: ProofMeasurements, nowMs: number): boolean {
    const { phase, holdCount } = measurements;
    // A chime in a test that has failed would suggest a pass.
    if (findLimitFailure(measurements)) {
      return this.announceFailure(measurements, nowMs);
    }
    const hasChanged = phase !== this.phase || holdCount !== this.holdCount;
    const isDue =
      phase === 'complete' ||
      nowMs - this.signaledAtMs >= MIN_SIGNAL_INTERVAL_MS;
    if (!hasChanged || !isDue || phase === 'loading') {
      return false;
    }
    this.phase = phase;
    this.holdCount = holdCount;
    this.signaledAtMs = nowMs;
    this.signalPhase(phase, nowMs);
    return true;
  }

  cancelNotification(): void {
    this.dependencies.channels.cancelNotification(this.getHoldKey());
  }

  /** The cell's overload flag has an alarm of its own. */
  private announceFailure(measurements: ProofMeasurements, t: number): boolean {
    if (this.hasFailed) {
      return false;
    }
    this.hasFailed = true;
    if (measurements.hasExceededMaximum) {
      this.raiseMaximumAlarm(t);
    }
    return true;
  }

  /** Bypasses the alert center, whose banner would need an acknowledgement for every hold. */
  private signalPhase(phase: SignaledPhase, t: number): void {
    const { channels, recorder } = this.dependencies;
    const text = translate(`proofTests.signal.${phase}`);
    channels.signal({
      key: this.getHoldKey(),
      kind: PHASE_KINDS[phase],
      message: { title: text, body: this.getSubject() },
    });
    recorder.addEvent([this.test.deviceId], { type: 'note', t, text });
  }

  private raiseMaximumAlarm(t: number): void {
    const { alerts, recorder } = this.dependencies;
    const { id, deviceId } = this.test;
    const text = translate('proofTests.signal.maximumExceeded');
    alerts.raiseMomentary({
      key: `proofMaximum/${id}`,
      kind: 'alarm',
      message: { title: text, body: this.getSubject() },
    });
    recorder.addEvent([deviceId], { type: 'alarm', t, deviceId, text });
  }

  private getHoldKey(): string {
    return `proofHold/${this.test.id}`;
  }

  private getSubject(): string {
    const { item, device } = this.test;
    return `${item} · ${formatTargetLabel(device.name, device.transport === 'sim')}`;
  }
}
