import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { MarkerReading } from '../../../src/screens/plans/MarkerReading';
import { PlanEditorScreen } from '../../../src/screens/plans/PlanEditorScreen';
import { MAX_POINT_COUNT } from '../../../src/types/plan';
import {
  connectFakeCell,
  sendForce,
  startSteadySimulators,
} from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createDraft, openPlan } from '../../support/plans';
import { renderApp, runInAct } from '../../support/renderApp';

/** Opens a plan whose points are all linked to slot 1. */
async function renderPlan(testRuntime = createTestRuntime(), pointCount = 1) {
  const draft = await createDraft(testRuntime);
  for (let index = 0; index < pointCount; index++) {
    draft.addPoint({ x: index / pointCount, y: 0.5 });
    draft.updatePoint(draft.getPlan().points[index].id, { deviceSlot: 1 });
  }
  const app = await renderApp(testRuntime);
  await openPlan('Plan 1');
  await app.advance(100);
  return app;
}

async function renderPlanWithCell(pointCount = 1) {
  const testRuntime = createTestRuntime();
  const cell = await connectFakeCell(testRuntime, {
    name: 'North leg',
    forceKn: 4.2,
    isManual: true,
  });
  return { ...(await renderPlan(testRuntime, pointCount)), cell };
}

const getLabel = () => screen.getByTestId('marker-label');

test('a marker shows the value and name of the device in its slot', async () => {
  await renderPlanWithCell();

  expect(getLabel()).toHaveTextContent(/Point 1.*4\.20kN.*North leg/);
});

test('a marker names the cell that was swapped into its slot', async () => {
  const app = await renderPlanWithCell();

  await runInAct(async () => {
    app.runtime.devices.disconnect(app.cell.id);
    await connectFakeCell(app, { name: 'Spare cell', forceKn: 1 });
  });
  await app.advance(100);

  expect(getLabel()).toHaveTextContent(/1\.00kN.*Spare cell/);
});

test('a marker on an empty slot says so', async () => {
  await renderPlan();

  expect(getLabel()).toHaveTextContent(/Empty slot/);
});

test('a simulated value is marked SIM', async () => {
  const testRuntime = createTestRuntime();
  startSteadySimulators(testRuntime, 2);
  await renderPlan(testRuntime);

  expect(getLabel()).toHaveTextContent(/2\.00kN.*SIM/);
});

test('a value older than 1 s is marked as delayed', async () => {
  const { advance } = await renderPlanWithCell();

  await advance(1200);

  expect(getLabel()).toHaveTextContent(/Delayed/);
});

test('a lost device shows a dash in place of its last value', async () => {
  const { advance } = await renderPlanWithCell();

  await advance(3200);

  expect(getLabel()).toHaveTextContent(/—.*Lost/);
});

test('a marker in alarm names the limit', async () => {
  const { runtime, cell, advance } = await renderPlanWithCell();

  await runInAct(() => {
    runtime.alarms.addRule(cell.id, { threshold: 5 });
    sendForce(cell, 6);
  });
  await advance(100);

  expect(getLabel()).toHaveTextContent(/6\.00kN.*Over 5\.00/);
});

test('a live update renders only the readings of 50 markers', async () => {
  const { cell, advance } = await renderPlanWithCell(MAX_POINT_COUNT);
  const listElements = (root: ReactTestInstance) => root.findAll(() => true);
  const editor = screen.UNSAFE_getByType(PlanEditorScreen);
  // A component that renders gives its children new props objects.
  const previousProps = new Map(
    listElements(editor).map(element => [element, element.props]),
  );

  sendForce(cell, 7);
  await advance(100);

  const readingElements = new Set(
    editor.findAllByType(MarkerReading).flatMap(listElements),
  );
  const renderedElsewhereCount = listElements(editor).filter(
    element =>
      element.props !== previousProps.get(element) &&
      !readingElements.has(element),
  ).length;
  expect(screen.getAllByText('7.00')).toHaveLength(MAX_POINT_COUNT);
  expect(renderedElsewhereCount).toBe(0);
});
