import type { BinaryString } from '../../services/FileSystem';
import type { Bucket, DeviceSummary } from './BucketAccumulator';

// A summary file has one record for each complete bucket that contains a row,
// in time order. Buckets start at epoch multiples of their duration. A record is
// little-endian 64-bit floats:
//
//   checksum, startMs, endOffset, rowCount, then for each device:
//   entryKn, exitKn, sampleCount, minKn, maxKn, sumKnMs, durationMs, gapMs

/** The summary levels, finest first. Each duration divides the next. */
export const BUCKET_DURATIONS_MS = [1000, 8000, 64_000] as const;

const HEADER_FIELD_COUNT = 4;
const DEVICE_FIELD_COUNT = 8;
const FIELD_BYTE_LENGTH = Float64Array.BYTES_PER_ELEMENT;
const WORDS_PER_FIELD = 2;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface SummaryRecord extends Bucket {
  /** The position in the CSV after the bucket's last row. */
  endOffset: number;
}

export class DamagedSummaryError extends Error {}

export function getRecordByteLength(deviceCount: number): number {
  return (
    (HEADER_FIELD_COUNT + DEVICE_FIELD_COUNT * deviceCount) * FIELD_BYTE_LENGTH
  );
}

export function encodeRecord(
  record: SummaryRecord,
  recordIndex: number,
): BinaryString {
  const values = [0, record.startMs, record.endOffset, record.rowCount];
  for (const device of record.devices) {
    values.push(
      device.entryKn,
      device.exitKn,
      device.sampleCount,
      device.minKn,
      device.maxKn,
      device.sumKnMs,
      device.durationMs,
      device.gapMs,
    );
  }
  const fields = new Float64Array(values);
  const words = new Int32Array(fields.buffer);
  fields[0] = computeChecksum(words, 0, fields.length, recordIndex);
  return Reflect.apply(
    String.fromCharCode,
    null,
    new Uint8Array(fields.buffer),
  );
}

interface RecordLayout {
  bucketMs: number;
  deviceCount: number;
}

/** Throws DamagedSummaryError when a checksum fails. */
export function decodeRecords(
  text: BinaryString,
  firstRecordIndex: number,
  { bucketMs, deviceCount }: RecordLayout,
): SummaryRecord[] {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  const fields = new Float64Array(bytes.buffer);
  const words = new Int32Array(bytes.buffer);
  const fieldCount = getRecordByteLength(deviceCount) / FIELD_BYTE_LENGTH;
  const records: SummaryRecord[] = [];
  for (let start = 0; start < fields.length; start += fieldCount) {
    const end = start + fieldCount;
    const recordIndex = firstRecordIndex + records.length;
    if (fields[start] !== computeChecksum(words, start, end, recordIndex)) {
      throw new DamagedSummaryError(
        `Record ${recordIndex} of the ${bucketMs} ms summary fails its checksum`,
      );
    }
    records.push({
      startMs: fields[start + 1],
      endMs: fields[start + 1] + bucketMs,
      endOffset: fields[start + 2],
      rowCount: fields[start + 3],
      devices: decodeDevices(fields, start + HEADER_FIELD_COUNT, end),
    });
  }
  return records;
}

function decodeDevices(
  fields: Float64Array,
  start: number,
  end: number,
): DeviceSummary[] {
  const devices: DeviceSummary[] = [];
  for (let index = start; index < end; index += DEVICE_FIELD_COUNT) {
    devices.push({
      entryKn: fields[index],
      exitKn: fields[index + 1],
      sampleCount: fields[index + 2],
      minKn: fields[index + 3],
      maxKn: fields[index + 4],
      sumKnMs: fields[index + 5],
      durationMs: fields[index + 6],
      gapMs: fields[index + 7],
    });
  }
  return devices;
}

/**
 * FNV-1a over the 32-bit words after the checksum field. It starts from
 * `recordIndex`, so an append that was silently lost invalidates later records.
 */
function computeChecksum(
  words: Int32Array,
  startField: number,
  endField: number,
  recordIndex: number,
): number {
  const { imul } = Math;
  const endWord = endField * WORDS_PER_FIELD;
  let hash = imul(FNV_OFFSET_BASIS ^ recordIndex, FNV_PRIME);
  for (let word = (startField + 1) * WORDS_PER_FIELD; word < endWord; word++) {
    hash = imul(hash ^ words[word], FNV_PRIME);
  }
  return hash;
}
