import { MAX_POINT_COUNT } from '../../../src/types/plan';
import { createTestRuntime } from '../../support/createTestRuntime';
import { createDraft } from '../../support/plans';

const CENTER = { x: 0.5, y: 0.5 };

async function createDraftWithPoints(pointCount: number) {
  const draft = await createDraft(createTestRuntime());
  for (let index = 0; index < pointCount; index++) {
    draft.addPoint(CENTER);
  }
  return { draft, points: draft.getPlan().points };
}

test('a default label is not used twice', async () => {
  const { draft, points } = await createDraftWithPoints(2);
  draft.deletePoint(points[0].id);

  draft.addPoint(CENTER);

  expect(draft.getPlan().points.map(({ label }) => label)).toEqual([
    'Point 2',
    'Point 3',
  ]);
});

test('a point moved past the photo stops at its edge', async () => {
  const { draft, points } = await createDraftWithPoints(1);

  draft.updatePoint(points[0].id, { x: -0.2, y: 1.4 });

  expect(draft.getPlan().points).toMatchObject([{ x: 0, y: 1 }]);
});

test('consecutive deletions are undone newest first', async () => {
  const { draft, points } = await createDraftWithPoints(2);
  points.forEach(({ id }) => draft.deletePoint(id));

  draft.undoDeletion();
  draft.undoDeletion();

  expect(draft.getPlan().points).toEqual([points[1], points[0]]);
});

test('a point past the limit is refused', async () => {
  const { draft } = await createDraftWithPoints(MAX_POINT_COUNT);

  expect(draft.addPoint(CENTER)).toBe(false);
  expect(draft.getPlan().points).toHaveLength(MAX_POINT_COUNT);
});
