import {
  connectFakeCell,
  startSteadySimulators,
  sendForces,
} from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';

test('a fake cell streams through the driver', async () => {
  const context = createTestRuntime();
  const cell = await connectFakeCell(context, { forceKn: 2.5 });
  context.clock.advance(5000);
  sendForces(context, cell, [3.005, -1.2], { rateHz: 640 });
  const [id] = startSteadySimulators(context, 4);
  expect(context.runtime.devices.getLiveValue(cell.id)).toMatchObject({
    lastValue: -1.2,
    peak: 3.005,
  });
  expect(context.runtime.devices.getLiveValue(id)).toMatchObject({
    lastValue: 4,
  });
});
