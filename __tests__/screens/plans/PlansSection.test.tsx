import { screen } from '@testing-library/react-native';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import { createDraft, listPhotoPaths, openPlans } from '../../support/plans';
import { press, renderApp, typeText } from '../../support/renderApp';

async function renderPlans(content?: 'draft' | 'savedPlan') {
  const testRuntime = createTestRuntime();
  if (content) {
    const draft = await createDraft(testRuntime);
    draft.renamePlan('Main truss');
    if (content === 'savedPlan') {
      await grantOptions(testRuntime, 'pro');
      await testRuntime.runtime.plans.savePlan(draft);
    }
  }
  const app = await renderApp(testRuntime);
  await openPlans();
  return app;
}

async function takePhoto() {
  await press('New plan');
  await press('Take photo');
}

test('canceling the picker returns to the list', async () => {
  const { services } = await renderPlans();
  services.photoPicker.outcome = 'canceled';

  await takePhoto();

  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});

test('denied access links to Settings', async () => {
  const { services } = await renderPlans();
  services.photoPicker.outcome = 'denied';

  await takePhoto();
  await press('Open Settings');

  expect(services.systemSettings.openedPages).toEqual(['app']);
});

test('a phone without a camera is offered the library', async () => {
  const { services } = await renderPlans();
  services.photoPicker.outcome = 'cameraUnavailable';

  await takePhoto();
  await press('Choose from library');

  expect(services.photoPicker.requestedSources).toEqual(['camera', 'library']);
});

test('an unreadable photo is reported', async () => {
  const { services } = await renderPlans();
  services.photoPicker.outcome = 'unreadable';

  await takePhoto();

  expect(screen.getByText('This photo could not be read')).toBeOnTheScreen();
});

test('a new plan asks before it replaces the draft', async () => {
  await renderPlans('draft');

  await press('New plan');

  expect(screen.getByText(/^Main truss has not been saved/)).toBeOnTheScreen();
});

test('the draft stays when its replacement gets no photo', async () => {
  const { services } = await renderPlans('draft');
  services.photoPicker.outcome = 'canceled';

  await press('New plan');
  await press('Replace');
  await press('Take photo');

  expect(screen.getByText('Main truss')).toBeOnTheScreen();
});

test('a plan is renamed from the list', async () => {
  await renderPlans('savedPlan');

  await press('Actions for Main truss');
  await press('Rename plan');
  await typeText('Name', ' Bay 2 ');
  await press('Rename');

  expect(screen.getByRole('button', { name: 'Bay 2' })).toBeOnTheScreen();
});

test.each(['draft', 'savedPlan'] as const)(
  'a confirmed deletion removes the %s and its photo',
  async content => {
    const app = await renderPlans(content);

    await press('Actions for Main truss');
    await press('Delete');
    await press('Delete');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    expect(listPhotoPaths(app)).toEqual([]);
  },
);

test('the list shows 20 plans at a time', async () => {
  const testRuntime = createTestRuntime();
  await grantOptions(testRuntime, 'pro');
  for (let index = 0; index < 21; index++) {
    await testRuntime.runtime.plans.savePlan(await createDraft(testRuntime));
  }
  await renderApp(testRuntime);
  await openPlans();
  expect(screen.getAllByText(/^Plan \d+$/)).toHaveLength(20);

  await press('Show older plans');

  expect(screen.getAllByText(/^Plan \d+$/)).toHaveLength(21);
});
