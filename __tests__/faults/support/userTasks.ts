import { importPhoto } from '../../../src/core/photos/photoFiles';
import { DRAFT_PHOTO_DIRECTORY } from '../../../src/core/plans/planPhotos';
import { PROOF_PHOTO_DIRECTORY } from '../../../src/types/proofTest';
import { RECORD_FIXTURES } from '../../storedData/fixtures';
import { saveSum } from '../../support/calculations';
import { connectFakeCell } from '../../support/cells';
import type { TestRuntime } from '../../support/createTestRuntime';

export interface UserTask {
  /** Resolves to false, or rejects with a FileTaskError, when the user is told that it failed. */
  run(app: TestRuntime): unknown;
  /** Whether a relaunched app has the result. A task that stores nothing has none. */
  isStored?(app: TestRuntime): boolean | Promise<boolean>;
  /** The keys and paths of the fixtures that the task is meant to change. */
  changes?: RegExp;
}

const PROOF_SETUP = JSON.parse(RECORD_FIXTURES.proofSetup).data;
const LOG_RANGE = { startMs: 1799589601000, endMs: 1799589603000 };

async function recordLog(app: TestRuntime) {
  const { recorder, logs } = app.runtime;
  const cell = await connectFakeCell(app, { id: 'logged', forceKn: 2 });
  const log = await recorder.start([cell.id], { name: 'Lift' });
  if (log.status !== 'started') {
    return false;
  }
  await app.clock.advanceAsync(1100);
  const isNoteSaved = await recorder.addNote(log.sessionId, 'Note');
  await recorder.stop(log.sessionId);
  return isNoteSaved && logs.getSession(log.sessionId).state === 'stopped';
}

async function runProofTest(app: TestRuntime) {
  const { proofTestRunner, logs } = app.runtime;
  const cell = await connectFakeCell(app, { id: 'tested', forceKn: 4.5 });
  const picked = await importPhoto(
    app.services,
    'camera',
    PROOF_PHOTO_DIRECTORY,
  );
  if (picked.status !== 'imported') {
    return false;
  }
  const setup = { ...PROOF_SETUP, deviceId: cell.id, item: 'Anchor 4' };
  const log = await proofTestRunner.startTest(setup, picked.photo);
  if (log.status !== 'started') {
    return false;
  }
  await app.clock.advanceAsync(1200);
  await proofTestRunner.finishTest(log.sessionId);
  return logs.getSession(log.sessionId).state === 'stopped';
}

async function savePlan({ runtime, services }: TestRuntime, planId?: string) {
  const picked = await importPhoto(services, 'library', DRAFT_PHOTO_DIRECTORY);
  if (picked.status !== 'imported') {
    return false;
  }
  const savedDraft = planId && runtime.plans.openPlan(planId);
  savedDraft?.replacePhoto(picked.photo);
  const draft = savedDraft ?? runtime.plans.createDraft(picked.photo);
  draft.renamePlan('Truss');
  return (await runtime.plans.savePlan(draft)) === 'saved';
}

const hasSavedPlan = ({ runtime }: TestRuntime) =>
  runtime.plans.store.getState().plans.some(plan => plan.name === 'Truss');

/** Everything that a user can do to stored data, on a phone that holds the fixtures. */
export const USER_TASKS: Record<string, UserTask> = {
  'change a setting': {
    run: ({ runtime }) => runtime.settings.updateSettings({ unit: 'lbf' }),
    changes: /^settings$/,
  },
  'buy an option': {
    async run({ runtime, services }) {
      services.billing.isUnreachable = false;
      services.billing.grantOption('pro');
      await runtime.purchases.purchase('multilog', 'year');
    },
    changes: /^entitlements$/,
  },
  'rename and disconnect a device': {
    run({ runtime: { devices } }) {
      devices.rename('cell-1', 'West');
      devices.clearTare('cell-1');
      devices.disconnect('cell-1');
    },
    changes: /^device\/cell-1$/,
  },
  'replace the WiFi cell': {
    run({ runtime: { devices, wifiLink } }) {
      devices.disconnect('wifi-192.0.2.50-8899');
      wifiLink.removeCell('wifi-192.0.2.50-8899');
      wifiLink.addCell('192.0.2.51', 8899);
    },
    changes: /\/wifi-/,
  },
  'edit cell details': {
    run: ({ runtime: { cells } }) =>
      cells.saveDetails('cell-1', {
        ...cells.getDetails('cell-1'),
        serialNumber: 'LS3-0043',
      }),
    changes: /^cellDetails\//,
  },
  'edit a simulator': {
    run: ({ runtime }) => runtime.simLink.applyPreset('sim-1', 'drop'),
    changes: /^simulation\//,
  },
  'edit the alarms': {
    run({ runtime: { alarms, faults } }) {
      alarms.updateRule('overload', { threshold: 8 });
      alarms.deleteRule('slack');
      faults.setEnabled(true);
    },
    changes: /^(alarmRule\/|faultAlerts$)/,
  },
  'acknowledge an alert': {
    run: ({ runtime }) => runtime.alerts.acknowledgeAll(),
    changes: /^alertHistory\/fault$/,
  },
  'replace the calculation': {
    run(app) {
      saveSum(app);
      app.runtime.calculations.deleteCalculation('total');
    },
    changes: /^(calculation\/total|alarmRule\/slack)$/,
  },
  'start the repeater': {
    run: ({ runtime }) => runtime.repeater.startSender(9001),
    changes: /^repeater$/,
  },
  'record a log': {
    run: recordLog,
    async isStored({ runtime: { logs, analysis } }) {
      const [{ id, name, sampleCount }] = logs.store.getState().sessions;
      const log = await analysis.openLog(id);
      const [statistics] = await log.readStatistics(log.range);
      return name === 'Lift' && statistics.sampleCount === sampleCount;
    },
  },
  'analyze a log': {
    async run({ runtime: { analysis, logs } }) {
      const log = await analysis.openLog('fixture');
      const statistics = await log.readStatistics(log.range);
      expect(statistics).toMatchObject([{ sampleCount: 7, maxKn: 4.25 }]);
      expect(await logs.readEvents('fixture')).toHaveLength(4);
    },
  },
  'export and share a range': {
    async run({ runtime: { csvExporter, exporter }, services }) {
      const file = await csvExporter.exportCsv('fixture', LOG_RANGE);
      await exporter.shareFile(file);
      expect(services.fileSystem.getContent(file.path)).toMatch(/4\.2500\n$/);
    },
  },
  'export a report': {
    run: ({ runtime: { reportExporter, proofTests } }) =>
      reportExporter.exportTests([proofTests.getTest('fixture')]),
  },
  'rename a log': {
    run: ({ runtime }) =>
      runtime.logs.updateDetails('fixture', { name: 'Beam' }),
    changes: /^log\/fixture$/,
  },
  'delete a log': {
    run: async ({ runtime }) =>
      (await runtime.logs.deleteSession('fixture')) === 'deleted',
    isStored: ({ runtime }) => !runtime.logs.getSession('fixture'),
    changes: /^(\/data\/)?log/,
  },
  'save a new plan': { run: app => savePlan(app), isStored: hasSavedPlan },
  'replace the photo of a plan': {
    run: app => savePlan(app, 'stage'),
    isStored: hasSavedPlan,
    changes: /^(plan\/stage$|\/data\/plans\/)/,
  },
  'delete a plan': {
    run: ({ runtime }) => runtime.plans.deletePlan('stage'),
    isStored: ({ runtime }) => runtime.plans.openPlan('stage') === null,
    changes: /^(plan\/stage$|\/data\/plans\/)/,
  },
  'run a proof test': {
    run: runProofTest,
    isStored({ runtime }) {
      const [{ item, reason }] = runtime.proofTests.store.getState().tests;
      return item === 'Anchor 4' && reason === 'held';
    },
    changes: /^proofSetup$/,
  },
  'delete a proof test': {
    run: ({ runtime }) => runtime.proofTests.deleteTest('fixture'),
    isStored: ({ runtime }) => !runtime.proofTests.getTest('fixture'),
    changes: /^(proofTest\/|\/data\/proof-photos\/)/,
  },
};
