import { encodeJsonFrame } from '../webSocket/frames';
import type { ServerConnection } from '../webSocket/ServerConnection';
import type { MessageSchedule } from './MessageSchedule';

const MAX_MESSAGES_PER_SECOND = 20;
const HELLO_FRAME = encodeJsonFrame({ type: 'hello' });

/** Sends each client at most one message a tick. All clients share one schedule, so a message is encoded once. */
export class Broadcaster {
  private readonly initializedClients = new WeakSet<ServerConnection>();
  /** The times of the latest sends, oldest first. Ticks can arrive in a burst, so they do not bound the rate. */
  private readonly sendTimesMs: number[] = Array(MAX_MESSAGES_PER_SECOND).fill(
    -Infinity,
  );

  constructor(private readonly schedule: MessageSchedule) {}

  sendNextMessage(clients: readonly ServerConnection[], nowMs: number): void {
    if (clients.length === 0 || nowMs - this.sendTimesMs[0] < 1000) {
      return;
    }
    const newClients = clients.filter(
      client => !this.initializedClients.has(client),
    );
    const scheduled = this.schedule.takeMessage(nowMs);
    if (scheduled) {
      const { message, isUrgent } = scheduled;
      const frame = encodeJsonFrame({
        ...message,
        sentAtMs: Math.round(nowMs),
      });
      clients
        .filter(client => this.initializedClients.has(client))
        .filter(client => isUrgent || !client.isCongested())
        .forEach(client => client.sendFrame(frame));
    }
    for (const client of newClients) {
      this.initializedClients.add(client);
      client.sendFrame(HELLO_FRAME);
      this.schedule.resendEverything();
    }
    if (scheduled || newClients.length > 0) {
      this.sendTimesMs.shift();
      this.sendTimesMs.push(nowMs);
    }
  }
}
