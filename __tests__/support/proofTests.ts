import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FakeFontLoader } from '../../dev/fakes/FakeFontLoader';
import { flushMicrotasks } from '../../dev/fakes/VirtualClock';
import { isFinished } from '../../src/core/proofTests/verdict';
import type { StoredPhoto } from '../../src/types/photo';
import type { ProofCriteria, ProofSetup } from '../../src/types/proofTest';
import { connectFakeCell, sendForces } from './cells';
import { createTestRuntime, type TestRuntime } from './createTestRuntime';

const FRAME_INTERVAL_MS = 25;

/** The band starts at 9.5 kN. */
export const CRITERIA: ProofCriteria = {
  targetKn: 10,
  holdMs: 3000,
  allowedDropPct: 5,
  maximumKn: 12,
};

function readFontFile(name: string) {
  return readFileSync(
    path.join(__dirname, `../../src/assets/fonts/${name}.ttf`),
  );
}

export function createFontLoader() {
  return new FakeFontLoader({
    'Poppins-Regular': readFontFile('Poppins-Regular').toString('base64'),
    'Poppins-SemiBold': readFontFile('Poppins-SemiBold').toString('base64'),
  });
}

export function createSetup(
  deviceId: string,
  changes: Partial<ProofSetup> = {},
): ProofSetup {
  return {
    deviceId,
    item: 'Anchor 1',
    client: '',
    site: '',
    tester: '',
    criteria: CRITERIA,
    ...changes,
  };
}

/** A runtime with fonts and one unloaded cell, which sends only the frames that the test sends. */
export async function createProofHarness(
  overrides: Parameters<typeof createTestRuntime>[0] = {},
) {
  const testRuntime: TestRuntime = createTestRuntime({
    fontLoader: createFontLoader(),
    ...overrides,
  });
  const { proofTests, proofTestRunner } = testRuntime.runtime;
  const cell = await connectFakeCell(testRuntime, {
    name: 'North leg',
    isManual: true,
  });

  /** Sends frames at 40 Hz, and lets the log write after each second. */
  async function applyForces(forcesKn: number[]) {
    for (let index = 0; index < forcesKn.length; index += 40) {
      sendForces(testRuntime, cell, forcesKn.slice(index, index + 40));
      await flushMicrotasks();
    }
  }

  function getFinishedTest(testId: string) {
    const test = proofTests.getTest(testId);
    if (!test || !isFinished(test)) {
      throw new Error(`Test ${testId} has no verdict`);
    }
    return test;
  }

  return {
    ...testRuntime,
    cell,
    applyForces,
    getFinishedTest,
    /** The first and last frame are `durationMs` apart. */
    applyForce: (forceKn: number, durationMs = 0) =>
      applyForces(Array(durationMs / FRAME_INTERVAL_MS + 1).fill(forceKn)),
    async startTest(changes?: Partial<ProofSetup>, photo?: StoredPhoto) {
      const setup = createSetup(cell.id, changes);
      const result = await proofTestRunner.startTest(setup, photo);
      if (result.status !== 'started') {
        throw new Error(`startTest returned ${result.status}`);
      }
      return result.sessionId;
    },
    async finishTest(testId: string) {
      await proofTestRunner.finishTest(testId);
      return getFinishedTest(testId);
    },
  };
}

export type ProofHarness = Awaited<ReturnType<typeof createProofHarness>>;
