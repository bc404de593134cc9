import { shallow } from 'zustand/vanilla/shallow';
import { translate } from '../../i18n';
import type { ServiceStatus } from '../../services/BackgroundExecution';
import type { Services } from '../../services/Services';
import { createServiceStore } from '../../store/serviceStore';
import type { AlertCenter } from '../alarms/AlertCenter';
import type { Scheduler } from '../time/Scheduler';

const RETRY_INTERVAL_MS = 10_000;
const FAILURE_ALERT_KEY = 'foregroundService';

interface Dependencies {
  alerts: AlertCenter;
  scheduler: Scheduler;
  services: Pick<Services, 'appLifecycle' | 'backgroundExecution'>;
}

/** Keeps Android's foreground service in step with the requested status, one call at a time. */
export class ForegroundService {
  readonly store = createServiceStore();
  private requestedStatus: ServiceStatus | null = null;
  /** Null while the service is stopped. */
  private appliedStatus: ServiceStatus | null = null;
  private queue = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    const { scheduler, services } = dependencies;
    scheduler.runEvery(RETRY_INTERVAL_MS, () => this.retry());
    services.appLifecycle.onChange(() => this.retry());
  }

  /** Null stops the service. */
  setStatus(status: ServiceStatus | null): void {
    if (!shallow(status, this.requestedStatus)) {
      this.requestedStatus = status;
      this.enqueueUpdate();
    }
  }

  /** Does nothing in the background, where Android refuses a start. */
  retry(): void {
    if (
      this.store.getState().hasFailed &&
      this.dependencies.services.appLifecycle.isForeground()
    ) {
      this.enqueueUpdate();
    }
  }

  private enqueueUpdate(): void {
    this.queue = this.queue.then(() => this.applyStatus());
  }

  private async applyStatus(): Promise<void> {
    const { backgroundExecution } = this.dependencies.services;
    const status = this.requestedStatus;
    try {
      if (status !== this.appliedStatus) {
        await (status
          ? backgroundExecution.startService(status)
          : backgroundExecution.stopService());
      }
      this.appliedStatus = status;
      this.setFailed(false);
    } catch {
      this.appliedStatus = null;
      this.setFailed(status !== null);
    }
  }

  private setFailed(hasFailed: boolean): void {
    if (hasFailed === this.store.getState().hasFailed) {
      return;
    }
    const { alerts } = this.dependencies;
    this.store.setState({ hasFailed });
    if (hasFailed) {
      alerts.raise({
        key: FAILURE_ALERT_KEY,
        kind: 'fault',
        message: {
          title: translate('background.serviceFailed.title'),
          body: translate('background.serviceFailed.body'),
        },
      });
    } else {
      alerts.resolve(FAILURE_ALERT_KEY);
    }
  }
}
