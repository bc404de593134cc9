import { MAX_READ_BYTE_LENGTH, type FileReader } from '../logs/FileReader';
import { FileTaskError } from '../logs/FileTaskError';
import {
  DamagedSummaryError,
  decodeRecords,
  getRecordByteLength,
  type SummaryRecord,
} from '../logs/summaryFormat';

const PAGE_BYTE_LENGTH = MAX_READ_BYTE_LENGTH / 2;
/** Enough for the records of one chart, so that panning rereads little. */
const MAX_CACHED_PAGE_COUNT = 32;

interface SummaryFileOptions {
  fileReader: FileReader;
  path: string;
  bucketMs: number;
  deviceCount: number;
}

/** One summary level, as it was when opened. A failed read or checksum throws DamagedSummaryError. */
export class SummaryFile {
  readonly bucketMs: number;
  recordCount = 0;
  lastRecord: SummaryRecord | null = null;
  private firstStartMs = 0;
  private readonly recordByteLength: number;
  private readonly recordsPerPage: number;
  private readonly pages = new Map<number, SummaryRecord[]>();

  /** The level is empty until `load`. */
  constructor(private readonly options: SummaryFileOptions) {
    this.bucketMs = options.bucketMs;
    this.recordByteLength = getRecordByteLength(options.deviceCount);
    this.recordsPerPage = Math.floor(PAGE_BYTE_LENGTH / this.recordByteLength);
  }

  /** Ignores a partial last record. */
  async load(): Promise<void> {
    const { fileReader, path } = this.options;
    const byteLength = (await fileReader.fileSystem.getByteLength(path)) ?? 0;
    this.recordCount = Math.floor(byteLength / this.recordByteLength);
    if (this.recordCount > 0) {
      this.firstStartMs = (await this.readRecord(0)).startMs;
      this.lastRecord = await this.readRecord(this.recordCount - 1);
    }
  }

  getByteLength(): number {
    return this.recordCount * this.recordByteLength;
  }

  /** Rows from this time on are in no record. */
  getEndMs(): number {
    return this.lastRecord?.endMs ?? -Infinity;
  }

  /** The number of records that end at or before `t`. */
  async countRecordsBefore(t: number): Promise<number> {
    const { recordCount, bucketMs } = this;
    const clampCount = (count: number): number =>
      Math.min(Math.max(count, 0), recordCount);
    if (t >= this.getEndMs()) {
      return recordCount;
    }
    // Only empty buckets separate these bounds, so most logs need no search.
    let low = clampCount(
      recordCount - Math.ceil((this.getEndMs() - t) / bucketMs),
    );
    let high = clampCount(Math.floor((t - this.firstStartMs) / bucketMs));
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((await this.readRecord(middle)).endMs <= t) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  async readRecord(index: number): Promise<SummaryRecord> {
    const page = this.pages.get(Math.floor(index / this.recordsPerPage));
    return page
      ? page[index % this.recordsPerPage]
      : (await this.readRange(index, index + 1))[0];
  }

  /** Returns the first few records from `startIndex` to `endIndex`, and at least one. */
  async readRecords(
    startIndex: number,
    endIndex: number,
    signal?: AbortSignal,
  ): Promise<SummaryRecord[]> {
    const pageIndex = Math.floor(startIndex / this.recordsPerPage);
    const pageStart = pageIndex * this.recordsPerPage;
    const pageEnd = Math.min(pageStart + this.recordsPerPage, this.recordCount);
    const page =
      this.pages.get(pageIndex) ??
      (await this.readRange(pageStart, pageEnd, signal));
    // A Map iterates in insertion order, so its first key is the least recently used.
    this.pages.delete(pageIndex);
    this.pages.set(pageIndex, page);
    if (this.pages.size > MAX_CACHED_PAGE_COUNT) {
      const [oldestPageIndex] = this.pages.keys();
      this.pages.delete(oldestPageIndex);
    }
    return page.slice(startIndex - pageStart, endIndex - pageStart);
  }

  private async readRange(
    startIndex: number,
    endIndex: number,
    signal?: AbortSignal,
  ): Promise<SummaryRecord[]> {
    const { fileReader, path } = this.options;
    const position = startIndex * this.recordByteLength;
    const byteLength = (endIndex - startIndex) * this.recordByteLength;
    const bytes = await fileReader
      .readBlock(path, position, byteLength, signal)
      .catch(cause => {
        throw cause instanceof FileTaskError
          ? cause
          : new DamagedSummaryError(`Cannot read ${path}`, { cause });
      });
    return decodeRecords(bytes, startIndex, this.options);
  }
}
