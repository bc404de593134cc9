import { Emitter } from '../../src/core/events/Emitter';
import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { Unsubscribe } from '../../src/types/Unsubscribe';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<boolean>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
