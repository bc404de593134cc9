import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { connectFakeCell, sendForce, sendForces } from '../../support/cells';
import { grantOptions, restartRuntime } from '../../support/createTestRuntime';
import {
  createProofHarness,
  createSetup,
  CRITERIA,
  type ProofHarness,
} from '../../support/proofTests';

let harness: ProofHarness;

beforeEach(async () => {
  harness = await createProofHarness();
});

const listTests = () => harness.runtime.proofTests.store.getState().tests;

async function getStartStatus(deviceId = harness.cell.id) {
  const { proofTestRunner } = harness.runtime;
  return (await proofTestRunner.startTest(createSetup(deviceId))).status;
}

describe('starting', () => {
  test('logs every frame, whatever the log rate setting', async () => {
    harness.runtime.settings.updateSettings({ sampleRateHz: 1 });
    const testId = await harness.startTest();
    await harness.applyForces(Array(100).fill(5));
    await harness.finishTest(testId);
    expect(harness.runtime.logs.getSession(testId)?.sampleCount).toBe(100);
  });

  test('evaluates a frame that arrives while the log is being created', async () => {
    const start = harness.startTest();
    sendForce(harness.cell, 13);
    const test = await harness.finishTest(await start);
    expect(test.reason).toBe('maximumExceeded');
  });

  test('is refused for a device that is already recording', async () => {
    await harness.runtime.recorder.start([harness.cell.id]);
    expect(await getStartStatus()).toBe('alreadyRecording');
    expect(listTests()).toEqual([]);
  });

  test('needs Multi-Log while another device records', async () => {
    const otherCell = await connectFakeCell(harness);
    await harness.runtime.recorder.start([otherCell.id]);
    expect(await getStartStatus()).toBe('needsMultiLog');
  });

  test('is refused when the last frame is stale', async () => {
    await harness.clock.advanceAsync(1100);
    expect(await getStartStatus()).toBe('noCurrentValue');
  });

  test('twice at once gives one test', async () => {
    await Promise.all([getStartStatus(), getStartStatus()]);
    expect(listTests()).toHaveLength(1);
  });

  test('remembers the setup across a restart', async () => {
    await harness.startTest({ client: 'Harbour Arena' });
    const { runtime } = await restartRuntime(harness);
    expect(runtime.proofTests.getLastSetup()).toEqual(
      createSetup(harness.cell.id, { client: 'Harbour Arena' }),
    );
  });

  test('freezes the cell details', async () => {
    const { cells } = harness.runtime;
    const details = {
      serialNumber: 'A1',
      capacityKn: 30,
      calibrationDueDate: null,
    };
    cells.saveDetails(harness.cell.id, details);
    const testId = await harness.startTest();
    cells.saveDetails(harness.cell.id, { ...details, serialNumber: 'B2' });
    expect((await harness.finishTest(testId)).cell).toEqual(details);
  });

  test('a test on each of two devices gives separate verdicts', async () => {
    await grantOptions(harness, 'multilog');
    const otherCell = await connectFakeCell(harness, { forceKn: 13 });
    const otherId = await harness.startTest({ deviceId: otherCell.id });
    const testId = await harness.startTest();
    await harness.applyForce(10, 3000);
    expect((await harness.finishTest(testId)).reason).toBe('held');
    expect((await harness.finishTest(otherId)).reason).toBe('maximumExceeded');
  });
});

describe('ending', () => {
  test('stopping the log elsewhere ends the test', async () => {
    const testId = await harness.startTest();
    await harness.applyForce(10, 1000);
    await harness.runtime.recorder.stopAll();
    expect(harness.getFinishedTest(testId).reason).toBe('stoppedEarly');
  });

  test('frames after the end of the log do not complete the hold', async () => {
    const testId = await harness.startTest();
    await harness.applyForce(10, 2900);
    const finish = harness.finishTest(testId);
    sendForces(harness, harness.cell, Array(40).fill(10));
    expect((await finish).reason).toBe('stoppedEarly');
  });

  test('a manual disconnect ends the test', async () => {
    const testId = await harness.startTest();
    await harness.applyForce(10, 1000);
    harness.runtime.devices.disconnect(harness.cell.id);
    await flushMicrotasks();
    expect(harness.getFinishedTest(testId).reason).toBe('stoppedEarly');
  });

  test('a disconnect while the log is being created leaves no running test', async () => {
    const start = harness.startTest();
    harness.runtime.devices.disconnect(harness.cell.id);
    const testId = await start;
    await flushMicrotasks();
    expect(harness.getFinishedTest(testId).reason).toBe('targetNotReached');
  });

  test('a log that runs out of storage makes the test inconclusive', async () => {
    const testId = await harness.startTest();
    harness.services.fileSystem.freeByteCount = 1000;
    await harness.applyForce(10, 30_000);
    expect(harness.getFinishedTest(testId).reason).toBe('logFailed');
  });

  test('a full hold does not pass when the last write of its log fails', async () => {
    const testId = await harness.startTest();
    await harness.applyForce(10, 3000);
    jest
      .spyOn(harness.services.fileSystem, 'appendBytes')
      .mockRejectedValue(new Error('EIO'));
    expect((await harness.finishTest(testId)).reason).toBe('logFailed');
  });
});

describe('signals', () => {
  test('the start and the end of the hold each chime and vibrate once', async () => {
    await harness.startTest();
    await harness.applyForce(10, 5000);
    await harness.applyForce(0, 2000);
    expect(harness.services.soundPlayer.playedSounds).toEqual([
      'chime',
      'chime',
    ]);
    expect(harness.services.vibrator.vibrations).toEqual(['pulse', 'pulse']);
  });

  test('a broken hold does not sound like a complete one', async () => {
    await harness.startTest();
    await harness.applyForce(10, 2000);
    await harness.applyForce(9);
    expect(harness.services.soundPlayer.playedSounds).toEqual([
      'chime',
      'fault',
    ]);
  });

  test('a force that oscillates around the band signals at most once a second', async () => {
    await harness.startTest();
    await harness.applyForces(Array(40).fill([10, 9]).flat());
    expect(harness.services.soundPlayer.playedSounds).toHaveLength(2);
  });

  test('in the iOS background, notifications carry the chime', async () => {
    harness = await createProofHarness({ platform: 'ios' });
    await harness.startTest();
    harness.services.appLifecycle.setForeground(false);
    await harness.applyForce(10, 3000);
    expect(harness.services.notifier.notifications).toMatchObject([
      { title: 'Hold started', sound: 'chime' },
      { title: 'Hold complete', sound: 'chime' },
    ]);
  });

  test('exceeding the maximum sounds one siren, and no chime follows', async () => {
    await harness.startTest();
    await harness.applyForce(13, CRITERIA.holdMs);
    expect(harness.services.soundPlayer.playedSounds).toEqual(['siren']);
  });
});

describe('deleting', () => {
  test('a test removes its photo and keeps its log', async () => {
    const { fileSystem } = harness.services;
    const photo = { path: 'photo.jpg', width: 1, height: 1 };
    const testId = await harness.startTest({}, photo);
    fileSystem.setContent('/data/photo.jpg', 'x');
    await harness.finishTest(testId);
    harness.runtime.proofTests.deleteTest(testId);
    const { runtime } = await restartRuntime(harness);
    expect(runtime.proofTests.getTest(testId)).toBeUndefined();
    expect(fileSystem.files.has('/data/photo.jpg')).toBe(false);
    expect(runtime.logs.getSession(testId)?.state).toBe('stopped');
  });

  test('a running test is refused', async () => {
    const testId = await harness.startTest();
    expect(harness.runtime.proofTests.deleteTest(testId)).toBe(false);
  });
});
