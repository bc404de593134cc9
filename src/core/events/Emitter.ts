import type { Unsubscribe } from '../../types/Unsubscribe';

export interface EventStream<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Calls listeners synchronously, in subscription order. `emit` allocates nothing. */
export class Emitter<Event = void> implements EventStream<Event> {
  private listeners: readonly ((event: Event) => void)[] = [];

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  emit(event: Event): void {
    const listeners = this.listeners;
    for (let index = 0; index < listeners.length; index++) {
      listeners[index](event);
    }
  }
}
