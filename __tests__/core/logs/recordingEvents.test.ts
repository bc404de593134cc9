import { saveSum } from '../../support/calculations';
import { connectFakeCell, sendForce, sendForces } from '../../support/cells';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  createRecorderHarness,
  START_MS,
  startLog,
  stopLog,
} from '../../support/logs';

describe('events', () => {
  async function startManualLog() {
    const app = createTestRuntime();
    const cell = await connectFakeCell(app, { name: 'Leg', isManual: true });
    const id = await startLog(app, [cell.id]);
    const stopAndReadEvents = async () => {
      await stopLog(app, id);
      return app.runtime.logs.readEvents(id);
    };
    return { app, cell, id, stopAndReadEvents, ...app.runtime };
  }

  test('a gap has its start and end', async () => {
    const { app, cell, stopAndReadEvents } = await startManualLog();
    sendForces(app, cell, [1]);
    await app.clock.advanceAsync(2500);
    sendForce(cell, 1);
    expect(await stopAndReadEvents()).toEqual([
      {
        type: 'gap',
        deviceId: cell.id,
        t: START_MS + 26,
        endMs: START_MS + 2525,
      },
    ]);
  });

  test('an alarm and its acknowledgement are stored', async () => {
    const { app, cell, alarms, stopAndReadEvents } = await startManualLog();
    alarms.addRule(cell.id, { threshold: 3 });
    sendForces(app, cell, [1, 4, 4]);
    app.runtime.alerts.acknowledgeAll();
    expect(await stopAndReadEvents()).toMatchObject([
      {
        type: 'alarm',
        t: START_MS + 50,
        text: expect.stringContaining('4.00 kN'),
      },
      { type: 'acknowledgement', t: START_MS + 75, deviceId: cell.id },
    ]);
  });

  test("the cell's own overload is stored, without a rule", async () => {
    const { app, cell, stopAndReadEvents } = await startManualLog();
    cell.isOverloaded = true;
    sendForces(app, cell, [30, 30]);
    expect(await stopAndReadEvents()).toEqual([
      {
        type: 'alarm',
        t: START_MS + 25,
        deviceId: cell.id,
        text: 'Leg: cell overloaded. Load is beyond its range',
      },
    ]);
  });

  test('an oscillating force stores one alarm a second', async () => {
    const { app, cell, alarms, stopAndReadEvents } = await startManualLog();
    alarms.addRule(cell.id, { threshold: 3 });
    sendForces(app, cell, new Array(60).fill([1, 4]).flat());
    expect(await stopAndReadEvents()).toHaveLength(3);
  });

  test("a calculation's alarm is stored in the log of an input", async () => {
    const { app, alarms, logs, ids } = await createRecorderHarness('pro');
    const calculationId = saveSum(app, { isPinned: false });
    const id = await startLog(app, [ids[0]]);
    alarms.addRule(calculationId, { threshold: 2.5 });
    await app.clock.advanceAsync(1000);
    expect(await logs.readEvents(id)).toMatchObject([
      { type: 'alarm', deviceId: null, text: expect.stringContaining('Total') },
    ]);
  });

  test('a note is on disk at once, with its text intact', async () => {
    const { id, recorder, logs } = await startManualLog();
    const text = 'Schäkel "B" 🔩';
    expect(await recorder.addNote(id, text)).toBe(true);
    expect(await logs.readEvents(id)).toEqual([
      { type: 'note', t: START_MS, text },
    ]);
  });

  test('a note after the stop is refused', async () => {
    const { app, id, recorder } = await startManualLog();
    await stopLog(app, id);
    expect(await recorder.addNote(id, 'Late')).toBe(false);
  });
});
