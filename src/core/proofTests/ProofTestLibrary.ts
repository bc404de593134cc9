import type { FileSystem } from '../../services/FileSystem';
import { createProofTestStore } from '../../store/proofTestStore';
import {
  PROOF_SETUP_RECORD,
  PROOF_TEST_RECORD,
  type ProofSetup,
  type ProofTest,
} from '../../types/proofTest';
import { deletePhoto } from '../photos/photoFiles';
import type { RecordStorage } from '../storage/RecordStorage';
import { decideReason, isFinished } from './verdict';

/** The stored tests, and the values of the last setup. */
export class ProofTestLibrary {
  readonly store = createProofTestStore();
  private lastSetup: ProofSetup | null;

  constructor(
    private readonly records: RecordStorage,
    private readonly fileSystem: FileSystem,
  ) {
    this.lastSetup = records.read(PROOF_SETUP_RECORD);
    // A test without a verdict was running when the process ended.
    this.publishTests(
      records.readAll(PROOF_TEST_RECORD).map(test => ({
        ...test,
        reason: test.reason ?? decideReason(test.measurements, 'interrupted'),
      })),
    );
  }

  getTest(id: string): ProofTest | undefined {
    return this.store.getState().tests.find(test => test.id === id);
  }

  getLastSetup(): ProofSetup | null {
    return this.lastSetup;
  }

  rememberSetup(setup: ProofSetup): void {
    const { deviceId, item, client, site, tester, criteria } = setup;
    this.lastSetup = { deviceId, item, client, site, tester, criteria };
    this.records.write(PROOF_SETUP_RECORD, this.lastSetup);
  }

  /** Lists `test` even when it cannot be stored; `records` reports that. */
  saveTest(test: ProofTest): void {
    this.saveCheckpoint(test);
    this.publishTests([test, ...this.listOtherTests(test.id)]);
  }

  /** Stores a running test for recovery after a crash, and leaves the list unchanged. */
  saveCheckpoint(test: ProofTest): void {
    this.records.write(PROOF_TEST_RECORD, test, test.id);
  }

  /** Deletes a finished test and its photo, and keeps its log. Returns false when nothing was deleted. */
  deleteTest(id: string): boolean {
    const test = this.getTest(id);
    if (
      !test ||
      !isFinished(test) ||
      !this.records.remove(PROOF_TEST_RECORD, id)
    ) {
      return false;
    }
    this.publishTests(this.listOtherTests(id));
    if (test.photo) {
      void deletePhoto(this.fileSystem, test.photo);
    }
    return true;
  }

  private listOtherTests(id: string): ProofTest[] {
    return this.store.getState().tests.filter(test => test.id !== id);
  }

  private publishTests(tests: ProofTest[]): void {
    this.store.setState({
      tests: tests.sort((first, second) => second.startedAt - first.startedAt),
    });
  }
}
