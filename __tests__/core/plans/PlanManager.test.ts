import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import {
  createTestRuntime,
  grantOptions,
  restartRuntime,
} from '../../support/createTestRuntime';
import {
  createDraft,
  importDraftPhoto,
  listPhotoPaths,
} from '../../support/plans';

async function setUpDraft() {
  const testRuntime = createTestRuntime();
  await grantOptions(testRuntime, 'pro');
  const draft = await createDraft(testRuntime);
  draft.addPoint({ x: 0.25, y: 0.5 });
  return { ...testRuntime, plans: testRuntime.runtime.plans, draft };
}

async function setUpSavedPlan() {
  const context = await setUpDraft();
  await context.plans.savePlan(context.draft);
  return { ...context, plan: context.draft.getPlan() };
}

function throwNoSpace(): never {
  throw new Error('ENOSPC');
}

test('saving turns the draft into a plan with one photo file', async () => {
  const context = await setUpSavedPlan();

  expect(context.plans.store.getState()).toEqual({
    plans: [context.plan],
    newDraft: null,
  });
  expect(listPhotoPaths(context)).toEqual([context.plan.photoUri]);
});

test('saving needs Pro', async () => {
  const testRuntime = createTestRuntime();
  const { plans } = testRuntime.runtime;
  const draft = await createDraft(testRuntime);

  expect(await plans.savePlan(draft)).toBe('locked');
  expect(plans.store.getState()).toEqual({ plans: [], newDraft: draft });
});

test('two saves at once keep the photo', async () => {
  const context = await setUpDraft();
  const { plans, draft } = context;

  await Promise.all([plans.savePlan(draft), plans.savePlan(draft)]);

  expect(listPhotoPaths(context)).toEqual([draft.getPlan().photoUri]);
});

test('an edit during a save goes into the next save', async () => {
  const { plans, draft } = await setUpDraft();
  const save = plans.savePlan(draft);
  draft.renamePlan('Bay 2');
  await save;

  expect(draft.store.getState().isModified).toBe(true);
  expect(await plans.savePlan(draft)).toBe('saved');
  expect(plans.store.getState().plans).toMatchObject([{ name: 'Bay 2' }]);
});

test.each(['record', 'photo'])(
  'a save whose %s cannot be written keeps the draft and its photo',
  async failingPart => {
    const context = await setUpDraft();
    const { plans, draft, services } = context;
    if (failingPart === 'record') {
      jest
        .spyOn(services.storage, 'setString')
        .mockImplementation(throwNoSpace);
    } else {
      jest
        .spyOn(services.fileSystem, 'copyFile')
        .mockImplementation(throwNoSpace);
    }

    expect(await plans.savePlan(draft)).toBe('failed');
    expect(plans.store.getState()).toEqual({ plans: [], newDraft: draft });
    expect(listPhotoPaths(context)).toEqual([draft.getPlan().photoUri]);
  },
);

test('a restart ends the draft and deletes its photo', async () => {
  const restarted = await restartRuntime(await setUpDraft());

  expect(restarted.runtime.plans.store.getState().newDraft).toBeNull();
  expect(listPhotoPaths(restarted)).toEqual([]);
});

test('a new draft deletes the photo of the draft that it replaces', async () => {
  const context = await setUpDraft();

  const secondDraft = await createDraft(context);
  await flushMicrotasks();

  expect(listPhotoPaths(context)).toEqual([secondDraft.getPlan().photoUri]);
});

test('the photo of a damaged record survives every later launch', async () => {
  const context = await setUpSavedPlan();
  context.services.storage.setString(`plan/${context.plan.id}`, '{"version":');

  const restarted = await restartRuntime(await restartRuntime(context));

  expect(restarted.runtime.plans.store.getState().plans).toEqual([]);
  expect(listPhotoPaths(restarted)).toEqual([context.plan.photoUri]);
});

test('deleting a plan deletes its record and its photo', async () => {
  const context = await setUpSavedPlan();

  await context.plans.deletePlan(context.plan.id);

  const restarted = await restartRuntime(context);
  expect(restarted.runtime.plans.store.getState().plans).toEqual([]);
  expect(listPhotoPaths(restarted)).toEqual([]);
});

test('a plan whose record cannot be removed keeps its photo', async () => {
  const context = await setUpSavedPlan();
  jest
    .spyOn(context.services.storage, 'removeKey')
    .mockImplementation(throwNoSpace);

  await context.plans.deletePlan(context.plan.id);

  expect(listPhotoPaths(context)).toEqual([context.plan.photoUri]);
});

test('saving a replaced photo deletes the previous one', async () => {
  const context = await setUpSavedPlan();
  const { plans, draft, plan } = context;
  draft.replacePhoto(await importDraftPhoto(context));

  await plans.savePlan(draft);

  expect(draft.getPlan().photoUri).not.toBe(plan.photoUri);
  expect(listPhotoPaths(context)).toEqual([draft.getPlan().photoUri]);
});

test('a replaced photo that is never saved leaves the saved photo alone', async () => {
  const context = await setUpSavedPlan();
  context.draft.replacePhoto(await importDraftPhoto(context));

  const restarted = await restartRuntime(context);

  expect(listPhotoPaths(restarted)).toEqual([context.plan.photoUri]);
});
