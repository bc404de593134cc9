import { connectFakeCell, sendForce } from '../../support/cells';
import type { TestRuntime } from '../../support/createTestRuntime';

/** Connects another cell, gives it a rule and overloads it. */
export async function expectAlarmToFire(app: TestRuntime) {
  const cell = await connectFakeCell(app, { id: 'alarm-check' });
  const rule = app.runtime.alarms.addRule(cell.id, {
    threshold: 5,
    sound: 'bell',
  });
  sendForce(cell, 6);
  expect(app.services.soundPlayer.playedSounds.at(-1)).toBe('bell');
  expect(app.runtime.alerts.store.getState().alerts).toContainEqual(
    expect.objectContaining({ key: rule.id }),
  );
}
