import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { connectFakeCell, sendForce } from '../../support/cells';
import {
  createTestRuntime,
  grantOptions,
} from '../../support/createTestRuntime';
import { createSetup } from '../../support/proofTests';

async function createBridge(options = ['pro']) {
  const phone = createTestRuntime();
  await grantOptions(phone, ...options);
  const cell = await connectFakeCell(phone, { forceKn: 2 });
  const { watchEnd } = phone.services.watchChannel;
  const messages = [];
  watchEnd.onMessage(text => messages.push(JSON.parse(text)));
  const sendText = async text => {
    watchEnd.sendMessage(text);
    await flushMicrotasks();
  };
  const sendCommand = async (
    action,
    commandId = `command-${messages.length}`,
  ) => {
    await sendText(JSON.stringify({ type: 'command', commandId, action }));
    return messages[messages.length - 1].refusalReason;
  };
  return {
    ...phone,
    cell,
    messages,
    sendText,
    sendCommand,
    startListening: () => sendText('{"type":"listen"}'),
  };
}

test('nothing is sent before a watch listens', async () => {
  const { clock, messages } = await createBridge();
  await clock.advanceAsync(10_000);
  expect(messages).toEqual([]);
});

test('snapshots come twice a second and stop 5 s after the last listen', async () => {
  const { clock, messages, startListening } = await createBridge();
  await startListening();
  await clock.advanceAsync(20_000);
  expect(messages).toHaveLength(10);
});

test('a locked snapshot holds no values', async () => {
  const { messages, startListening } = await createBridge([]);
  await startListening();
  expect(messages).toMatchObject([{ isLocked: true, devices: [], alerts: [] }]);
});

test('a command without a paid option is refused', async () => {
  const { sendCommand, cell } = await createBridge([]);
  expect(
    await sendCommand({
      name: 'setRecording',
      deviceId: cell.id,
      isRecording: true,
    }),
  ).toMatch(/paid option/);
});

test("an ended alarm shows its peak and says that it is over, like the phone's banner", async () => {
  const { runtime, clock, cell, messages, startListening } =
    await createBridge();
  runtime.alarms.addRule(cell.id, { threshold: 5 });
  await startListening();
  [6, 25, 2].forEach(forceKn => sendForce(cell, forceKn));
  await clock.advanceAsync(500);
  expect(messages[1].alerts).toMatchObject([
    {
      title: expect.stringMatching(/peak\s25\.00\skN/),
      body: expect.stringContaining('Was over 5.00 kN'),
    },
  ]);
});

test('an alarm of one frame reaches the next snapshot', async () => {
  const { runtime, clock, cell, messages, startListening } =
    await createBridge();
  runtime.alarms.addRule(cell.id, { threshold: 5 });
  await startListening();
  sendForce(cell, 6);
  sendForce(cell, 2);
  await clock.advanceAsync(500);
  expect(messages[1].alerts).toMatchObject([
    { title: expect.stringMatching(/6\.00\skN/) },
  ]);
});

test('a repeated command does not undo a later one', async () => {
  const { runtime, cell, sendCommand } = await createBridge();
  const { id: ruleId } = runtime.alarms.addRule(cell.id, { threshold: 5 });
  const disableRule = { name: 'setRuleEnabled', ruleId, enabled: false };
  await sendCommand(disableRule, 'first');
  await sendCommand({ ...disableRule, enabled: true }, 'second');
  expect(await sendCommand(disableRule, 'first')).toBeNull();
  expect(runtime.alarms.getRule(ruleId).enabled).toBe(true);
});

test("a threshold is read in the command's unit", async () => {
  const { runtime, cell, sendCommand } = await createBridge();
  await sendCommand({
    name: 'addRule',
    deviceId: cell.id,
    threshold: 1019.7,
    unit: 'kgf',
  });
  expect(runtime.alarms.listRules()[0].threshold).toBeCloseTo(10, 10);
});

test("a threshold that the phone's form refuses is refused", async () => {
  const { runtime, cell, sendCommand } = await createBridge();
  const { id: ruleId } = runtime.alarms.addRule(cell.id, { threshold: 5 });
  expect(
    await sendCommand({
      name: 'setThreshold',
      ruleId,
      threshold: 1e9,
      unit: 'kN',
    }),
  ).toEqual(expect.any(String));
  expect(runtime.alarms.getRule(ruleId).threshold).toBe(5);
});

test('a second rule cannot be added from the watch', async () => {
  const { runtime, cell, sendCommand } = await createBridge();
  runtime.alarms.addRule(cell.id, { threshold: 5 });
  expect(
    await sendCommand({
      name: 'addRule',
      deviceId: cell.id,
      threshold: 6,
      unit: 'kN',
    }),
  ).toMatch(/already has/);
});

test('the log of a running proof test cannot be stopped', async () => {
  const { runtime, cell, sendCommand } = await createBridge();
  await runtime.proofTestRunner.startTest(createSetup(cell.id));
  expect(
    await sendCommand({
      name: 'setRecording',
      deviceId: cell.id,
      isRecording: false,
    }),
  ).toMatch(/proof test/);
  expect(runtime.recorder.store.getState().sessionIds).toHaveLength(1);
});

test('a command for a deleted rule is refused', async () => {
  const { sendCommand } = await createBridge();
  expect(
    await sendCommand({
      name: 'setRuleEnabled',
      ruleId: 'deleted',
      enabled: true,
    }),
  ).toMatch(/deleted/);
});

test('a command with a malformed action is refused', async () => {
  const { sendCommand } = await createBridge();
  expect(
    await sendCommand({ name: 'setThreshold', threshold: 'high' }),
  ).toMatch(/Update Tautline/);
});

test.each([
  ['truncated JSON', '{"type":"comm'],
  ['null', 'null'],
  ['an unknown type', '{"type":"reboot"}'],
  [
    'an oversized message',
    JSON.stringify({ type: 'listen', padding: 'x'.repeat(5000) }),
  ],
])('%s is ignored', async (_description, text) => {
  const { sendText, messages } = await createBridge();
  await sendText(text);
  expect(messages).toEqual([]);
});
