import { useStore } from 'zustand';
import { useLiveStore } from '../../hooks/useLiveValue';
import { useRuntime } from '../../hooks/useRuntime';
import type { LogProgress, LogSession } from '../../types/log';

export function useLogSession(sessionId: string): LogSession | undefined {
  return useStore(useRuntime().logs.store, ({ sessions }) =>
    sessions.find(({ id }) => id === sessionId),
  );
}

/** Undefined unless the session is recording and the screen is visible. */
export function useLogProgress(sessionId: string): LogProgress | undefined {
  return useLiveStore(
    useRuntime().recorder.store,
    ({ progress }) => progress[sessionId],
  );
}
