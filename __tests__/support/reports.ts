import type { ExportedFile } from '../../src/types/export';
import type { StoredPhoto } from '../../src/types/photo';
import type { ProofSetup } from '../../src/types/proofTest';
import type { TestRuntime } from './createTestRuntime';
import type { ProofHarness } from './proofTests';
import { readPdfPages } from './readPdf';

/** Ramps to 10.4 kN, holds 9.8 kN until 3.5 s after reaching the target, and releases. */
export async function runPassingTest(
  harness: ProofHarness,
  changes?: Partial<ProofSetup>,
  photo?: StoredPhoto,
) {
  const testId = await harness.startTest(changes, photo);
  await harness.applyForces([0, 5, 10.4]);
  await harness.applyForce(9.8, 3475);
  await harness.applyForce(0);
  return harness.finishTest(testId);
}

export function readReport({ services }: TestRuntime, file: ExportedFile) {
  const content = services.fileSystem.getContent(file.path);
  return readPdfPages(Buffer.from(content, 'latin1'));
}
