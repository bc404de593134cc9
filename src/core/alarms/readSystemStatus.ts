import type { Services } from '../../services/Services';

export interface SystemStatus {
  isBatteryOptimized: boolean;
  /** Null when it could not be read. */
  freeByteCount: number | null;
}

/** Never rejects. What cannot be read counts as a problem. */
export async function readSystemStatus({
  fileSystem,
  systemSettings,
}: Pick<Services, 'fileSystem' | 'systemSettings'>): Promise<SystemStatus> {
  const [isBatteryOptimized, freeByteCount] = await Promise.all([
    systemSettings.isBatteryOptimizationEnabled().catch(() => true),
    fileSystem.getFreeByteCount().catch(() => null),
  ]);
  return { isBatteryOptimized, freeByteCount };
}
