type Coordinates = readonly [x: number, y: number];

const BEAM_Y = 0.13;
const TRUSS_TOP_Y = 0.78;
const TRUSS_BOTTOM_Y = 0.86;
const TRUSS_LEFT_X = 0.1;
const TRUSS_WIDTH = 0.8;
const BRACE_COUNT = 20;

/** Draws a truss that hangs from a roof beam by two drops and a bridle. */
export function drawSamplePicture(
  context: CanvasRenderingContext2D,
  width: number,
  height: number,
): void {
  const sky = context.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, '#5b6b84');
  sky.addColorStop(1, '#222833');
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);
  context.lineJoin = 'round';

  const drawLine = (thickness: number, ...vertices: Coordinates[]): void => {
    context.lineWidth = thickness * Math.min(width, height);
    context.beginPath();
    vertices.forEach(([x, y]) => context.lineTo(x * width, y * height));
    context.stroke();
  };

  context.strokeStyle = '#aab4c6';
  [BEAM_Y - 0.04, BEAM_Y].forEach(y => drawLine(0.015, [0, y], [1, y]));

  context.strokeStyle = '#e4e8ef';
  [0.2, 0.8].forEach(x => drawLine(0.006, [x, BEAM_Y], [x, TRUSS_TOP_Y]));
  drawLine(0.006, [0.36, BEAM_Y], [0.5, 0.5], [0.64, BEAM_Y]);
  drawLine(0.006, [0.5, 0.5], [0.5, TRUSS_TOP_Y]);

  context.strokeStyle = '#c3cad8';
  [TRUSS_TOP_Y, TRUSS_BOTTOM_Y].forEach(y =>
    drawLine(0.012, [TRUSS_LEFT_X, y], [TRUSS_LEFT_X + TRUSS_WIDTH, y]),
  );
  drawLine(
    0.009,
    ...Array.from({ length: BRACE_COUNT + 1 }, (_, index): Coordinates => [
      TRUSS_LEFT_X + (TRUSS_WIDTH * index) / BRACE_COUNT,
      index % 2 === 0 ? TRUSS_BOTTOM_Y : TRUSS_TOP_Y,
    ]),
  );
}
