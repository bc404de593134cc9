import type { BinaryString } from '../../services/FileSystem';
import { CSV_HEADER, CsvRowParser } from '../logs/csvFormat';
import {
  MAX_READ_BYTE_LENGTH,
  type ByteRange,
  type FileReader,
} from '../logs/FileReader';
import { FileTaskError } from '../logs/FileTaskError';

/** The first read from the end of the file. It holds several rows. */
const TAIL_BYTE_LENGTH = 1024;

interface RowHandlers {
  /** `row` is reused for the next row. Return false to stop. */
  onRow(row: CsvRowParser, rowOffset: number): boolean;
  /** Called after each block, with the position reached. */
  onBlock?(offset: number): void | Promise<void>;
  signal?: AbortSignal;
}

/** The complete rows that a log's CSV had when it was opened. A partial last row is left out, not erased. */
export class CsvFile {
  /** The position after the last complete row, and at least the length of the header. */
  endOffset = CSV_HEADER.length;
  /** Null without a row. */
  lastRowMs: number | null = null;

  private constructor(
    private readonly fileReader: FileReader,
    readonly path: string,
    readonly fileByteLength: number,
  ) {}

  static async open(fileReader: FileReader, path: string): Promise<CsvFile> {
    const byteLength = await fileReader.fileSystem.getByteLength(path);
    if (byteLength === null) {
      throw new FileTaskError('missingFile');
    }
    const file = new CsvFile(fileReader, path, byteLength);
    await file.findLastRow();
    return file;
  }

  /** `range` starts at a row. A line that is not a valid row is skipped. */
  readRows(
    range: ByteRange,
    { onRow, onBlock, signal }: RowHandlers,
  ): Promise<void> {
    const parser = new CsvRowParser();
    const handleLines = (
      lines: BinaryString[],
      firstOffset: number,
    ): false | Promise<true> => {
      let offset = firstOffset;
      for (let index = 0; index < lines.length; index++) {
        const line = lines[index];
        if (parser.parseRow(line) && !onRow(parser, offset)) {
          return false;
        }
        offset += line.length + 1;
      }
      return Promise.resolve(onBlock?.(offset)).then(() => true);
    };
    return this.fileReader.readLines(this.path, range, handleLines, signal);
  }

  /** Searches backward, because a power loss can leave any amount of damage at the end. */
  private async findLastRow(): Promise<void> {
    let endOffset = this.fileByteLength;
    let byteLength = TAIL_BYTE_LENGTH;
    while (this.lastRowMs === null && endOffset > CSV_HEADER.length) {
      const startOffset = Math.max(endOffset - byteLength, 0);
      const block = await this.fileReader.readBlock(
        this.path,
        startOffset,
        endOffset - startOffset,
      );
      // The first line is the header or can be partial, so the next block covers it.
      const linesIndex = block.indexOf('\n') + 1;
      this.findLastRowInLines(
        block.slice(linesIndex),
        startOffset + linesIndex,
      );
      endOffset = startOffset + (linesIndex < block.length ? linesIndex : 0);
      byteLength = MAX_READ_BYTE_LENGTH;
    }
  }

  private findLastRowInLines(text: BinaryString, firstOffset: number): void {
    const parser = new CsvRowParser();
    let offset = firstOffset;
    for (const line of text.split('\n').slice(0, -1)) {
      offset += line.length + 1;
      if (parser.parseRow(line)) {
        this.lastRowMs = parser.t;
        this.endOffset = offset;
      }
    }
  }
}
