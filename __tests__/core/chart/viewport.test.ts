import fc from 'fast-check';
import {
  getDurationMs,
  moveViewportEdge,
  shiftViewport,
  zoomViewport,
} from '../../../src/core/chart/viewport';

const limits = { bounds: { startMs: 0, endMs: 60_000 }, minDurationMs: 200 };
const viewport = { startMs: 20_000, endMs: 40_000 };

test('a zoom keeps the time under its anchor', () => {
  expect(zoomViewport(viewport, 2, 0.25, limits)).toEqual({
    startMs: 22_500,
    endMs: 32_500,
  });
});

test('any zoom stays within the limits', () => {
  const scales = fc.double({ min: 1e-6, max: 1e6, noNaN: true });
  const ratios = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(scales, ratios, (scale, ratio) => {
      const zoomed = zoomViewport(viewport, scale, ratio, limits);
      expect(zoomed.startMs).toBeGreaterThanOrEqual(0);
      expect(zoomed.endMs).toBeLessThanOrEqual(60_000);
      expect(getDurationMs(zoomed)).toBeGreaterThanOrEqual(200);
    }),
  );
});

test('a shift stops at the end of the log and keeps its duration', () => {
  expect(shiftViewport(viewport, 99_000, limits)).toEqual({
    startMs: 40_000,
    endMs: 60_000,
  });
});

test('an edge cannot cross the other edge', () => {
  expect(moveViewportEdge(viewport, 'startMs', 30_000, limits)).toEqual({
    startMs: 39_800,
    endMs: 40_000,
  });
});

test('an edge that reaches the end of the log leaves the other edge', () => {
  expect(moveViewportEdge(viewport, 'endMs', 99_000, limits)).toEqual({
    startMs: 20_000,
    endMs: 60_000,
  });
});
