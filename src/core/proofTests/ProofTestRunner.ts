import { translate } from '../../i18n';
import type { StartLogResult } from '../../types/log';
import type { StoredPhoto } from '../../types/photo';
import type { ProofSetup, ProofTest } from '../../types/proofTest';
import type { NotificationAccess } from '../alarms/NotificationAccess';
import type { CellRegistry } from '../cells/CellRegistry';
import { HoldEvaluator } from './HoldEvaluator';
import { RunningTest, type RunningTestDependencies } from './RunningTest';

interface Dependencies extends RunningTestDependencies {
  cells: CellRegistry;
  notificationAccess: NotificationAccess;
}

export class ProofTestRunner {
  constructor(private readonly dependencies: Dependencies) {}

  /**
   * Starts a log and a test with the same id, or neither. `setup` must have
   * passed the setup form's schema. A started test takes over the file of `photo`.
   */
  async startTest(
    setup: ProofSetup,
    photo: StoredPhoto | null = null,
  ): Promise<StartLogResult> {
    const { cells, clock, devices, notificationAccess, proofTests, recorder } =
      this.dependencies;
    const device = devices.getDevice(setup.deviceId);
    proofTests.rememberSetup(setup);
    if (!device) {
      return { status: 'noCurrentValue' };
    }
    // The log takes frames from the call to `start` on, so the evaluator must too.
    const evaluator = new HoldEvaluator(setup.criteria, clock.getMonotonicMs());
    const stopFrames = devices.samples.subscribe(sample => {
      if (sample.deviceId === device.id) {
        evaluator.addFrame(sample, clock.getMonotonicMs());
      }
    });
    const result = await recorder.start([device.id], {
      name: translate('proofTests.logName', { item: setup.item }),
      shouldLogEveryFrame: true,
    });
    if (result.status !== 'started') {
      stopFrames();
      return result;
    }
    const { name, slot, transport, tareOffset } = device;
    const test: ProofTest = {
      ...setup,
      id: result.sessionId,
      startedAt: result.toLogTimeMs(evaluator.startMs),
      device: { name, slot, transport, tareKn: tareOffset },
      cell: cells.getDetails(device.id),
      photo,
      measurements: evaluator.measurements,
      reason: null,
    };
    new RunningTest(test, evaluator, this.dependencies).followLog(stopFrames);
    // In the iOS background, only a notification can sound the end of the hold.
    void notificationAccess.requestIfNeeded();
    return result;
  }

  /** Resolves when the test has its verdict. */
  finishTest(testId: string): Promise<void> {
    return this.dependencies.recorder.stop(testId);
  }
}
