import { PDFRawStream, PDFWriter, type PDFContext } from 'pdf-lib';
import type { BinaryString, FileSystem } from '../../../services/FileSystem';
import { verifyByteLength } from '../../logs/storageChecks';
import type { Yielder } from '../createYielder';
import { convertToBinaryString } from './bytes';

const BLOCK_BYTE_LENGTH = 64 * 1024;

interface Serializable {
  sizeInBytes(): number;
  copyBytesInto(buffer: Uint8Array, offset: number): number;
}

/**
 * Appends a document to a file in small steps, in the layout that PDFWriter
 * computes. `PDFDocument.save` builds one buffer, and yields only through a
 * JavaScript timer.
 */
export class PdfFileWriter extends PDFWriter {
  private pendingBytes: BinaryString = '';

  constructor(
    context: PDFContext,
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    private readonly yieldThread: Yielder,
  ) {
    super(context, Infinity);
  }

  async writeFile(onProgress: (fraction: number) => void): Promise<void> {
    const objects = this.context.enumerateIndirectObjects();
    for (const [index, [, object]] of objects.entries()) {
      // Compresses a page's content, and keeps the result for the steps below.
      object.sizeInBytes();
      onProgress(index / objects.length);
      await this.yieldThread();
    }
    const { header, xref, trailerDict, trailer, size } =
      await this.computeBufferSize();
    await this.appendBytes(`${serializePart(header)}\n\n`);
    for (const [ref, object] of objects) {
      await this.appendBytes(
        `${ref.objectNumber} ${ref.generationNumber} obj\n`,
      );
      if (object instanceof PDFRawStream) {
        await this.appendStream(object);
      } else {
        await this.appendBytes(serializePart(object));
      }
      await this.appendBytes('\nendobj\n\n');
    }
    await this.appendBytes(
      `${serializePart(xref)}\n${serializePart(trailerDict)}\n\n${serializePart(trailer)}`,
    );
    await this.flushBytes();
    await verifyByteLength(this.fileSystem, this.path, size);
  }

  /** A photo can have several megabytes. */
  private async appendStream({ dict, contents }: PDFRawStream): Promise<void> {
    await this.appendBytes(`${serializePart(dict)}\nstream\n`);
    for (let start = 0; start < contents.length; start += BLOCK_BYTE_LENGTH) {
      const block = contents.subarray(start, start + BLOCK_BYTE_LENGTH);
      await this.appendBytes(convertToBinaryString(block));
    }
    await this.appendBytes('\nendstream');
  }

  private async appendBytes(bytes: BinaryString): Promise<void> {
    this.pendingBytes += bytes;
    if (this.pendingBytes.length >= BLOCK_BYTE_LENGTH) {
      await this.flushBytes();
    }
  }

  private async flushBytes(): Promise<void> {
    await this.fileSystem.appendBytes(this.path, this.pendingBytes);
    this.pendingBytes = '';
    await this.yieldThread();
  }
}

function serializePart(part: Serializable | undefined): BinaryString {
  const bytes = new Uint8Array(part?.sizeInBytes() ?? 0);
  part?.copyBytesInto(bytes, 0);
  return convertToBinaryString(bytes);
}
