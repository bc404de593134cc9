import { translate } from '../../../i18n';
import type { AlertCenter } from '../../alarms/AlertCenter';
import type { AlertRequest } from '../../alarms/AlertRequest';
import type { RemoteCondition } from './remoteConditions';
import type { SenderClock } from './SenderClock';
import type { ConnectionStatus } from './SenderConnection';

const CONNECTION_KEY = 'repeater/connection';
/** Removed targets are remembered, so that one that returns does not sound its old alarms again. */
const MAX_REMEMBERED_TARGET_COUNT = 64;

/** The occurrence id of each condition in a target's last report, by alert key. */
type Occurrences = Map<string, string>;

/** Raises the sender's alarms, and the loss of the sender, on this phone. */
export class RemoteAlerts {
  private readonly occurrencesByTarget = new Map<string, Occurrences>();
  private firstConnectedAtMs = Infinity;

  constructor(
    private readonly alerts: AlertCenter,
    private readonly isMuted: () => boolean,
  ) {}

  reportStatus(status: ConnectionStatus, nowMs: number): void {
    const wasConnected = this.firstConnectedAtMs <= nowMs;
    if (status === 'connected') {
      this.firstConnectedAtMs = Math.min(this.firstConnectedAtMs, nowMs);
      this.alerts.resolve(CONNECTION_KEY);
    } else if (status !== 'connecting' && (status !== 'full' || wasConnected)) {
      this.raiseAlert(CONNECTION_KEY, {
        kind: 'fault',
        message: {
          title: translate(`repeater.receiver.status.${status}`),
          body: translate('repeater.alerts.notMonitoring'),
        },
      });
    }
  }

  /**
   * Raises each occurrence once. One from before the first connection is raised
   * only while it still needs attention; one from a later dropout always is.
   */
  reportConditions(
    targetId: string,
    conditions: RemoteCondition[],
    senderClock: SenderClock,
  ): void {
    const previous = this.occurrencesByTarget.get(targetId);
    const current: Occurrences = new Map();
    for (const condition of conditions) {
      const { request, occurrenceId, startedAtMs, isOngoing } = condition;
      const key = `repeater/${targetId}/${request.key}`;
      const isRecent =
        startedAtMs !== null &&
        senderClock.convertToLocalMs(startedAtMs) >= this.firstConnectedAtMs;
      const needsAttention = isOngoing && !condition.isAcknowledged;
      if (previous?.get(key) !== occurrenceId && (isRecent || needsAttention)) {
        this.raiseAlert(key, request);
      }
      if ('forceKn' in request.message) {
        this.alerts.reportForce(key, request.message.forceKn);
      }
      if (!isOngoing) {
        this.alerts.resolve(key);
      }
      current.set(key, occurrenceId);
    }
    previous?.forEach((_, key) => {
      if (!current.has(key)) {
        this.alerts.resolve(key);
      }
    });
    this.occurrencesByTarget.set(targetId, current);
  }

  /** Ends the conditions of removed targets. Their banners stay until acknowledged. */
  retainTargets(shouldRetain: (targetId: string) => boolean): void {
    this.occurrencesByTarget.forEach((occurrences, targetId) => {
      if (!shouldRetain(targetId)) {
        occurrences.forEach((_, key) => this.alerts.resolve(key));
        if (this.occurrencesByTarget.size > MAX_REMEMBERED_TARGET_COUNT) {
          this.occurrencesByTarget.delete(targetId);
        }
      }
    });
  }

  /** Disconnecting is the user's answer to a connection alert. */
  close(): void {
    this.retainTargets(() => false);
    this.alerts.resolve(CONNECTION_KEY);
    if (
      this.alerts.store
        .getState()
        .alerts.some(({ key }) => key === CONNECTION_KEY)
    ) {
      this.alerts.acknowledge(CONNECTION_KEY);
    }
  }

  private raiseAlert(key: string, request: Omit<AlertRequest, 'key'>): void {
    const { isMuted } = this;
    const { kind, message, sound, vibrate, repeat } = request;
    this.alerts.raise({
      key,
      kind,
      message,
      vibrate,
      repeat,
      // A getter, so that the mute also applies to an alarm that is already repeating.
      get sound() {
        return isMuted() ? 'none' : sound;
      },
    });
  }
}
