import type { SenderMessage } from '../../../types/repeaterProtocol';
import { MessageBuilder, type MessageSources } from './MessageBuilder';

/** Screens update ten times a second, so an unchanged topic needs no more. */
const MIN_REPEAT_INTERVAL_MS = 100;
/** After this a topic competes with state changes, so a flapping alarm cannot starve it. */
const MAX_REPEAT_INTERVAL_MS = 400;
const HEARTBEAT_INTERVAL_MS = 1000;

/** One device, or all shared calculations together. */
interface Topic {
  targetIds: string[];
  createMessage(): SenderMessage | null;
  sentAtMs: number;
  hasChanged: boolean;
}

export interface ScheduledMessage {
  message: SenderMessage;
  /** A state change, which even a congested client must receive. */
  isUrgent: boolean;
}

/** Chooses the next message: the list of targets, then state changes, then each topic in turn. */
export class MessageSchedule {
  private readonly builder: MessageBuilder;
  private topics: Topic[] = [];
  private haveTargetsChanged = true;
  private lastMessageAtMs = -Infinity;

  constructor(private readonly sources: MessageSources) {
    const { alarms, calculations, devices } = sources;
    this.builder = new MessageBuilder(sources);
    devices.store.subscribe(() => this.resendEverything());
    calculations.store.subscribe((state, previous) => {
      if (state.calculations !== previous.calculations) {
        this.resendEverything();
      }
    });
    alarms.store.subscribe((state, previous) => {
      if (state.rules !== previous.rules) {
        this.resendEverything();
      }
    });
    alarms.events.subscribe(({ targetId }) => {
      const topic = this.findTopic(targetId);
      if (topic) {
        topic.hasChanged = true;
      }
    });
  }

  resendEverything(): void {
    this.haveTargetsChanged = true;
  }

  takeMessage(nowMs: number): ScheduledMessage | null {
    const scheduled = this.haveTargetsChanged
      ? this.takeTargetsMessage()
      : (this.takeTopicMessage(nowMs) ?? this.takeHeartbeat(nowMs));
    if (scheduled) {
      this.lastMessageAtMs = nowMs;
    }
    return scheduled;
  }

  private takeTargetsMessage(): ScheduledMessage {
    const { builder, sources } = this;
    const calculationIds = builder.listSharedCalculations().map(({ id }) => id);
    const topics = sources.devices
      .listDevices()
      .map(({ id }) =>
        this.createTopic([id], () => builder.createDeviceMessage(id)),
      );
    if (calculationIds.length > 0) {
      topics.push(
        this.createTopic(calculationIds, () =>
          builder.createCalculationsMessage(),
        ),
      );
    }
    this.topics = topics;
    this.haveTargetsChanged = false;
    return { message: builder.createTargetsMessage(), isUrgent: true };
  }

  private takeTopicMessage(nowMs: number): ScheduledMessage | null {
    const byAge = [...this.topics].sort((a, b) => a.sentAtMs - b.sentAtMs);
    const topic =
      byAge.find(
        ({ hasChanged, sentAtMs }) =>
          hasChanged || nowMs - sentAtMs >= MAX_REPEAT_INTERVAL_MS,
      ) ??
      byAge.find(({ sentAtMs }) => nowMs - sentAtMs >= MIN_REPEAT_INTERVAL_MS);
    const message = topic?.createMessage();
    if (!topic || !message) {
      return null;
    }
    const isUrgent = topic.hasChanged;
    topic.hasChanged = false;
    topic.sentAtMs = nowMs;
    return { message, isUrgent };
  }

  private takeHeartbeat(nowMs: number): ScheduledMessage | null {
    return nowMs - this.lastMessageAtMs >= HEARTBEAT_INTERVAL_MS
      ? { message: { type: 'heartbeat' }, isUrgent: false }
      : null;
  }

  private createTopic(
    targetIds: string[],
    createMessage: Topic['createMessage'],
  ): Topic {
    const sentAtMs = this.findTopic(targetIds[0])?.sentAtMs ?? 0;
    return { targetIds, createMessage, sentAtMs, hasChanged: true };
  }

  private findTopic(targetId: string): Topic | undefined {
    return this.topics.find(topic => topic.targetIds.includes(targetId));
  }
}
