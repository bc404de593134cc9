import type { Clock } from '../../services/Clock';
import type { ProofTest, TestEnding } from '../../types/proofTest';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { DeviceManager } from '../devices/DeviceManager';
import type { LogLibrary } from '../logs/LogLibrary';
import type { Scheduler } from '../time/Scheduler';
import { HoldAnnouncer, type AnnouncerDependencies } from './HoldAnnouncer';
import type { HoldEvaluator } from './HoldEvaluator';
import type { ProofTestLibrary } from './ProofTestLibrary';
import { decideReason } from './verdict';

const CHECKPOINT_INTERVAL_MS = 1000;

export interface RunningTestDependencies extends AnnouncerDependencies {
  clock: Clock;
  devices: DeviceManager;
  logs: LogLibrary;
  proofTests: ProofTestLibrary;
  scheduler: Scheduler;
}

/**
 * A test lasts exactly as long as its log, whatever stops that log. The
 * verdict waits until the log is on disk, because the last write can fail.
 */
export class RunningTest {
  private readonly announcer: HoldAnnouncer;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly test: ProofTest,
    private readonly evaluator: HoldEvaluator,
    private readonly dependencies: RunningTestDependencies,
  ) {
    this.announcer = new HoldAnnouncer(test, dependencies);
  }

  /** Call it once, when the log has started. `stopFrames` ends the evaluator's subscription. */
  followLog(stopFrames: Unsubscribe): void {
    const { devices, logs, proofTests, recorder, scheduler } =
      this.dependencies;
    const { id, deviceId } = this.test;
    proofTests.saveTest(this.getTest());
    this.publishProgress();
    this.subscriptions = [
      stopFrames,
      devices.samples.subscribe(sample => {
        if (sample.deviceId === deviceId) {
          this.announceChanges(sample.t);
        }
      }),
      scheduler.onTick(nowMs => {
        this.evaluator.advanceTo(nowMs);
        this.announceChanges(nowMs);
      }),
      scheduler.onPublish(() => this.publishProgress()),
      scheduler.runEvery(CHECKPOINT_INTERVAL_MS, () =>
        proofTests.saveCheckpoint(this.getTest()),
      ),
      recorder.store.subscribe(() => this.stopMeasuringAfterLog()),
    ];
    // The log can have ended while its files were being created.
    this.stopMeasuringAfterLog();
    const { state } = logs.getSession(id) ?? {};
    if (state !== 'recording') {
      this.saveVerdict(state === 'stopped' ? 'stopped' : 'logFailed');
      return;
    }
    const unsubscribe = recorder.ends.subscribe(end => {
      if (end.session.id === id) {
        unsubscribe();
        const isStopped =
          end.session.state === 'stopped' && end.nextSessionId === null;
        this.saveVerdict(isStopped ? 'stopped' : 'logFailed');
      }
    });
  }

  private getTest(): ProofTest {
    return { ...this.test, measurements: { ...this.evaluator.measurements } };
  }

  private announceChanges(nowMs: number): void {
    if (this.announcer.announceChanges(this.evaluator.measurements, nowMs)) {
      this.dependencies.proofTests.saveCheckpoint(this.getTest());
    }
  }

  private publishProgress(): void {
    this.dependencies.proofTests.store.setState(({ progress }) => ({
      progress: { ...progress, [this.test.id]: this.evaluator.getProgress() },
    }));
  }

  private stopMeasuringAfterLog(): void {
    const { clock, recorder } = this.dependencies;
    if (!recorder.store.getState().sessionIds.includes(this.test.id)) {
      this.evaluator.advanceTo(clock.getMonotonicMs());
      this.subscriptions.forEach(unsubscribe => unsubscribe());
    }
  }

  private saveVerdict(ending: TestEnding): void {
    const { proofTests } = this.dependencies;
    const test = this.getTest();
    const reason = decideReason(test.measurements, ending);
    proofTests.saveTest({ ...test, reason });
    proofTests.store.setState(({ progress }) => ({
      progress: { ...progress, [test.id]: undefined },
    }));
    this.announcer.cancelNotification();
  }
}
