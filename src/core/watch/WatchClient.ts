import { translate } from '../../i18n';
import type { AppLifecycle } from '../../services/AppLifecycle';
import type { Clock } from '../../services/Clock';
import type { Vibrator } from '../../services/Vibrator';
import type { WatchChannel } from '../../services/WatchChannel';
import { createWatchClientStore } from '../../store/watchClientStore';
import {
  phoneMessageSchema,
  WATCH_COMMAND_TIMEOUT_MS,
  WATCH_LISTEN_INTERVAL_MS,
  WATCH_STALE_AFTER_MS,
  WATCH_UNREACHABLE_AFTER_MS,
  type WatchAction,
  type WatchMessage,
  type WatchSnapshot,
} from '../../types/watch';
import { createId } from '../storage/createId';
import { parseJson } from '../storage/parseJson';
import { Scheduler } from '../time/Scheduler';

const RETRY_INTERVAL_MS = 500;

export interface WatchServices {
  appLifecycle: AppLifecycle;
  channel: WatchChannel;
  clock: Clock;
  vibrator: Vibrator;
}

interface PendingCommand {
  action: WatchAction;
  timeoutAtMs: number;
}

/** The Wear OS app's side of the watch protocol. It holds only what the phone confirmed. */
export class WatchClient {
  readonly store = createWatchClientStore();
  private readonly scheduler: Scheduler;
  private readonly pendingCommands = new Map<string, PendingCommand>();
  private lastSnapshotAtMs = 0;

  constructor(private readonly services: WatchServices) {
    const { appLifecycle, channel, clock } = services;
    this.scheduler = new Scheduler(clock);
    this.scheduler.onTick(nowMs => this.checkSnapshotAge(nowMs));
    this.scheduler.runEvery(WATCH_LISTEN_INTERVAL_MS, () =>
      this.sendMessage({ type: 'listen' }),
    );
    this.scheduler.runEvery(RETRY_INTERVAL_MS, nowMs =>
      this.retryCommands(nowMs),
    );
    channel.onMessage(text => this.handleMessage(text));
    appLifecycle.onChange(isForeground => this.setListening(isForeground));
    this.setListening(appLifecycle.isForeground());
  }

  sendAction(action: WatchAction): void {
    const { clock } = this.services;
    const commandId = createId(clock.getWallTimeMs());
    this.pendingCommands.set(commandId, {
      action,
      timeoutAtMs: clock.getMonotonicMs() + WATCH_COMMAND_TIMEOUT_MS,
    });
    this.store.setState({ hasPendingCommand: true });
    this.sendMessage({ type: 'command', commandId, action });
  }

  dismissRefusal(): void {
    this.store.setState({ refusalReason: null });
  }

  /** Drops the snapshot either way, so that no value from before a pause is shown after it. */
  private setListening(shouldListen: boolean): void {
    this.scheduler.setRunning(shouldListen);
    this.lastSnapshotAtMs = this.services.clock.getMonotonicMs();
    this.store.setState({ phone: 'connecting' });
    if (shouldListen) {
      this.sendMessage({ type: 'listen' });
    }
  }

  private handleMessage(text: string): void {
    const message = parseJson(text, phoneMessageSchema);
    if (message?.type === 'result') {
      this.finishCommand(message.commandId, message.refusalReason);
    } else if (message && this.services.appLifecycle.isForeground()) {
      this.applySnapshot(message);
    }
  }

  private applySnapshot(snapshot: WatchSnapshot): void {
    const { phone } = this.store.getState();
    const knownAlertIds =
      typeof phone === 'string' ? [] : phone.alerts.map(alert => alert.id);
    if (snapshot.alerts.some(alert => !knownAlertIds.includes(alert.id))) {
      this.services.vibrator.vibrate('alarm');
    }
    this.lastSnapshotAtMs = this.services.clock.getMonotonicMs();
    this.store.setState({ phone: snapshot });
  }

  private checkSnapshotAge(nowMs: number): void {
    const { phone } = this.store.getState();
    const ageMs = nowMs - this.lastSnapshotAtMs;
    if (phone !== 'unreachable' && ageMs >= WATCH_UNREACHABLE_AFTER_MS) {
      this.store.setState({ phone: 'unreachable' });
      this.services.vibrator.vibrate('pulse');
    } else if (
      typeof phone !== 'string' &&
      ageMs > WATCH_STALE_AFTER_MS &&
      hasLiveDevice(phone)
    ) {
      this.store.setState({ phone: markStale(phone) });
    }
  }

  private retryCommands(nowMs: number): void {
    this.pendingCommands.forEach(({ action, timeoutAtMs }, commandId) => {
      if (nowMs < timeoutAtMs) {
        this.sendMessage({ type: 'command', commandId, action });
      } else {
        this.finishCommand(commandId, translate('watch.refusals.noAnswer'));
      }
    });
  }

  private finishCommand(commandId: string, refusalReason: string | null): void {
    if (this.pendingCommands.delete(commandId)) {
      this.store.setState(state => ({
        hasPendingCommand: this.pendingCommands.size > 0,
        refusalReason: refusalReason ?? state.refusalReason,
      }));
    }
  }

  private sendMessage(message: WatchMessage): void {
    this.services.channel.sendMessage(JSON.stringify(message));
  }
}

function hasLiveDevice(snapshot: WatchSnapshot): boolean {
  return snapshot.devices.some(device => device.status === 'live');
}

function markStale(snapshot: WatchSnapshot): WatchSnapshot {
  return {
    ...snapshot,
    devices: snapshot.devices.map(device =>
      device.status === 'live' ? { ...device, status: 'stale' } : device,
    ),
  };
}
