import { Emitter } from '../core/events/Emitter';
import { SettingsManager } from '../core/settings/SettingsManager';
import { RecordStorage } from '../core/storage/RecordStorage';
import { Scheduler } from '../core/time/Scheduler';
import type { Clock } from '../services/Clock';
import type { Services } from '../services/Services';
import type { ToastMessage } from '../types/toast';

/** What every feature builds on. */
export interface Foundation {
  services: Services;
  clock: Clock;
  scheduler: Scheduler;
  records: RecordStorage;
  settings: SettingsManager;
  toasts: Emitter<ToastMessage>;
}

export function createFoundation(services: Services): Foundation {
  const { clock, appLifecycle } = services;
  const scheduler = new Scheduler(clock);
  const records = new RecordStorage(services.storage);
  appLifecycle.onChange(isForeground => {
    if (isForeground) {
      scheduler.runTick();
    }
  });
  return {
    services,
    clock,
    scheduler,
    records,
    settings: new SettingsManager(records),
    toasts: new Emitter(),
  };
}
