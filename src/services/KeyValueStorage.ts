/** Synchronous storage for small records. Any call can throw. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}
