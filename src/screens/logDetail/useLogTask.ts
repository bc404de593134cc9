import { useCallback, useEffect, useRef, useState } from 'react';
import {
  getErrorCode,
  type FileTaskErrorCode,
} from '../../core/logs/FileTaskError';
import type { TaskOptions } from '../../types/analysis';

type Task<Value> = (options: TaskOptions) => Promise<Value>;

interface TaskIdentity {
  /** Names what the task computes, such as its range. */
  key?: string;
  /** Changes when the same task would give a newer result. */
  revision?: string | number;
}

interface Run<Value> extends TaskIdentity {
  task: Task<Value>;
  key: string;
}

export interface LogTaskState<Value> {
  /** The last result, kept while the next run is pending. */
  value: Value | undefined;
  /** False while `value` is missing or belongs to an earlier key. */
  isCurrent: boolean;
  /** Null when no run is pending, and until it reports its progress. */
  progress: number | null;
  errorCode: FileTaskErrorCode | null;
  cancel(): void;
  retry(): void;
}

/**
 * Runs a memoized `task`, one run at a time. A new `key` aborts the pending
 * run. A new `task` or `revision` waits for it, so that a gesture or a
 * growing log cannot keep every run from finishing.
 */
export function useLogTask<Value>(
  task: Task<Value>,
  { key = '', revision }: TaskIdentity = {},
): LogTaskState<Value> {
  const [run, setRun] = useState<Run<Value>>({ task, key, revision });
  const [result, setResult] = useState<{ value: Value; key: string }>();
  const [progress, setProgress] = useState<number | null>(null);
  const [end, setEnd] = useState<{
    run: Run<Value>;
    errorCode: FileTaskErrorCode | null;
  }>();
  const controllerRef = useRef<AbortController>(null);
  const hasEnded = end?.run === run;
  const errorCode = hasEnded ? end.errorCode : null;

  const isOutdated = run.task !== task || run.revision !== revision;
  if (run.key !== key || (isOutdated && hasEnded && errorCode !== 'canceled')) {
    setRun({ task, key, revision });
  }

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setProgress(null);
    run.task({ signal, onProgress: setProgress }).then(
      value => {
        if (!signal.aborted) {
          setResult({ value, key: run.key });
          setEnd({ run, errorCode: null });
        }
      },
      (error: unknown) => {
        if (!signal.aborted) {
          setEnd({ run, errorCode: getErrorCode(error) });
        }
      },
    );
    return () => controller.abort();
  }, [run]);

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setEnd({ run, errorCode: 'canceled' });
  }, [run]);

  return {
    value: result?.value,
    isCurrent: result?.key === key,
    progress: hasEnded ? null : progress,
    errorCode,
    cancel,
    retry: () => setRun({ task, key, revision }),
  };
}
