import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { restartRuntime } from '../../support/createTestRuntime';
import { openTab, press, renderApp, runInAct } from '../../support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await openTab('More');
  await press('Settings');
  return app;
}

async function pickOption(title, index) {
  await press(new RegExp(`^${title}, `));
  await runInAct(() =>
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '', index),
  );
  await press('Done');
}

test('the unit survives a restart', async () => {
  const app = await openSettings();
  await pickOption('Unit', 2);
  const { runtime } = await restartRuntime(app);
  expect(runtime.settings.getSettings().unit).toBe('lbf');
});

test('the sample rate offers 640 Hz for WiFi', async () => {
  await openSettings();
  await pickOption('Sample rate', 3);
  expect(screen.getByText('640 Hz (WiFi)')).toBeOnTheScreen();
});

test('the theme follows the system until the user chooses', async () => {
  const { runtime } = await openSettings();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  await press('Dark', 'radio');
  expect(runtime.settings.getSettings().theme).toBe('dark');
});

describe('the watch status', () => {
  test('is locked without a paid option', async () => {
    await openSettings();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  test.each([
    ['notPaired', 'Not paired'],
    ['appNotInstalled', 'App not installed'],
  ] as const)('%s reads "%s"', async (availability, expectedText) => {
    const { services, advance } = await openSettings();
    services.watchChannel.availability = availability;
    services.billing.grantOption('wifi');
    await advance(3000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is connected while the watch app listens', async () => {
    const { services } = await openSettings();
    await runInAct(() => {
      services.billing.grantOption('wifi');
      services.watchChannel.watchEnd.sendMessage('{"type":"listen"}');
    });
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});
