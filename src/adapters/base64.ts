// Hermes implements `atob` and `btoa` natively; the `buffer` package decodes in JavaScript.
// This module has no native import, so that the benchmark can run it.

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/** For short commands only: each byte becomes a function argument. */
export function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}
