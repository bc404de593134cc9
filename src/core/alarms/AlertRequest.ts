import type { SoundName } from '../../services/SoundPlayer';
import type { AlertKind, AlertMessage } from '../../types/alert';

export interface AlertRequest {
  /** Identifies the condition. Alerts with different keys never replace each other. */
  key: string;
  kind: AlertKind;
  message: AlertMessage;
  /** The local device or calculation that the alert is about. */
  targetId?: string;
  /** Default: `siren` for an alarm, `fault` for a fault, `chime` for a notice. */
  sound?: SoundName | 'none';
  /** Default: true. */
  vibrate?: boolean;
  /** Posts a notification in the background. Default: true. */
  notify?: boolean;
  /** Signals again until acknowledged. Default: false. */
  repeat?: boolean;
}
