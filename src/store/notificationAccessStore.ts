import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationPermission } from '../services/Notifier';

export interface NotificationAccessStoreState {
  /** Null until the system answers. */
  permission: NotificationPermission | null;
}

export function createNotificationAccessStore(): StoreApi<NotificationAccessStoreState> {
  return createStore<NotificationAccessStoreState>(() => ({
    permission: null,
  }));
}
