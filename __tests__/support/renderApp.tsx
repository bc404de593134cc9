import { setTimeout as wait } from 'node:timers/promises';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { flushMicrotasks } from '../../dev/fakes/VirtualClock';
import type { StackParamList } from '../../src/types/navigation';
import { createTestRuntime, type TestRuntime } from './createTestRuntime';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** After a tab change the tab view runs two chained timers, of 16 and 32 ms, and then renders again. */
const TAB_TRANSITION_DELAYS_MS = [20, 40];

let isTransitionPending = false;

/** Renders the whole app on `testRuntime`. It opens on the Devices tab. */
export async function renderApp(
  testRuntime: TestRuntime = createTestRuntime(),
) {
  const navigationRef = createNavigationContainerRef<StackParamList>();
  render(<App runtime={testRuntime.runtime} navigationRef={navigationRef} />);
  isTransitionPending = true;
  navigationRef.addListener('state', () => {
    isTransitionPending = true;
  });
  await runInAct(() => {});
  return {
    ...testRuntime,
    navigationRef,
    /** Advances the virtual clock. React renders once, at the end. */
    advance: (durationMs: number) =>
      runInAct(() => testRuntime.clock.advanceAsync(durationMs)),
    navigate: <Route extends keyof StackParamList>(
      name: Route,
      params?: StackParamList[Route],
    ) =>
      runInAct(() =>
        navigationRef.dispatch({
          type: 'NAVIGATE',
          payload: { name, params, pop: true },
        }),
      ),
  };
}

/** Runs a call to the runtime or a stand-in, and renders its effects. */
export async function runInAct(action: () => unknown) {
  await act(async () => {
    await action();
    await flushMicrotasks();
  });
  if (isTransitionPending) {
    isTransitionPending = false;
    await act(async () => {
      for (const delayMs of TAB_TRANSITION_DELAYS_MS) {
        await wait(delayMs);
      }
    });
  }
}

/** Presses the one visible control with this accessible name. */
export async function press(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  await runInAct(() => void fireEvent.press(control));
}

export async function openTab(name: string) {
  await press(name, 'tab');
}

export async function typeText(label: string | RegExp, text: string) {
  const input = screen.getByLabelText(label);
  await runInAct(() => fireEvent.changeText(input, text));
}
