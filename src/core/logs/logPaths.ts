import type { FileSystem } from '../../services/FileSystem';

export const CSV_DIRECTORY = 'logs';
export const CSV_EXTENSION = '.csv';
const EVENT_DIRECTORY = 'log-events';
const SUMMARY_DIRECTORY = 'log-summaries';

/** The absolute paths of one log. A file's name carries its format version; the CSV's header is its own. */
export interface LogPaths {
  csv: string;
  events: string;
  summaryDirectory: string;
}

export function getRelativeCsvPath(sessionId: string): string {
  return `${CSV_DIRECTORY}/${sessionId}${CSV_EXTENSION}`;
}

export function getLogPaths(
  { dataDirectory }: FileSystem,
  sessionId: string,
): LogPaths {
  return {
    csv: `${dataDirectory}/${getRelativeCsvPath(sessionId)}`,
    events: `${dataDirectory}/${EVENT_DIRECTORY}/${sessionId}.v1.jsonl`,
    summaryDirectory: `${dataDirectory}/${SUMMARY_DIRECTORY}/${sessionId}`,
  };
}

export function getSummaryPath(paths: LogPaths, bucketMs: number): string {
  return `${paths.summaryDirectory}/${bucketMs}ms.v1.bin`;
}

export async function createLogDirectories(
  fileSystem: FileSystem,
  paths: LogPaths,
): Promise<void> {
  const { dataDirectory } = fileSystem;
  await fileSystem.createDirectory(`${dataDirectory}/${CSV_DIRECTORY}`);
  await fileSystem.createDirectory(`${dataDirectory}/${EVENT_DIRECTORY}`);
  await fileSystem.createDirectory(paths.summaryDirectory);
}

/** Deletes the CSV first, so that a failure never leaves it without its events. */
export async function deleteLogFiles(
  fileSystem: FileSystem,
  paths: LogPaths,
): Promise<void> {
  await fileSystem.deletePath(paths.csv);
  await fileSystem.deletePath(paths.events);
  await fileSystem.deletePath(paths.summaryDirectory);
}
