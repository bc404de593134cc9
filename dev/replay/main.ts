import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseReplayArguments } from './parseReplayArguments';
import { replayCapture } from './replayCapture';

async function main(): Promise<void> {
  const { capturePath, ...options } = parseReplayArguments(
    process.argv.slice(2),
  );
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const capture = await readFile(
    path.resolve(process.env.INIT_CWD ?? '', capturePath),
  ).catch((error: Error) => {
    throw new Error(`cannot read ${capturePath}: ${error.message}`);
  });
  const { csv, summary } = await replayCapture(capture, options);
  process.stdout.on('error', ({ code, message }: NodeJS.ErrnoException) => {
    // A reader such as `head` may close the pipe early.
    if (code !== 'EPIPE') {
      reportError(`cannot write the CSV: ${message}`);
    }
  });
  process.stdout.write(csv, 'latin1');
  console.error(JSON.stringify(summary));
}

function reportError(message: string): void {
  console.error(`replay-capture: ${message}`);
  process.exitCode = 1;
}

main().catch((error: Error) => reportError(error.message));
