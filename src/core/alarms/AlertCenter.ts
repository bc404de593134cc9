import type { Clock } from '../../services/Clock';
import { createAlertStore } from '../../store/alertStore';
import type { AlertKind } from '../../types/alert';
import { Emitter } from '../events/Emitter';
import type { Scheduler } from '../time/Scheduler';
import type { AlertChannels } from './AlertChannels';
import type { AlertHistory } from './AlertHistory';
import type { AlertRequest } from './AlertRequest';
import {
  areForcesComparable,
  chooseExtremeKn,
  summarizeAlerts,
} from './alertSummary';

const REPEAT_INTERVAL_MS = 5000;
const DURATION_UPDATE_INTERVAL_MS = 1000;

/**
 * An unacknowledged alert that recurs within this time of its end joins its
 * history entry, and it signals at most once in this time.
 */
const GROUPING_WINDOWS_MS: Record<AlertKind, number> = {
  alarm: 1000,
  fault: 30_000,
  notice: 0,
};

/** The newest history entry of a key, while it is ongoing or unacknowledged. Times are monotonic. */
interface Episode {
  request: AlertRequest;
  readonly entryId: string;
  readonly startedAtMs: number;
  endedAtMs: number | null;
  occurrenceCount: number;
  extremeKn: number | null;
  isAcknowledged: boolean;
  signaledAtMs: number;
  isSignalPending: boolean;
}

interface Dependencies {
  alertHistory: AlertHistory;
  channels: AlertChannels;
  clock: Clock;
  scheduler: Scheduler;
}

/** Through it, any feature raises a banner, history entry, sound, vibration, toast and notification. */
export class AlertCenter {
  readonly store = createAlertStore();
  readonly acknowledgements = new Emitter<{ key: string; targetId?: string }>();
  private readonly episodes = new Map<string, Episode>();

  constructor(private readonly dependencies: Dependencies) {
    const { alertHistory, scheduler } = dependencies;
    this.publishAlerts();
    scheduler.onTick(nowMs =>
      this.episodes.forEach(episode => this.signalIfDue(episode, nowMs)),
    );
    scheduler.runEvery(DURATION_UPDATE_INTERVAL_MS, () =>
      this.episodes.forEach(episode => {
        if (episode.endedAtMs === null) {
          this.saveEpisode(episode);
        }
      }),
    );
    alertHistory.store.subscribe(() => this.publishAlerts());
  }

  /**
   * Starts a condition that lasts until `resolve`. Its banner stays until
   * `acknowledge`. For a frame, pass its timestamp as `atMs`: frames arrive in batches.
   */
  raise(request: AlertRequest, atMs = this.getNowMs()): void {
    this.resolve(request.key, atMs);
    const previous = this.episodes.get(request.key);
    const windowMs = GROUPING_WINDOWS_MS[request.kind];
    if (
      previous &&
      atMs - (previous.endedAtMs ?? atMs) < windowMs &&
      areForcesComparable(previous.request.message, request.message)
    ) {
      previous.request = request;
      previous.endedAtMs = null;
      previous.occurrenceCount++;
      previous.isSignalPending = true;
      this.signalIfDue(previous, this.getNowMs());
      this.saveEpisode(previous);
    } else {
      this.dependencies.channels.signal(request);
      this.startEpisode(request, atMs);
    }
  }

  /** For an event without a duration, such as a result. */
  raiseMomentary(request: AlertRequest): void {
    const nowMs = this.getNowMs();
    this.raise(request, nowMs);
    this.resolve(request.key, nowMs);
  }

  /** Ends the condition. Does nothing unless `key` is ongoing. */
  resolve(key: string, atMs = this.getNowMs()): void {
    const episode = this.episodes.get(key);
    if (episode?.endedAtMs === null) {
      episode.endedAtMs = atMs;
      this.saveEpisode(episode);
      this.removeIfFinished(episode);
    }
  }

  /** Keeps the most extreme force of an ongoing alert for its banner and history entry. */
  reportForce(key: string, forceKn: number): void {
    const episode = this.episodes.get(key);
    if (episode?.endedAtMs === null) {
      const { message } = episode.request;
      const extremeKn = chooseExtremeKn(message, episode.extremeKn, forceKn);
      if (extremeKn !== episode.extremeKn) {
        episode.extremeKn = extremeKn;
        this.saveEpisode(episode);
      }
    }
  }

  acknowledge(key: string): void {
    const { alertHistory, channels, clock } = this.dependencies;
    const episode = this.episodes.get(key);
    if (episode?.isAcknowledged) {
      return;
    }
    if (episode) {
      episode.isAcknowledged = true;
      this.removeIfFinished(episode);
    }
    alertHistory.acknowledgeEntries(key, clock.getWallTimeMs());
    channels.cancelNotification(key);
    if (this.store.getState().alerts.length === 0) {
      channels.stopSounds();
    }
    this.acknowledgements.emit({ key, targetId: episode?.request.targetId });
  }

  acknowledgeAll(): void {
    this.store.getState().alerts.forEach(({ key }) => this.acknowledge(key));
  }

  /** True while an alert needs the tick in order to repeat. */
  isRepeating(): boolean {
    return [...this.episodes.values()].some(
      ({ request, isAcknowledged }) => request.repeat && !isAcknowledged,
    );
  }

  private startEpisode(request: AlertRequest, startedAtMs: number): void {
    const { alertHistory, clock } = this.dependencies;
    const { key, kind, message } = request;
    const extremeKn = 'forceKn' in message ? message.forceKn : null;
    const entry = alertHistory.addEntry({
      key,
      kind,
      message,
      startedAt: clock.getWallTimeMs(),
      durationMs: 0,
      status: 'ongoing',
      occurrenceCount: 1,
      extremeKn,
      acknowledgedAt: null,
    });
    this.episodes.set(key, {
      request,
      entryId: entry.id,
      startedAtMs,
      endedAtMs: null,
      occurrenceCount: 1,
      extremeKn,
      isAcknowledged: false,
      signaledAtMs: this.getNowMs(),
      isSignalPending: false,
    });
  }

  /** A grouped occurrence that outlasts the window still signals, so a lasting fault is never silent. */
  private signalIfDue(episode: Episode, nowMs: number): void {
    const { request } = episode;
    const elapsedMs = nowMs - episode.signaledAtMs;
    const isPendingDue =
      episode.isSignalPending &&
      episode.endedAtMs === null &&
      elapsedMs >= GROUPING_WINDOWS_MS[request.kind];
    const isRepeatDue = request.repeat && elapsedMs >= REPEAT_INTERVAL_MS;
    if (!episode.isAcknowledged && (isPendingDue || isRepeatDue)) {
      episode.signaledAtMs = nowMs;
      episode.isSignalPending = false;
      this.dependencies.channels.signal(request, !isPendingDue);
    }
  }

  private saveEpisode(episode: Episode): void {
    const { endedAtMs, startedAtMs, occurrenceCount, extremeKn } = episode;
    this.dependencies.alertHistory.updateEntry(episode.entryId, {
      message: episode.request.message,
      durationMs: (endedAtMs ?? this.getNowMs()) - startedAtMs,
      status: endedAtMs === null ? 'ongoing' : 'ended',
      occurrenceCount,
      extremeKn,
    });
  }

  private removeIfFinished(episode: Episode): void {
    if (episode.isAcknowledged && episode.endedAtMs !== null) {
      this.episodes.delete(episode.request.key);
    }
  }

  private getNowMs(): number {
    return this.dependencies.clock.getMonotonicMs();
  }

  private publishAlerts(): void {
    const entries = this.dependencies.alertHistory.listEntries();
    this.store.setState({ alerts: summarizeAlerts(entries) });
  }
}
