export interface ServiceStatus {
  title: string;
  body: string;
}

/** Keeps the process running in the background. Each method does nothing on the other platform. */
export interface BackgroundExecution {
  /**
   * Android: starts the `connectedDevice` foreground service and takes the wake
   * lock, or updates the status notification of the running service. Rejects
   * when the service does not start, as from the background on Android 12 and later.
   */
  startService(status: ServiceStatus): Promise<void>;
  /** Android: stops the service and releases the wake lock. Calls run in order. */
  stopService(): Promise<void>;
  /** iOS: asks for about 30 s of execution time, replacing an earlier request. */
  beginBackgroundTask(): void;
  endBackgroundTask(): void;
}
