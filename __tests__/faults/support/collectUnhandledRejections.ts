import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';

/** A test file's global `process` is a copy, on which Node emits nothing. */
const nodeProcess: NodeJS.Process = runInThisContext('process');

/** Returns the reasons of the promises that were rejected without a handler during `task`. */
export async function collectUnhandledRejections(task: () => Promise<unknown>) {
  const reasons: unknown[] = [];
  const jestListeners = nodeProcess.listeners('unhandledRejection');
  nodeProcess.removeAllListeners('unhandledRejection');
  nodeProcess.on('unhandledRejection', reason => reasons.push(reason));
  try {
    await task();
  } finally {
    // Node reports rejections between tasks, and the virtual clock uses only microtasks.
    await waitForNextTask();
    nodeProcess.removeAllListeners('unhandledRejection');
    jestListeners.forEach(listener =>
      nodeProcess.on('unhandledRejection', listener),
    );
  }
  return reasons;
}
