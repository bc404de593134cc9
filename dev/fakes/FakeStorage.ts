import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    this.values.set(key, value);
  }

  removeKey(key: string): void {
    this.values.delete(key);
  }

  listKeys(): string[] {
    return [...this.values.keys()];
  }
}
