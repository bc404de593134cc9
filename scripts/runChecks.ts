import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface Check {
  name: string;
  /** Returns one message per failure. `outputDirectory` is empty, and is deleted afterwards. */
  findFailures(outputDirectory: string): string[];
}

function collectFailures(check: Check): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tautline-'));
  try {
    return check.findFailures(outputDirectory);
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Runs every check, and sets a non-zero exit code if any fails. */
export function runChecks(checks: Check[]): void {
  for (const check of checks) {
    const failures = collectFailures(check);
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${check.name}`);
    for (const failure of failures) {
      console.log(`  ${failure}`);
      process.exitCode = 1;
    }
  }
}
