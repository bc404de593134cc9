import type { TimeRange } from './analysis';
import type {
  ChartMark,
  ChartSegment,
  ChartThreshold,
  ForceRange,
} from './chart';
import type { Slot } from './device';
import type { ForceUnit } from './units';

// What a report says, as formatted text. core/report/pdf lays it out.

export type ReportTone = 'success' | 'danger' | 'warning';

export type TableCell = string | { text: string; tone: ReportTone };

export interface TitleBlock {
  type: 'title';
  text: string;
}

export interface VerdictBlock {
  type: 'verdict';
  tone: ReportTone;
  label: string;
  reason: string;
}

export interface FieldGroup {
  heading: string;
  fields: [label: string, value: TableCell][];
}

/** Groups side by side. */
export interface FieldsBlock {
  type: 'fields';
  groups: FieldGroup[];
}

export interface TableBlock {
  type: 'table';
  heading: string;
  /** The widths are in proportion to `weight`. */
  columns: { label: string; weight: number }[];
  rows: TableCell[][];
}

export interface ParagraphBlock {
  type: 'paragraph';
  text: string;
  tone?: ReportTone;
}

export interface ChartBlock {
  type: 'chart';
  axisLabel: string;
  unit: ForceUnit;
  timeRange: TimeRange;
  series: { label: string; slot: Slot; segments: ChartSegment[] }[];
  thresholds: ChartThreshold[];
  gaps: TimeRange[];
  marks: ChartMark[];
  targetBand?: ForceRange;
  hold?: TimeRange;
}

export interface PhotoBlock {
  type: 'photo';
  /** Absolute. */
  path: string;
}

export interface SignatureBlock {
  type: 'signature';
  /** Stays on the page of the signature. */
  statement: string;
  name: string;
}

export type ReportBlock =
  | TitleBlock
  | VerdictBlock
  | FieldsBlock
  | TableBlock
  | ParagraphBlock
  | ChartBlock
  | PhotoBlock
  | SignatureBlock;

/** Starts on a new page. */
export interface ReportSection {
  /** Heads each of the section's pages. */
  reference: string;
  blocks: ReportBlock[];
}

export interface Report {
  /** The kind of report. Heads every page. */
  title: string;
  /** What the report is about. Names the file. */
  subject: string;
  /** Epoch milliseconds. */
  startedAt: number;
  issuedAt: number;
  /** True when any of its data is simulated. */
  isSimulated: boolean;
  sections: ReportSection[];
}
