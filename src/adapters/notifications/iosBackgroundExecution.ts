import NativeMonitoring from '@tautline/monitoring';
import type { BackgroundExecution } from '../../services/BackgroundExecution';

export const iosBackgroundExecution: BackgroundExecution = {
  startService: async () => {},
  stopService: async () => {},
  beginBackgroundTask: () => NativeMonitoring.beginBackgroundTask(),
  endBackgroundTask: () => NativeMonitoring.endBackgroundTask(),
};
