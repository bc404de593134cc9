import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import {
  createDraft,
  layOutFrame,
  openPlan,
  startPlan,
  tapPhoto,
} from '../../support/plans';
import { press, renderApp, runInAct, typeText } from '../../support/renderApp';

const CENTER = { x: 0.5, y: 0.5 };

async function renderDraft() {
  const app = await renderApp();
  await startPlan();
  await tapPhoto(CENTER);
  return { ...app, draft: app.runtime.plans.store.getState().newDraft! };
}

async function renderSavedPlan() {
  const testRuntime = createTestRuntime();
  await grantOptions(testRuntime, 'pro');
  const draft = await createDraft(testRuntime);
  draft.addPoint(CENTER);
  await testRuntime.runtime.plans.savePlan(draft);
  const app = await renderApp(testRuntime);
  await openPlan('Plan 1');
  return app;
}

async function runMarkerAction(actionName: string) {
  await runInAct(() =>
    fireEvent(screen.getByTestId('marker-label'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

test('a point is renamed', async () => {
  await renderDraft();

  await press('Rename Point 1');
  await typeText('Name', 'Stage left');
  await press('Done');

  expect(screen.getByTestId('marker-label')).toHaveTextContent(/Stage left/);
});

test('Undo restores a deleted point', async () => {
  const { draft } = await renderDraft();
  const { points } = draft.getPlan();
  await press('Delete Point 1');
  expect(screen.queryByTestId('marker-label')).toBeNull();

  await press('Undo');

  expect(draft.getPlan().points).toEqual(points);
});

test('a point is added without a gesture', async () => {
  await renderSavedPlan();

  await press('Add point');

  expect(screen.getAllByTestId('marker-label')).toHaveLength(2);
});

test('a screen reader moves a point', async () => {
  const { draft } = await renderDraft();

  await runMarkerAction('moveRight');
  await runMarkerAction('moveUp');

  expect(draft.getPlan().points).toMatchObject([{ x: 0.55, y: 0.45 }]);
});

test('a screen reader deletes a point', async () => {
  const { draft } = await renderDraft();

  await runMarkerAction('delete');

  expect(draft.getPlan().points).toEqual([]);
});

test('a draft is left without a question and reopens intact', async () => {
  await renderDraft();

  await press('Back');
  await press('Plan 1');
  await layOutFrame();

  expect(screen.getByTestId('marker-label')).toHaveTextContent(/Point 1/);
});

test('buying Pro from the editor returns to the draft, which then saves', async () => {
  const { runtime, draft, advance } = await renderDraft();
  const { points } = draft.getPlan();

  await press('Save plan');
  await press(/^Buy Pro/);
  await advance(100);
  await press('Save plan');

  expect(runtime.plans.store.getState().plans).toMatchObject([{ points }]);
});

test('leaving a changed plan asks first, and discarding keeps the saved points', async () => {
  const { runtime } = await renderSavedPlan();
  await tapPhoto({ x: 0.1, y: 0.9 });

  await press('Back');
  await press('Discard');

  expect(runtime.plans.store.getState().plans[0].points).toHaveLength(1);
});

test('leaving after a save does not ask', async () => {
  await renderSavedPlan();
  await tapPhoto({ x: 0.1, y: 0.9 });
  await press('Save plan');

  await press('Back');

  expect(screen.getByText(/^2 points/)).toBeOnTheScreen();
});

test('a saved plan opens after Pro ends', async () => {
  const { services } = await renderSavedPlan();
  await press('Back');
  await runInAct(() => services.billing.revokeOption('pro'));

  await openPlan('Plan 1');

  expect(screen.getByTestId('marker-label')).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const { services } = await renderSavedPlan();
  await tapPhoto({ x: 0.1, y: 0.9 });
  jest.spyOn(services.storage, 'setString').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await press('Save plan');

  expect(screen.getByText('The plan was not saved')).toBeOnTheScreen();
});

test('a missing photo is replaced without losing the points', async () => {
  await renderSavedPlan();
  await runInAct(() => fireEvent(screen.getByTestId('plan-image'), 'error'));

  await press('Replace photo');
  await press('Take photo');

  expect(screen.queryByText(/^The photo is missing/)).toBeNull();
  expect(screen.getByTestId('marker-label')).toBeOnTheScreen();
});
