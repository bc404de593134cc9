import { FileTaskError } from '../../src/core/logs/FileTaskError';
import {
  createFixtureServices,
  launchOnFixtures,
  listChangedFixtures,
  RECORD_FIXTURES,
} from '../storedData/fixtures';
import { restartRuntime, type TestRuntime } from '../support/createTestRuntime';
import { settleFileWork } from '../support/logs';
import { collectUnhandledRejections } from './support/collectUnhandledRejections';
import { expectAlarmToFire } from './support/expectAlarmToFire';
import { injectFault } from './support/injectFault';
import { USER_TASKS, type UserTask } from './support/userTasks';

/** By the service that failed. Some file calls are dispensable, such as the deletion of a temporary file. */
const ALLOWED_OUTCOMES = {
  none: /completed/,
  storage: /reported/,
  fileSystem: /reported|completed/,
};

/** Calls `runWithFault` with each index, until it resolves to no failed call. */
async function failEachCall(
  runWithFault: (faultIndex: number) => Promise<unknown>,
) {
  let faultIndex = 0;
  const rejections = await collectUnhandledRejections(async () => {
    while (await runWithFault(faultIndex)) {
      faultIndex++;
    }
  });
  expect(rejections).toEqual([]);
  expect(faultIndex).toBeGreaterThan(0);
}

/** Resolves to false when the task tells the user that it failed. */
async function runTask(task: UserTask, app: TestRuntime) {
  try {
    return (await task.run(app)) !== false;
  } catch (error) {
    if (error instanceof FileTaskError) {
      return false;
    }
    throw error;
  } finally {
    await settleFileWork();
  }
}

async function getSilentOutcome(task: UserTask, relaunched: TestRuntime) {
  const isStored = (await task.isStored?.(relaunched)) ?? true;
  return isStored ? 'completed' : 'lost';
}

const hasStorageNotice = ({ runtime }: TestRuntime) =>
  runtime.records.store.getState().problems.length > 0;

function listMissingPhotos({ runtime, services }: TestRuntime) {
  return [
    ...runtime.plans.store.getState().plans.map(plan => plan.photoUri),
    ...runtime.proofTests.store.getState().tests.map(test => test.photo.path),
  ].filter(path => !services.fileSystem.files.has(`/data/${path}`));
}

test('when each call of the launch fails in turn, the app starts, reports a storage failure and destroys nothing', () =>
  failEachCall(async faultIndex => {
    const services = await createFixtureServices();
    const removeFault = injectFault(services, faultIndex);
    const app = await launchOnFixtures(services);
    const failedCall = removeFault();

    await expectAlarmToFire(app);
    expect({
      failedCall,
      hasNotice: hasStorageNotice(app),
      destroyed: listChangedFixtures(services),
    }).toEqual({
      failedCall,
      hasNotice: failedCall?.serviceName === 'storage',
      destroyed: [],
    });
    return failedCall;
  }));

test.each(Object.entries(USER_TASKS))(
  'when each call of "%s" fails in turn, the failure is reported or harmless, and destroys nothing',
  (_, task) =>
    failEachCall(async faultIndex => {
      const app = await launchOnFixtures();
      const removeFault = injectFault(app.services, faultIndex);
      const hasSucceeded = await runTask(task, app);
      const failedCall = removeFault();

      await expectAlarmToFire(app);
      const relaunched = await restartRuntime(app);
      const isReported = !hasSucceeded || hasStorageNotice(app);
      expect({
        failedCall,
        outcome: isReported
          ? 'reported'
          : await getSilentOutcome(task, relaunched),
        destroyed: listChangedFixtures(app.services).filter(
          name => !task.changes?.test(name),
        ),
        missingPhotos: listMissingPhotos(relaunched),
      }).toEqual({
        failedCall,
        outcome: expect.stringMatching(
          ALLOWED_OUTCOMES[failedCall?.serviceName ?? 'none'],
        ),
        destroyed: [],
        missingPhotos: [],
      });
      return failedCall;
    }),
);

test.each(Object.keys(RECORD_FIXTURES))(
  'no task overwrites the record %s after the launch could not read it',
  async key => {
    const services = await createFixtureServices();
    const getString = jest
      .spyOn(services.storage, 'getString')
      .mockImplementation(otherKey => {
        if (otherKey === key) {
          throw new Error('EIO');
        }
        return services.storage.values.get(otherKey);
      });
    const app = await launchOnFixtures(services);
    getString.mockRestore();

    for (const task of Object.values(USER_TASKS).filter(task => task.changes)) {
      await runTask(task, app);
    }
    expect(services.storage.getString(key)).toBe(RECORD_FIXTURES[key]);
  },
);
