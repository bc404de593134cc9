import type { ChartSegment } from '../../types/chart';

export interface Projection {
  getX(t: number): number;
  getY(forceKn: number): number;
}

interface Column {
  x: number;
  minKn: number;
  maxKn: number;
}

/** Single samples get a dot when they lie at least this far apart. */
const MIN_DOT_SPACING = 8;

/** A line with round caps draws this as a dot. Android skips a line of zero length. */
const DOT_COMMAND = 'h0.01';

function formatVertex(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Merges the points of each one-point-wide column into their extremes. */
function getColumns(segment: ChartSegment, { getX }: Projection): Column[] {
  const columns: Column[] = [];
  let column: Column | undefined;
  for (const { t, minKn, maxKn } of segment) {
    const x = getX(t);
    if (column && Math.floor(x) === Math.floor(column.x)) {
      column.minKn = Math.min(column.minKn, minKn);
      column.maxKn = Math.max(column.maxKn, maxKn);
    } else {
      column = { x, minKn, maxKn };
      columns.push(column);
    }
  }
  return columns;
}

function getLineVertices(
  segment: ChartSegment,
  projection: Projection,
): string[] {
  const vertices: string[] = [];
  let previousKn = -Infinity;
  const columns = getColumns(segment, projection);
  columns.forEach(({ x, minKn, maxKn }, index) => {
    if (minKn === maxKn) {
      vertices.push(formatVertex(x, projection.getY(maxKn)));
      previousKn = maxKn;
      return;
    }
    // Visiting the nearer extreme first, a quarter step before the other, keeps a slope straight.
    const isRising = previousKn <= (minKn + maxKn) / 2;
    const entryX = x + ((columns[index - 1]?.x ?? x) - x) / 4;
    const exitX = x + ((columns[index + 1]?.x ?? x) - x) / 4;
    previousKn = isRising ? maxKn : minKn;
    vertices.push(
      formatVertex(entryX, projection.getY(isRising ? minKn : maxKn)),
      formatVertex(exitX, projection.getY(previousKn)),
    );
  });
  return vertices;
}

/** An SVG path of straight lines through both extremes of every column, broken between segments. */
export function createLinePath(
  segments: readonly ChartSegment[],
  projection: Projection,
): string {
  return segments
    .map(segment => `M${getLineVertices(segment, projection).join('L')}`)
    .map(path => (path.includes('L') ? path : path + DOT_COMMAND))
    .join('');
}

/** An SVG path of the area between the maxima and `baselineY`. */
export function createAreaPath(
  segments: readonly ChartSegment[],
  projection: Projection,
  baselineY: number,
): string {
  return segments
    .map(segment => {
      const columns = getColumns(segment, projection);
      const vertices = [
        formatVertex(columns[0].x, baselineY),
        ...columns.map(({ x, maxKn }) =>
          formatVertex(x, projection.getY(maxKn)),
        ),
        formatVertex(columns[columns.length - 1].x, baselineY),
      ];
      return `M${vertices.join('L')}Z`;
    })
    .join('');
}

/** An SVG path with a dot on each sample, or an empty one when `samples` are too dense for `width`. */
export function createDotsPath(
  samples: ChartSegment,
  { getX, getY }: Projection,
  width: number,
): string {
  const hasDots =
    samples.length * MIN_DOT_SPACING <= width &&
    samples.every(({ minKn, maxKn }) => minKn === maxKn);
  return hasDots
    ? samples
        .map(({ t, maxKn }) => formatVertex(getX(t), getY(maxKn)))
        .map(vertex => `M${vertex}${DOT_COMMAND}`)
        .join('')
    : '';
}
