import { createCriteriaTable } from '../../../src/core/report/criteriaTable';
import { createProofHarness } from '../../support/proofTests';

test.each([
  [0, 'Met'],
  [1500, 'Met outside gaps'],
])(
  'after %i ms without frames, a passed test reports its maximum as "%s"',
  async (silenceMs, expectedText) => {
    const harness = await createProofHarness();
    const testId = await harness.startTest();
    await harness.clock.advanceAsync(silenceMs);
    await harness.applyForce(10, 3000);
    const { rows } = createCriteriaTable(
      await harness.finishTest(testId),
      'kN',
    );
    expect(rows[3][3]).toMatchObject({ text: expectedText });
  },
);
