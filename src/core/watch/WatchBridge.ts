import { translate } from '../../i18n';
import type { Clock } from '../../services/Clock';
import type { WatchChannel } from '../../services/WatchChannel';
import { createWatchStatusStore } from '../../store/watchStatusStore';
import {
  WATCH_LISTEN_INTERVAL_MS,
  WATCH_SNAPSHOT_INTERVAL_MS,
  watchCommandHeaderSchema,
  watchMessageSchema,
  type PhoneMessage,
  type WatchAction,
} from '../../types/watch';
import { parseJson } from '../storage/parseJson';
import type { Scheduler } from '../time/Scheduler';
import { createSnapshot, type WatchDependencies } from './createSnapshot';
import { runAction, type RefusalReason } from './runAction';

/** Outlasts one missed `listen` message. */
const LISTEN_TIMEOUT_MS = 2.5 * WATCH_LISTEN_INTERVAL_MS;
const MAX_MESSAGE_LENGTH = 4096;
const REMEMBERED_COMMAND_COUNT = 100;

interface Dependencies extends WatchDependencies {
  channel: WatchChannel;
  clock: Clock;
  scheduler: Scheduler;
}

/** The phone's side of the watch protocol. It sends nothing while no watch is listening. */
export class WatchBridge {
  readonly store = createWatchStatusStore();
  /** By command id, oldest first. A repeated command gets its first result and does not run again. */
  private readonly results = new Map<string, Promise<RefusalReason>>();
  private lastMessageAtMs = -Infinity;
  private lastSnapshotAtMs = -Infinity;
  /** The devices that the last snapshot showed as live. */
  private liveDeviceIds: readonly string[] = [];

  constructor(private readonly dependencies: Dependencies) {
    dependencies.channel.onMessage(text => this.handleMessage(text));
    dependencies.scheduler.onTick(nowMs => this.updateListener(nowMs));
  }

  async refreshAvailability(): Promise<void> {
    this.store.setState({
      availability: await this.dependencies.channel.getAvailability(),
    });
  }

  private handleMessage(text: string): void {
    if (text.length > MAX_MESSAGE_LENGTH) {
      return;
    }
    const message = parseJson(text, watchMessageSchema);
    if (message === null) {
      this.refuseMalformedCommand(text);
      return;
    }
    this.lastMessageAtMs = this.dependencies.clock.getMonotonicMs();
    // The tick is paused while the phone is idle in the background, so answer here too.
    this.updateListener(this.lastMessageAtMs);
    if (message.type === 'command') {
      void this.answerCommand(message.commandId, message.action);
    }
  }

  private refuseMalformedCommand(text: string): void {
    const header = parseJson(text, watchCommandHeaderSchema);
    if (header) {
      const refusalReason = translate('watch.refusals.notUnderstood');
      this.sendMessage({
        type: 'result',
        commandId: header.commandId,
        refusalReason,
      });
    }
  }

  private async answerCommand(
    commandId: string,
    action: WatchAction,
  ): Promise<void> {
    const result =
      this.results.get(commandId) ?? runAction(this.dependencies, action);
    this.results.set(commandId, result);
    if (this.results.size > REMEMBERED_COMMAND_COUNT) {
      const [oldestId] = this.results.keys();
      this.results.delete(oldestId);
    }
    const refusalReason = await result;
    // The snapshot goes first, so that the watch shows the change when the confirmation arrives.
    this.sendSnapshot();
    this.sendMessage({ type: 'result', commandId, refusalReason });
  }

  private updateListener(nowMs: number): void {
    const isListening = nowMs - this.lastMessageAtMs < LISTEN_TIMEOUT_MS;
    if (isListening !== this.store.getState().isListening) {
      this.store.setState({ isListening });
    }
    if (isListening && this.isSnapshotDue(nowMs)) {
      this.sendSnapshot();
    }
  }

  /** A value that turns stale does not wait for the interval, or the watch would show it as live for 1.5 s. */
  private isSnapshotDue(nowMs: number): boolean {
    const { devices } = this.dependencies;
    return (
      nowMs - this.lastSnapshotAtMs >= WATCH_SNAPSHOT_INTERVAL_MS ||
      this.liveDeviceIds.some(
        id => devices.getLiveValue(id)?.freshness !== 'live',
      )
    );
  }

  private sendSnapshot(): void {
    this.lastSnapshotAtMs = this.dependencies.clock.getMonotonicMs();
    const snapshot = createSnapshot(this.dependencies);
    this.liveDeviceIds = snapshot.devices
      .filter(device => device.status === 'live')
      .map(device => device.id);
    this.sendMessage(snapshot);
  }

  private sendMessage(message: PhoneMessage): void {
    this.dependencies.channel.sendMessage(JSON.stringify(message));
  }
}
