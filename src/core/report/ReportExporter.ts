import { translate } from '../../i18n';
import type { Clock } from '../../services/Clock';
import type { FontLoader } from '../../services/FontLoader';
import type { TaskOptions } from '../../types/analysis';
import type { ExportedFile } from '../../types/export';
import type { FinishedProofTest } from '../../types/proofTest';
import type { Report, ReportSection } from '../../types/report';
import type { LogAnalysis } from '../analysis/LogAnalysis';
import type { CellRegistry } from '../cells/CellRegistry';
import { getDefaultThresholds } from '../chart/logThresholds';
import type { FileExporter } from '../exports/FileExporter';
import type { FileReader } from '../logs/FileReader';
import { FileTaskError } from '../logs/FileTaskError';
import type { LogLibrary } from '../logs/LogLibrary';
import { isSimulatedSession } from '../logs/sessions';
import { getPhotoPath } from '../photos/photoFiles';
import type { SettingsManager } from '../settings/SettingsManager';
import { createYielder } from './createYielder';
import { loadPdfWriter } from './loadPdfWriter';
import type { LogData } from './logBlocks';
import { createLogSection } from './logSection';
import { createSummarySection } from './summarySection';
import { createTestSection } from './testSection';

/** A report holds its photos in memory until it is written. */
export const MAX_REPORT_TEST_COUNT = 50;

/** About one column per point of the printed plot. */
const PRINTED_COLUMN_COUNT = 500;
/** The fonts, or a test with its photo. */
const ESTIMATED_SECTION_BYTE_LENGTH = 1_500_000;

interface Dependencies {
  analysis: LogAnalysis;
  cells: CellRegistry;
  clock: Clock;
  exporter: FileExporter;
  fileReader: FileReader;
  fontLoader: FontLoader;
  logs: LogLibrary;
  settings: SettingsManager;
}

/** Makes PDF reports. Methods reject only with a FileTaskError. */
export class ReportExporter {
  constructor(private readonly dependencies: Dependencies) {}

  /** Takes 1 to MAX_REPORT_TEST_COUNT tests in any order. Several get a summary page. */
  async exportTests(
    unsortedTests: readonly FinishedProofTest[],
    options: TaskOptions = {},
  ): Promise<ExportedFile> {
    const { clock, fileReader, settings } = this.dependencies;
    const { unit } = settings.getSettings();
    const yieldThread = createYielder(clock, options.signal);
    const tests = [...unsortedTests].sort(
      (first, second) => first.startedAt - second.startedAt,
    );
    const hasSummary = tests.length > 1;
    const sections: ReportSection[] = hasSummary
      ? [createSummarySection(tests, unit)]
      : [];
    for (const test of tests) {
      await yieldThread();
      const logData = await this.readLog(test.id, options).catch(
        ignoreMissingFile,
      );
      const photoPath =
        test.photo && getPhotoPath(fileReader.fileSystem, test.photo);
      sections.push(createTestSection({ test, logData, photoPath, unit }));
    }
    const content = {
      title: translate('report.test.title'),
      subject: hasSummary
        ? translate('report.summary.fileTitle')
        : tests[0].item,
      startedAt: tests[0].startedAt,
      isSimulated: tests.some(({ device }) => device.transport === 'sim'),
      sections,
    };
    return this.writeReport(content, options);
  }

  async exportLog(
    sessionId: string,
    options: TaskOptions = {},
  ): Promise<ExportedFile> {
    const { cells, settings } = this.dependencies;
    const { signal } = options;
    const logData = await this.readLog(sessionId, options);
    const { log } = logData;
    const { session, range } = log;
    const thresholds = getDefaultThresholds(session.devices);
    const section = createLogSection({
      ...logData,
      statistics: await log.readStatistics(range, { signal }),
      cells: session.devices.map(({ id }) => cells.getDetails(id)),
      thresholds,
      thresholdTimes: await log.measureThresholds(range, thresholds, {
        signal,
      }),
      unit: settings.getSettings().unit,
    });
    const content = {
      title: translate('report.log.title'),
      subject: session.name,
      startedAt: session.startedAt,
      isSimulated: isSimulatedSession(session),
      sections: [section],
    };
    return this.writeReport(content, options);
  }

  private async readLog(
    sessionId: string,
    { signal }: TaskOptions,
  ): Promise<LogData> {
    const { analysis, logs } = this.dependencies;
    const log = await analysis.openLog(sessionId, { signal });
    return {
      log,
      chart: await log.readChart(log.range, PRINTED_COLUMN_COUNT, { signal }),
      events: await logs.readEvents(sessionId),
    };
  }

  private writeReport(
    content: Omit<Report, 'issuedAt'>,
    { signal, onProgress }: TaskOptions,
  ): Promise<ExportedFile> {
    const { clock, exporter, fileReader, fontLoader } = this.dependencies;
    const report = { ...content, issuedAt: clock.getWallTimeMs() };
    const request = {
      title: report.subject,
      timeMs: report.startedAt,
      isSimulated: report.isSimulated,
      format: 'pdf' as const,
      byteLength: report.sections.length * ESTIMATED_SECTION_BYTE_LENGTH,
    };
    return exporter.createFile(request, async path => {
      const yieldThread = createYielder(clock, signal);
      const writePdf = await loadPdfWriter(yieldThread);
      await writePdf(report, path, {
        fileReader,
        fontLoader,
        yieldThread,
        onProgress,
      });
    });
  }
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof FileTaskError && error.code === 'missingFile') {
    return null;
  }
  throw error;
}
