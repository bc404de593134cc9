export type FileTaskErrorCode =
  | 'canceled'
  | 'missingFile'
  | 'readError'
  | 'writeError'
  | 'lowStorage'
  | 'shareError';

/** The failure of reading a log or exporting a file. `logs.error.<code>` is its user-visible text. */
export class FileTaskError extends Error {
  constructor(
    readonly code: FileTaskErrorCode,
    cause?: unknown,
  ) {
    super(`File task failed with code ${code}`, { cause });
  }
}

export function getErrorCode(error: unknown): FileTaskErrorCode {
  return error instanceof FileTaskError ? error.code : 'readError';
}

/** Gives `code` to any error of `task` that is not yet a FileTaskError. */
export async function runFileTask<Result>(
  code: FileTaskErrorCode,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw error instanceof FileTaskError
      ? error
      : new FileTaskError(code, error);
  }
}
