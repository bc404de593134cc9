import { FakeStorage } from '../../fakes/FakeStorage';

/** Mirrors every value to localStorage, under `<namespace>/`. */
export class BrowserStorage extends FakeStorage {
  private readonly prefix: string;

  constructor(namespace: string) {
    super();
    this.prefix = `${namespace}/`;
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.startsWith(this.prefix)) {
        this.values.set(key.slice(this.prefix.length), value);
      }
    }
  }

  override setString(key: string, value: string): void {
    localStorage.setItem(this.prefix + key, value);
    super.setString(key, value);
  }

  override removeKey(key: string): void {
    localStorage.removeItem(this.prefix + key);
    super.removeKey(key);
  }
}
