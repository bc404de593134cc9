import {
  getAlarmStatus,
  listNetThresholds,
} from '../../../src/core/alarms/alarmStatus';
import { createAlarmHarness } from '../../support/createAlarmHarness';

test('a target without an enabled rule has no alarm status', () => {
  const { alarms } = createAlarmHarness();
  alarms.addRule('north', { threshold: 3, enabled: false });

  expect(getAlarmStatus(alarms.store.getState(), 'north').level).toBe('none');
});

test.each([
  [{ threshold: 10 }, 0.5],
  [{ threshold: 10, basis: 'net' }, 0.4],
  [{ threshold: 4 }, 1.25],
  [{ threshold: 1, direction: 'below' }, 0.2],
  [{ threshold: 6, direction: 'below' }, 1],
  [{ threshold: 0, direction: 'below' }, 0],
  [{ threshold: -10, direction: 'below' }, 0],
] as const)(
  '5 kN gross and 4 kN net on the rule %o is the fraction %d',
  (settings, fraction) => {
    const { alarms } = createAlarmHarness();
    alarms.addRule('north', settings);

    const status = getAlarmStatus(alarms.store.getState(), 'north', {
      grossKn: 5,
      netKn: 4,
    });

    expect(status.fraction).toBe(fraction);
  },
);

test('the armed rule nearest to its limit governs', () => {
  const { alarms } = createAlarmHarness();
  alarms.addRule('north', { threshold: 20 });
  const rule = alarms.addRule('north', { threshold: 10 });

  expect(
    getAlarmStatus(alarms.store.getState(), 'north', { grossKn: 5, netKn: 5 }),
  ).toEqual({ level: 'armed', rule, fraction: 0.5 });
});

test('a triggered rule governs over an acknowledged one, also without a force', () => {
  const { alarms, alerts, sendForce } = createAlarmHarness();
  alarms.addRule('north', { threshold: 3 });
  const rule = alarms.addRule('north', { threshold: 5 });
  sendForce('north', 4);
  alerts.acknowledgeAll();
  sendForce('north', 6);

  expect(getAlarmStatus(alarms.store.getState(), 'north')).toEqual({
    level: 'triggered',
    rule,
    fraction: null,
  });
});

test('on a net scale, only a gross threshold moves by the tare', () => {
  const { alarms } = createAlarmHarness();
  alarms.addRule('north', { threshold: 10 });
  alarms.addRule('north', { threshold: 10, basis: 'net' });

  expect(listNetThresholds(alarms.listRules(), 'north', 2)).toMatchObject([
    { thresholdKn: 8 },
    { thresholdKn: 10 },
  ]);
});
