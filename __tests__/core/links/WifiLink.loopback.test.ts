import { setTimeout as delay } from 'node:timers/promises';
import { FakeLineScale } from '../../../dev/fakes/FakeLineScale';
import {
  LOOPBACK_ADDRESS,
  NodeTcpNetwork,
} from '../../../dev/node/NodeTcpNetwork';
import { collectSamples } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';

// The sockets are real. The clock is virtual, so a slow machine changes no result.

const FRAMES_PER_TICK = 32;
let context;
let cells;

async function waitUntil(isDone) {
  for (let pollCount = 0; !isDone(); pollCount++) {
    if (pollCount > 10_000) {
      throw new Error(`timeout: ${isDone}`);
    }
    await delay(1);
  }
}

async function connectLoopbackCell() {
  const cell = new FakeLineScale(context.clock);
  const bridge = new NodeTcpNetwork();
  const { server } = await bridge.listen(0, socket =>
    cell.acceptSocket(socket),
  );
  const identity = context.runtime.wifiLink.addCell(
    LOOPBACK_ADDRESS,
    bridge.boundPort,
  );
  context.runtime.devices.connect(identity);
  await waitUntil(() => cell.isStreaming);
  cell.sendForces([0]);
  await waitUntil(() => cell.rateHz === 640);
  return Object.assign(cell, { id: identity.id, server });
}

async function streamSamples(tickCount) {
  const samples = collectSamples(context);
  for (let tick = 1; tick <= tickCount; tick++) {
    context.clock.advance(50);
    await waitUntil(
      () => samples.length >= tick * FRAMES_PER_TICK * cells.length,
    );
  }
  return samples;
}

beforeEach(async () => {
  context = createTestRuntime({ tcp: new NodeTcpNetwork() });
  cells = await Promise.all([1, 2, 3, 4].map(connectLoopbackCell));
});

afterEach(() => {
  cells.forEach(({ id, server }) => {
    context.runtime.devices.disconnect(id);
    server.close();
  });
});

test('four cells at 640 Hz lose no frame in 10 s', async () => {
  // Each frame carries its own index, in hundredths of a kN.
  cells.forEach(cell => (cell.getVariationKn = t => (t * 0.64) / 100));
  const samples = await streamSamples(200);
  const expectedIndices = Array.from({ length: 6400 }, (_, index) => index + 1);
  for (const { id } of cells) {
    const indices = samples
      .filter(({ deviceId }) => deviceId === id)
      .map(({ grossKn }) => Math.round(grossKn * 100));
    expect(indices).toEqual(expectedIndices);
  }
});

test('a 50 ms pulse reads within 1 % of its true peak', async () => {
  const peakKn = 20;
  cells.forEach((cell, index) => {
    const startMs = 310 + index * 0.4;
    cell.getVariationKn = t =>
      t > startMs && t < startMs + 50
        ? peakKn * Math.sin((Math.PI * (t - startMs)) / 50)
        : 0;
  });
  await streamSamples(20);
  for (const { id } of cells) {
    const { peak } = context.runtime.devices.getLiveValue(id);
    expect(Math.abs(peak / peakKn - 1)).toBeLessThan(0.01);
  }
});
