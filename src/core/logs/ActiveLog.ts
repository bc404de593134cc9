import { translate } from '../../i18n';
import type { LogEnd, LogProgress, LogSession } from '../../types/log';
import type { LogLibrary } from './LogLibrary';
import type { Recording, RecordingPart } from './Recording';
import { createSession } from './sessions';

/** Android's file reads use signed 32-bit positions, so a log stays well below 2 GiB. */
const MAX_CSV_BYTE_LENGTH = 2 ** 30;

interface Dependencies {
  logs: LogLibrary;
  /** Called when the session id or the progress has changed. */
  onChange(): void;
  /** Called once, when the recording takes no more frames. */
  onRelease(): void;
  onEnd(end: LogEnd): void;
  maxCsvByteLength?: number;
}

/** The life cycle of a started recording. It stores metadata only when a session starts, changes or ends. */
export class ActiveLog {
  private finishing: Promise<void> | null = null;
  private decimatedCount = 0;

  constructor(
    readonly recording: Recording,
    private readonly name: string,
    private readonly dependencies: Dependencies,
  ) {
    this.addSession(name);
  }

  getSessionId(): string {
    return this.recording.part.sessionId;
  }

  getProgress(): LogProgress {
    const { writer, startedAt } = this.recording.part;
    return {
      durationMs: this.recording.getNowMs() - startedAt,
      sampleCount: writer.totals.sampleCount,
      peakKn: writer.totals.peakKn,
      diskByteLength: writer.getDiskByteLength(),
      eventCount: writer.eventLineCount,
    };
  }

  /** The once-a-second write. */
  async writeSettledRows(): Promise<void> {
    const { maxCsvByteLength = MAX_CSV_BYTE_LENGTH } = this.dependencies;
    this.recording.drainSettledRows();
    this.saveDecimation();
    if (this.recording.part.writer.encoder.byteLength >= maxCsvByteLength) {
      await this.continueInNewSession();
    } else {
      await this.writePending();
    }
  }

  async writeReceivedRows(): Promise<void> {
    this.recording.drainReceivedRows();
    await this.writePending();
  }

  /** Resolves to false when the log has failed. */
  async writePending(): Promise<boolean> {
    const { part } = this.recording;
    const isWritten = await part.writer.writePending();
    if (isWritten) {
      this.dependencies.onChange();
    } else if (part === this.recording.part) {
      await this.stop();
    }
    return isWritten;
  }

  /** Safe to call twice. */
  stop(): Promise<void> {
    if (this.finishing === null) {
      const { recording } = this;
      recording.drainAllRows();
      this.finishing = this.finishPart(
        recording.part,
        recording.getNowMs(),
        null,
      );
      this.dependencies.onRelease();
    }
    return this.finishing;
  }

  private async continueInNewSession(): Promise<void> {
    const fullPart = this.recording.part;
    this.recording.startNextPart();
    const { writer, number, startedAt, sessionId } = this.recording.part;
    void writer.createFiles();
    this.addSession(
      translate('logs.continuedName', { name: this.name, partNumber: number }),
    );
    this.dependencies.onChange();
    await this.finishPart(fullPart, startedAt, sessionId);
  }

  private addSession(name: string): void {
    const { part, options } = this.recording;
    this.dependencies.logs.addSession(
      createSession({
        id: part.sessionId,
        name,
        startedAt: part.startedAt,
        devices: this.recording.listDevices(),
        sampleRateHz: options.sampleRateHz,
      }),
    );
  }

  /** A link's rate is known only from its frames. */
  private saveDecimation(): void {
    const decimatedCount = this.recording.channels.filter(
      channel => channel.isDecimated,
    ).length;
    if (decimatedCount !== this.decimatedCount) {
      this.decimatedCount = decimatedCount;
      this.dependencies.logs.updateSession(this.getSessionId(), {
        devices: this.recording.listDevices(),
      });
    }
  }

  private async finishPart(
    { sessionId, startedAt, writer }: RecordingPart,
    endMs: number,
    nextSessionId: string | null,
  ): Promise<void> {
    const isWritten = await writer.writePending();
    const { rowsEndMs, ...totals } = writer.totals;
    const changes: Partial<LogSession> = {
      ...totals,
      state: isWritten ? 'stopped' : 'failed',
      failureReason: writer.failureReason,
      endedAt: writer.hasWriteFailed ? (rowsEndMs ?? startedAt) : endMs,
      devices: this.recording.listDevices(),
      diskByteLength: writer.getDiskByteLength(),
    };
    const session = this.dependencies.logs.updateSession(sessionId, changes);
    if (session) {
      this.dependencies.onEnd({ session, nextSessionId });
    }
  }
}
