import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import {
  createTestRuntime,
  grantOptions,
  restartRuntime,
} from '../../support/createTestRuntime';
import { connectRecorder, startSender } from '../../support/repeater';

const getMode = ({ runtime }) => runtime.repeater.store.getState().mode;
const getSenderState = ({ runtime }) =>
  runtime.repeater.sender.store.getState();

describe('starting and stopping', () => {
  test('needs the WiFi option', async () => {
    const phone = createTestRuntime();
    expect(await phone.runtime.repeater.startSender(8765)).toBe('locked');
    expect((await connectRecorder(phone)).closeCodes).toEqual([1006]);
  });

  test('continues when the WiFi option ends', async () => {
    const phone = await startSender();
    phone.services.billing.revokeOption('wifi');
    const { messages } = await connectRecorder(phone);
    phone.clock.advance(1000);
    expect(messages[0].type).toBe('hello');
  });

  test('stays off after a restart, and remembers its port', async () => {
    const phone = await startSender();
    await phone.runtime.repeater.startSender(9000);
    const { runtime } = await restartRuntime(phone);
    expect(runtime.repeater.store.getState()).toMatchObject({
      mode: 'off',
      preferences: { senderPort: 9000 },
    });
  });

  test('reports a port in use and stays off', async () => {
    const phone = createTestRuntime();
    await grantOptions(phone, 'wifi');
    await phone.services.tcp.listen(8765, () => {});
    expect(await phone.runtime.repeater.startSender(8765)).toBe('portInUse');
    expect(getMode(phone)).toBe('off');
  });

  test('closes a listener that opens after a stop', async () => {
    const phone = createTestRuntime();
    await grantOptions(phone, 'wifi');
    const started = phone.runtime.repeater.startSender(8765);
    phone.runtime.repeater.stop();
    expect(await started).toBe('canceled');
    expect(await phone.runtime.repeater.startSender(8765)).toBe('listening');
  });

  test('closes its clients when it stops', async () => {
    const phone = await startSender();
    const { closeCodes } = await connectRecorder(phone);
    phone.runtime.repeater.stop();
    expect(closeCodes).toEqual([1001]);
  });

  test('recreates its listener when iOS returns to the foreground', async () => {
    const phone = await startSender(createTestRuntime({ platform: 'ios' }));
    phone.services.appLifecycle.setForeground(false);
    phone.services.tcp.discardListeners();
    phone.services.appLifecycle.setForeground(true);
    await connectRecorder(phone);
    expect(getSenderState(phone).clients).toHaveLength(1);
  });

  test('retries a listener that it cannot recreate at once', async () => {
    const phone = await startSender(createTestRuntime({ platform: 'ios' }));
    phone.services.tcp.shouldFailListen = true;
    phone.services.appLifecycle.setForeground(true);
    await flushMicrotasks();
    expect(getSenderState(phone).status).toBe('reopening');
    phone.services.tcp.shouldFailListen = false;
    await phone.clock.advanceAsync(1000);
    expect(getSenderState(phone).status).toBe('listening');
  });
});
