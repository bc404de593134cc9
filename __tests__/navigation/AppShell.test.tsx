import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, press, renderApp, runInAct } from '../support/renderApp';

test('the app opens on the Devices tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Devices' })).toBeSelected();
});

test('a tap selects another tab', async () => {
  await renderApp();

  await openTab('Logs');

  expect(screen.getByRole('tab', { name: 'Logs' })).toBeSelected();
});

test('simultaneous toasts show one after the other', async () => {
  const { runtime, advance } = await renderApp();

  await runInAct(() => {
    runtime.toasts.emit({ tone: 'danger', title: 'First' });
    runtime.toasts.emit({ tone: 'danger', title: 'Second' });
  });
  expect(screen.getByTestId('toast')).toHaveTextContent(/First/);
  await advance(3500);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Second/);
  await advance(3500);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a danger toast does not wait behind a success toast', async () => {
  const { runtime } = await renderApp();

  await runInAct(() =>
    runtime.toasts.emit({ tone: 'success', title: 'Saved' }),
  );
  await runInAct(() =>
    runtime.toasts.emit({ tone: 'danger', title: 'Overload' }),
  );

  expect(screen.getByTestId('toast')).toHaveTextContent(/Overload/);
});

test('an earlier success toast does not follow a danger toast', async () => {
  const { runtime, advance } = await renderApp();
  await runInAct(() => {
    runtime.toasts.emit({ tone: 'success', title: 'Hold started' });
    runtime.toasts.emit({ tone: 'danger', title: 'Maximum load exceeded' });
  });

  await advance(3500);

  expect(screen.queryByTestId('toast')).toBeNull();
});

test("a toast's action runs once and closes the toast", async () => {
  const { runtime } = await renderApp();
  const onPress = jest.fn();
  await runInAct(() =>
    runtime.toasts.emit({
      tone: 'success',
      title: 'Deleted',
      action: { label: 'Undo', onPress },
    }),
  );

  await press('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a failed write shows a notice until it is dismissed', async () => {
  const { runtime, services } = await renderApp();
  jest.spyOn(services.storage, 'setString').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await runInAct(() => runtime.settings.updateSettings({ unit: 'kgf' }));
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test.each([
  { device: 'a phone', width: 390, height: 844, expectedWidth: 390 },
  { device: 'a short phone', width: 320, height: 568, expectedWidth: 320 },
  { device: 'a portrait tablet', width: 820, height: 1180, expectedWidth: 590 },
  {
    device: 'a landscape tablet',
    width: 1180,
    height: 820,
    expectedWidth: 410,
  },
])(
  'the content is $expectedWidth points wide on $device',
  async ({ width, height, expectedWidth }) => {
    await renderApp();

    fireEvent(screen.getByTestId('tablet-frame'), 'layout', {
      nativeEvent: { layout: { width, height } },
    });

    expect(screen.getByTestId('app-content')).toHaveStyle({
      width: expectedWidth,
    });
  },
);
