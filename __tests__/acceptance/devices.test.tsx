import { screen } from '@testing-library/react-native';
import { FakeLineScale } from '../../dev/fakes/FakeLineScale';
import { connectFakeCell, startSteadySimulators } from '../support/cells';
import { createTestRuntime, grantOptions } from '../support/createTestRuntime';
import { press, renderApp, runInAct, typeText } from '../support/renderApp';

async function renderWithCell() {
  const context = createTestRuntime();
  const cell = await connectFakeCell(context, {
    name: 'North leg',
    forceKn: 4.21,
  });
  const app = await renderApp(context);
  await app.advance(100);
  return { ...app, cell };
}

describe('Bluetooth', () => {
  test('check 12: with Bluetooth off, Devices shows a banner that links to Settings', async () => {
    const context = createTestRuntime();
    context.services.bluetooth.setState('off');
    await renderApp(context);

    expect(screen.getByText(/Bluetooth is off/)).toBeVisible();
    await press('Scan');
    await press('Settings');

    expect(context.services.systemSettings.openedPages).toEqual(['bluetooth']);
    await runInAct(() => context.services.bluetooth.setState('on'));
    expect(screen.queryByText(/Bluetooth is off/)).toBeNull();
  });

  test('a fresh install shows the empty text and no prompt', async () => {
    const { services } = await renderApp();
    expect(
      screen.getByText('No devices found — scan or enable simulation'),
    ).toBeVisible();
    expect(services.bluetooth.hasShownPrompt).toBe(false);
  });

  test.each([
    [
      'denied permission',
      { isPermissionGranted: false },
      /not allowed to use Bluetooth/,
      'app',
    ],
    [
      'Location off',
      { isLocationOn: false },
      /only while Location is on/,
      'location',
    ],
  ])(
    'a scan with %s links to its Settings page',
    async (_, fields, message, page) => {
      const { services } = await renderApp();
      Object.assign(services.bluetooth, fields);
      await press('Scan');
      expect(screen.getByText(message)).toBeVisible();
      await press('Settings');
      expect(services.systemSettings.openedPages).toEqual([page]);
    },
  );

  test('a scanned cell shows its signal, and its force once connected', async () => {
    const app = await renderApp();
    app.services.bluetooth.addCell('D4:36:39:6B:9F:2C').cell.forceKn = 4.21;
    await press('Scan');
    expect(screen.getByText('New · 9F:2C · −60 dBm')).toBeVisible();

    await press('Connect LineScale 3 9F:2C');
    await app.advance(200);

    expect(screen.getByText('4.21')).toBeVisible();
    expect(screen.getByText('1 of 4')).toBeVisible();
    expect(screen.queryByText(/dBm/)).toBeNull();
  });

  test('a fifth device is refused', async () => {
    const context = createTestRuntime();
    startSteadySimulators(context, 1, 2, 3, 4);
    context.services.bluetooth.addCell('9F:2C');
    await renderApp(context);
    await press('Scan');
    await press('Connect LineScale 3 9F:2C');
    expect(screen.getByTestId('toast')).toHaveTextContent(
      /Disconnect a device first/,
    );
    expect(context.runtime.devices.getDevice('9F:2C')).toBeUndefined();
  });
});

describe('a connected device', () => {
  test('shows no force once it is lost', async () => {
    const app = await renderWithCell();
    app.services.bluetooth.setInRange(app.cell.id, false);
    await app.advance(3100);
    expect(screen.getByText('Lost · reconnecting…')).toBeVisible();
    expect(screen.queryByText('4.21')).toBeNull();
  });

  test('says to close the menu when the cell is silent', async () => {
    const app = await renderWithCell();
    app.cell.isMenuOpen = true;
    await app.advance(3100);
    expect(screen.getByText(/Close the menu on the cell/)).toBeVisible();
  });

  test('can be renamed', async () => {
    await renderWithCell();
    await press('Actions for North leg');
    await press('Rename');
    await typeText('Name', ' Anchor 1 ');
    await press('Save');
    expect(screen.getByRole('button', { name: 'Open Anchor 1' })).toBeVisible();
  });

  test('disconnects without a question', async () => {
    const { runtime } = await renderWithCell();
    await press('Actions for North leg');
    await press('Disconnect');
    expect(runtime.devices.listDevices()).toEqual([]);
  });

  test('asks before it disconnects while recording', async () => {
    const { runtime, cell } = await renderWithCell();
    await runInAct(() => runtime.recorder.start([cell.id]));
    await press('Actions for North leg');
    await press('Disconnect');
    expect(screen.getByText('Disconnect while recording?')).toBeVisible();
    expect(runtime.devices.getDevice(cell.id).state).toBe('connected');

    await press('Disconnect');
    expect(runtime.devices.listDevices()).toEqual([]);
  });
});

describe('WiFi', () => {
  async function openWifiCells() {
    const context = createTestRuntime();
    await grantOptions(context, 'wifi');
    const app = await renderApp(context);
    await press('WiFi', 'radio');
    return app;
  }

  test('adding a cell without the option opens Upgrade', async () => {
    const { navigationRef } = await renderApp();
    await press('WiFi', 'radio');
    await press('Add cell');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Upgrade',
      params: { entitlementKey: 'wifi' },
    });
  });

  test('a pasted address connects the cell', async () => {
    const app = await openWifiCells();
    const cell = new FakeLineScale(app.clock);
    cell.forceKn = 6.2;
    await app.services.tcp
      .createHost('192.0.2.50')
      .listen(8899, socket => cell.acceptSocket(socket));
    await press('Add cell');
    await typeText('Host', '192.0.2.50:8899');
    await press('Connect');
    await app.advance(200);
    expect(screen.getByText('6.20')).toBeVisible();
  });

  test('an invalid port names its cause and keeps the host', async () => {
    await openWifiCells();
    await press('Add cell');
    await typeText('Host', '192.0.2.50');
    await typeText('Port', '70000');
    await press('Connect');
    expect(screen.getByText(/from 1 to 65535/)).toBeVisible();
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('192.0.2.50');
  });

  test('removing a cell can be undone', async () => {
    const { runtime } = await openWifiCells();
    await runInAct(() => runtime.wifiLink.addCell('192.0.2.50', 8899));
    await press('Remove WiFi cell');
    expect(screen.queryByText('192.0.2.50:8899')).toBeNull();
    await press('Undo');
    expect(screen.getByText('192.0.2.50:8899')).toBeVisible();
  });
});
