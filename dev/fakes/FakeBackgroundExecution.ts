import type {
  BackgroundExecution,
  ServiceStatus,
} from '../../src/services/BackgroundExecution';

export class FakeBackgroundExecution implements BackgroundExecution {
  /** Null while the service is stopped. */
  serviceStatus: ServiceStatus | null = null;
  /** Rejects a start, as Android does from the background. A running service still takes updates. */
  refusesStart = false;
  startCallCount = 0;
  hasBackgroundTask = false;
  backgroundTaskCount = 0;

  async startService(status: ServiceStatus): Promise<void> {
    this.startCallCount++;
    if (this.refusesStart && this.serviceStatus === null) {
      throw new Error('The foreground service did not start');
    }
    this.serviceStatus = status;
  }

  async stopService(): Promise<void> {
    this.serviceStatus = null;
  }

  beginBackgroundTask(): void {
    this.hasBackgroundTask = true;
    this.backgroundTaskCount++;
  }

  endBackgroundTask(): void {
    this.hasBackgroundTask = false;
  }
}
