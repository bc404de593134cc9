import fc from 'fast-check';

/** Arbitrary chunk sizes for `splitBytes`. */
export const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), {
  minLength: 1,
});

/** Cuts `bytes` into chunks, cycling through `chunkSizes`. */
export function splitBytes(bytes: Uint8Array, chunkSizes: number[]) {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const size = chunkSizes[chunks.length % chunkSizes.length];
    chunks.push(bytes.subarray(offset, offset + size));
    offset += size;
  }
  return chunks;
}
