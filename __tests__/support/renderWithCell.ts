import { connectFakeCell } from './cells';
import { createTestRuntime } from './createTestRuntime';
import { openTab, renderApp } from './renderApp';

/** The Live tab, with a Bluetooth cell named "North leg" that streams 4 kN in slot 1. */
export async function renderLiveWithCell() {
  const testRuntime = createTestRuntime();
  const cell = await connectFakeCell(testRuntime, {
    name: 'North leg',
    forceKn: 4,
  });
  const app = await renderApp(testRuntime);
  await openTab('Live');
  await app.advance(100);
  const setForce = (forceKn: number) => {
    cell.forceKn = forceKn;
    return app.advance(200);
  };
  return { ...app, cell, setForce };
}

export async function renderDashboardWithCell() {
  const app = await renderLiveWithCell();
  await app.navigate('Dashboard', { deviceId: app.cell.id });
  return app;
}
