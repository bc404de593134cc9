import * as DeviceTileModule from '../../../src/components/tile/DeviceTile';
import * as ScreenModule from '../../../src/components/Screen';
import * as PillButtonModule from '../../../src/components/PillButton';
import * as AppTextModule from '../../../src/components/AppText';
import * as TabBarModule from '../../../src/navigation/TabBar';
import * as LiveReadoutModule from '../../../src/screens/dashboard/LiveReadout';
import { connectFakeCell } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  openTab,
  renderApp,
  runInAct,
  type RenderedApp,
} from '../../support/renderApp';

const renderSpies = {
  tile: jest.spyOn(DeviceTileModule, 'DeviceTile'),
  readout: jest.spyOn(LiveReadoutModule, 'LiveReadout'),
  screen: jest.spyOn(ScreenModule, 'Screen'),
  button: jest.spyOn(PillButtonModule, 'PillButton'),
  tabBar: jest.spyOn(TabBarModule, 'TabBar'),
};
const textSpy = jest.spyOn(AppTextModule, 'AppText');

async function renderFourStreamingCells() {
  const testRuntime = createTestRuntime();
  for (const forceKn of [1, 2, 3, 4]) {
    const cell = await connectFakeCell(testRuntime, { forceKn });
    cell.getVariationKn = t => Math.sin(t / 300);
  }
  const app = await renderApp(testRuntime);
  await openTab('Live');
  await app.advance(500);
  return app;
}

/** Renders after every 25 ms, the interval between frames, so that React batches nothing away. */
async function countRendersInOneSecond({ advance }: RenderedApp) {
  jest.clearAllMocks();
  for (let frameIndex = 0; frameIndex < 40; frameIndex++) {
    await advance(25);
  }
  return Object.fromEntries(
    Object.entries(renderSpies).map(([name, spy]) => [
      name,
      spy.mock.calls.length,
    ]),
  );
}

test('on the Multiplex only the four tiles render, each 10 times a second', async () => {
  const app = await renderFourStreamingCells();

  expect(await countRendersInOneSecond(app)).toEqual({
    tile: 40,
    readout: 0,
    screen: 0,
    button: 0,
    tabBar: 0,
  });
});

test('on the dashboard only the readout renders, 10 times a second', async () => {
  const app = await renderFourStreamingCells();

  await app.navigate('Dashboard', { deviceId: 'cell-1' });

  expect(await countRendersInOneSecond(app)).toEqual({
    tile: 0,
    readout: 10,
    screen: 0,
    button: 0,
    tabBar: 0,
  });
});

test('no text renders while the app is in the background', async () => {
  const app = await renderFourStreamingCells();

  await runInAct(() => app.services.appLifecycle.setForeground(false));
  await countRendersInOneSecond(app);

  expect(textSpy).not.toHaveBeenCalled();
});
