import type { BinaryString } from '../../services/FileSystem';
import { logEventSchema, type LogEvent } from '../../types/log';
import { formatAsciiJson } from '../storage/formatAsciiJson';
import { parseJson } from '../storage/parseJson';

// An event file has one JSON object a line, in ASCII. A gap has two lines: one
// when it starts, and one with `endMs` when it ends.

export function encodeEvent(event: LogEvent): BinaryString {
  return `${formatAsciiJson(event)}\n`;
}

/** Collects the lines of an event file, skipping damaged ones. */
export class EventDecoder {
  private readonly events: LogEvent[] = [];
  private readonly openGaps = new Map<string, { endMs: number | null }>();

  addLine(line: BinaryString): void {
    const event = parseJson(line, logEventSchema);
    if (event?.type === 'gap') {
      this.addGap(event);
    } else if (event) {
      this.events.push(event);
    }
  }

  /** In time order. A gap is written later than it starts. */
  listEvents(): LogEvent[] {
    return this.events.sort((first, second) => first.t - second.t);
  }

  private addGap(event: LogEvent & { type: 'gap' }): void {
    const openGap = this.openGaps.get(event.deviceId);
    this.openGaps.delete(event.deviceId);
    if (openGap && event.endMs !== null) {
      openGap.endMs = event.endMs;
      return;
    }
    this.events.push(event);
    if (event.endMs === null) {
      this.openGaps.set(event.deviceId, event);
    }
  }
}
