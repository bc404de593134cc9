/** The extremes of the force around time `t`. For a single sample, both are equal. */
export interface SegmentPoint {
  t: number;
  minKn: number;
  maxKn: number;
}

/** Points in time order with no gap between them. A line breaks between segments. */
export type ChartSegment = readonly SegmentPoint[];

export interface ChartThreshold {
  forceKn: number;
  label: string;
}

export interface ForceRange {
  minKn: number;
  maxKn: number;
}

export interface ChartMark {
  t: number;
  kind: 'alarm' | 'note';
}

/** In points, with y growing downward. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}
