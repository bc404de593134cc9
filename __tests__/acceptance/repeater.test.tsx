import { screen, within } from '@testing-library/react-native';
import { saveSum } from '../support/calculations';
import { startSteadySimulators } from '../support/cells';
import { createTestRuntime, grantOptions } from '../support/createTestRuntime';
import { press, renderApp, runInAct, typeText } from '../support/renderApp';
import {
  connectRecorder,
  createNearbyPhone,
  startSender,
} from '../support/repeater';

const HOST_LABEL = 'Sender’s IP address';

async function openRepeater(phone = createTestRuntime()) {
  const app = await renderApp(phone);
  await app.navigate('Repeater');
  return app;
}

async function openSenderForm() {
  const phone = createTestRuntime();
  await grantOptions(phone, 'wifi');
  const app = await openRepeater(phone);
  await press('Sender', 'radio');
  return app;
}

async function connectReceiver(sender, address = sender.services.tcp.address) {
  const app = await openRepeater(createNearbyPhone(sender));
  await typeText(HOST_LABEL, address);
  await press('Connect');
  await app.advance(1000);
  return app;
}

const getTileForce = slot => screen.getByTestId(`tile-force-${slot}`);

test("check 10: B shows A's devices within 1 s, and A as unreachable without its network", async () => {
  const phoneA = await openSenderForm();
  await runInAct(() => startSteadySimulators(phoneA, 1, 2, 3, 4));
  await press('Start sender');
  const address = screen.getByTestId('sender-address').props.children;
  screen.unmount();

  const phoneB = await connectReceiver(phoneA, address);
  for (const slot of [1, 2, 3, 4]) {
    expect(getTileForce(slot)).toHaveTextContent(`${slot}.00`);
  }

  phoneA.services.tcp.setOnline(false);
  await phoneB.advance(5000);
  expect(screen.getAllByText('Sender unreachable')[0]).toBeOnTheScreen();
  expect(getTileForce(1)).toHaveTextContent('—');
});

describe('sender', () => {
  test('says what it does while locked, and opens Upgrade', async () => {
    const app = await openRepeater();
    await press('Sender', 'radio');
    expect(screen.getByText(/Up to four phones/)).toBeOnTheScreen();
    await press(/WiFi/);
    expect(app.navigationRef.getCurrentRoute().name).toBe('Upgrade');
  });

  test('shows a port in use beside the field', async () => {
    const app = await openSenderForm();
    await app.services.tcp.listen(8765, () => {});
    await press('Start sender');
    expect(screen.getByText(/using port 8765/)).toBeOnTheScreen();
  });

  test('explains a missing network', async () => {
    const app = await openRepeater(await startSender());
    await runInAct(() => app.services.networkInfo.setIpAddress(null));
    expect(screen.getByText('No WiFi address')).toBeOnTheScreen();
  });

  test('lists a client and removes it after a confirmation', async () => {
    const sender = await startSender();
    const { closeCodes } = await connectRecorder(sender);
    await openRepeater(sender);
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
    await press(/^Remove 192/);
    await press('Remove');
    expect(closeCodes).toEqual([4002]);
    expect(screen.getByText('Waiting for a receiver')).toBeOnTheScreen();
  });

  test('asks before it stops while a receiver is watching', async () => {
    const sender = await startSender();
    const { closeCodes } = await connectRecorder(sender);
    await openRepeater(sender);
    await press('Stop sender');
    expect(closeCodes).toEqual([]);
    await press('Stop');
    expect(closeCodes).toEqual([1001]);
    expect(screen.queryByText('Stop the sender?')).toBeNull();
  });
});

describe('receiver', () => {
  let sender;

  beforeEach(async () => {
    sender = await startSender();
    startSteadySimulators(sender, 2, 4);
  });

  test('accepts a pasted URL, and offers it again after a disconnect', async () => {
    await sender.runtime.repeater.startSender(9000);
    await connectReceiver(sender, ' ws://192.0.2.10:9000/ ');
    expect(getTileForce(1)).toHaveTextContent('2.00');
    await press('Disconnect');
    expect(screen.getByLabelText(HOST_LABEL)).toHaveDisplayValue('192.0.2.10');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('9000');
  });

  test('names what is wrong with an address', async () => {
    await connectReceiver(sender, '192.0.2');
    expect(screen.getByText(/four numbers from 0 to 255/)).toBeOnTheScreen();
  });

  test('shows read-only tiles marked SIM, and pinned calculations', async () => {
    saveSum(sender);
    await connectReceiver(sender);
    const tile = screen.getByTestId('tile-1');
    expect(within(tile).getByText('SIM')).toBeOnTheScreen();
    expect(within(tile).queryByRole('button')).toBeNull();
    expect(screen.getByTestId('calculation-result')).toHaveTextContent('6.00');
  });

  test('has a distinct message for a full sender', async () => {
    for (let index = 0; index < 4; index++) {
      await connectRecorder(sender);
    }
    await connectReceiver(sender);
    expect(screen.getByText('Sender is full')).toBeOnTheScreen();
  });

  test('connects again after a removal only when asked', async () => {
    const app = await connectReceiver(sender);
    await runInAct(() => sender.runtime.repeater.sender.removeClient(1));
    await app.advance(5000);
    expect(screen.queryByTestId('tile-1')).toBeNull();
    await press('Connect');
    await app.advance(1000);
    expect(getTileForce(1)).toHaveTextContent('2.00');
  });

  test('shows an alarm without sound while muted', async () => {
    const app = await connectReceiver(sender);
    await press('Mute alarms', 'switch');
    sender.runtime.alarms.addRule('sim-2', { threshold: 3 });
    await app.advance(1000);
    expect(screen.getByTestId('tile-2')).toHaveTextContent(/Over 3\.00/);
    expect(screen.getByText('Muted')).toBeOnTheScreen();
    expect(app.services.soundPlayer.playedSounds).toEqual([]);
  });

  test('keeps the screen on until that is switched off', async () => {
    const { services } = await connectReceiver(sender);
    expect(services.screenWakeLock.isKeptAwake).toBe(true);
    await press('Keep screen on', 'switch');
    expect(services.screenWakeLock.isKeptAwake).toBe(false);
  });
});
