import type { BinaryString } from '../../services/FileSystem';
import { CSV_HEADER, CsvRowFormatter, roundForce } from './csvFormat';
import type { RowSink } from './drainChannels';
import { SummaryBuilder } from './SummaryBuilder';

/** A log's totals at the end of a chunk. */
export interface RowTotals {
  sampleCount: number;
  peakKn: number | null;
  byteLength: number;
  /** The time after the last row, or null without a row. */
  rowsEndMs: number | null;
}

export interface Chunk {
  csvBytes: BinaryString;
  summaryRecords: BinaryString[];
  totals: RowTotals;
}

/** Encodes one log's rows, given in time order, as the bytes to append to its files. */
export class ChunkEncoder implements RowSink {
  /** The length of the CSV once every row added so far is written. */
  byteLength = CSV_HEADER.length;
  private readonly formatter: CsvRowFormatter;
  private readonly summaries: SummaryBuilder;
  /** True for each device whose last row is a gap marker. */
  readonly isInGap: boolean[];
  private csvBytes: BinaryString = CSV_HEADER;
  private sampleCount = 0;
  private peakKn = 0;
  private rowsEndMs: number | null = null;

  constructor(csvLabels: readonly string[]) {
    this.formatter = new CsvRowFormatter(csvLabels);
    this.summaries = new SummaryBuilder(csvLabels.length);
    this.isInGap = csvLabels.map(() => false);
  }

  addRow(deviceIndex: number, t: number, unroundedKn: number): void {
    const forceKn = roundForce(unroundedKn);
    const row = this.formatter.formatRow(deviceIndex, t, forceKn);
    const isMarker = Number.isNaN(forceKn);
    this.summaries.addRow(deviceIndex, t, forceKn, this.byteLength);
    this.csvBytes += row;
    this.byteLength += row.length;
    this.rowsEndMs = t + 1;
    this.isInGap[deviceIndex] = isMarker;
    if (!isMarker) {
      this.sampleCount++;
      if (forceKn > this.peakKn || -forceKn > this.peakKn) {
        this.peakKn = Math.abs(forceKn);
      }
    }
  }

  /** Returns what was added since the last call. The first chunk starts with the header. */
  takeChunk(): Chunk {
    const { csvBytes, sampleCount, byteLength, rowsEndMs } = this;
    const peakKn = sampleCount > 0 ? this.peakKn : null;
    this.csvBytes = '';
    return {
      csvBytes,
      summaryRecords: this.summaries.takeRecords(),
      totals: { sampleCount, peakKn, byteLength, rowsEndMs },
    };
  }
}
