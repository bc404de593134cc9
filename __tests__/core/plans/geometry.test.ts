import fc from 'fast-check';
import {
  containsPosition,
  convertToFrame,
  convertToPhoto,
  createViewport,
  getPhotoRectangle,
  WHOLE_PHOTO,
} from '../../../src/core/plans/geometry';
import {
  createPlacements,
  findMarkerAt,
  getLabelRectangle,
} from '../../../src/core/plans/markerGeometry';
import type { PlanPoint } from '../../../src/types/plan';

const createSizes = (min: number, max: number) =>
  fc.record({
    width: fc.integer({ min, max }),
    height: fc.integer({ min, max }),
  });
const fractions = fc.double({ min: 0, max: 1, noNaN: true });
const positions = fc.record({ x: fractions, y: fractions });
const layouts = fc.record({
  frame: createSizes(200, 1000),
  photo: createSizes(1, 2560),
});

const FRAME = { width: 320, height: 420 };

test.each([
  ['landscape', 1200, 600, { x: 10, y: 135, width: 300, height: 150 }],
  ['portrait', 400, 1600, { x: 110, y: 10, width: 100, height: 400 }],
])('a %s photo is centered whole', (_, width, height, expected) => {
  const layout = { frame: FRAME, photo: { width, height } };

  expect(getPhotoRectangle(layout, WHOLE_PHOTO)).toEqual(expected);
});

test('a photo position survives the conversion to the frame and back, at any size and zoom', () => {
  const viewports = fc.record({
    zoom: fc.double({ min: 1, max: 6, noNaN: true }),
    center: positions,
  });
  fc.assert(
    fc.property(layouts, viewports, positions, (layout, viewport, position) => {
      const rectangle = getPhotoRectangle(layout, viewport);
      expect(
        convertToPhoto(rectangle, convertToFrame(rectangle, position)),
      ).toEqual({
        x: expect.closeTo(position.x, 9),
        y: expect.closeTo(position.y, 9),
      });
    }),
  );
});

test('zooming keeps the pinched position under the fingers', () => {
  const layout = { frame: FRAME, photo: { width: 300, height: 400 } };
  const anchor = { x: 0.25, y: 0.6 };

  const viewport = createViewport(layout, 3, anchor, { x: 85, y: 250 });

  expect(convertToFrame(getPhotoRectangle(layout, viewport), anchor)).toEqual({
    x: expect.closeTo(85),
    y: expect.closeTo(250),
  });
});

test('a zoomed photo cannot be dragged away from the edge of the frame', () => {
  const layout = { frame: FRAME, photo: { width: 300, height: 400 } };

  const viewport = createViewport(
    layout,
    2,
    { x: 0, y: 0 },
    { x: 300, y: 400 },
  );

  expect(getPhotoRectangle(layout, viewport)).toMatchObject({ x: 10, y: 10 });
});

test('the label of any point lies inside the frame', () => {
  fc.assert(
    fc.property(
      layouts,
      positions,
      createSizes(44, 170),
      (layout, position, size) => {
        const photoRectangle = getPhotoRectangle(layout, WHOLE_PHOTO);
        const dot = convertToFrame(photoRectangle, position);
        const label = getLabelRectangle(layout.frame, dot, size)!;
        const frame = { x: 0, y: 0, ...layout.frame };
        const corner = { x: label.x + label.width, y: label.y + label.height };
        expect(containsPosition(frame, label)).toBe(true);
        expect(containsPosition(frame, corner)).toBe(true);
      },
    ),
  );
});

test('a dot that is zoomed out of the frame has no label', () => {
  expect(
    getLabelRectangle(FRAME, { x: -5, y: 100 }, { width: 80, height: 50 }),
  ).toBeNull();
});

describe('findMarkerAt', () => {
  const points: PlanPoint[] = [
    { id: 'first', label: 'A', x: 0.5, y: 0.5, deviceSlot: 1 },
    { id: 'second', label: 'B', x: 0.55, y: 0.5, deviceSlot: 2 },
  ];
  const labelSize = { width: 80, height: 50 };
  const overlap = { x: 160, y: 160 };
  const createScene = (placements = createPlacements(points, null, [])) => ({
    frame: FRAME,
    photoRectangle: { x: 0, y: 0, width: 300, height: 400 },
    placements,
    labelSizes: { first: labelSize, second: labelSize },
  });

  test('finds the nearest dot within the touch radius', () => {
    expect(findMarkerAt(createScene(), { x: 152, y: 210 })).toBe('first');
  });

  test('finds nothing outside the touch radius', () => {
    expect(findMarkerAt(createScene(), { x: 150, y: 230 })).toBeNull();
  });

  test('the selected label covers a newer one', () => {
    const scene = createScene(createPlacements(points, 'first', []));
    expect(findMarkerAt(scene, overlap)).toBe('first');
  });

  test('a label in alarm covers the selected one', () => {
    const scene = createScene(createPlacements(points, 'second', [1]));
    expect(findMarkerAt(scene, overlap)).toBe('first');
  });
});
