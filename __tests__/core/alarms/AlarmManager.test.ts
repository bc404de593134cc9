import { createAlarmHarness } from '../../support/createAlarmHarness';

test('rules persist in the order of their creation', () => {
  const { alarms, storage } = createAlarmHarness();
  [5, 1, 3].forEach(threshold => alarms.addRule('north', { threshold }));
  alarms.setRuleEnabled(alarms.listRules()[0].id, false);

  expect(createAlarmHarness(storage).alarms.listRules()).toEqual(
    alarms.listRules(),
  );
});

test('a deleted rule stays deleted after a restart', () => {
  const { alarms, storage } = createAlarmHarness();

  alarms.deleteRule(alarms.addRule('north', { threshold: 3 }).id);

  expect(createAlarmHarness(storage).alarms.listRules()).toEqual([]);
});

test('a rule that cannot be stored still triggers, and the failure is reported', () => {
  const { alarms, records, storage, sendForce, playedSounds } =
    createAlarmHarness();
  jest.spyOn(storage, 'setString').mockImplementation(() => {
    throw new Error('Disk full');
  });

  alarms.addRule('north', { threshold: 3 });
  sendForce('north', 4);

  expect(playedSounds).toEqual(['siren']);
  expect(records.store.getState().problems[0].kind).toBe('unsaved');
});

test.each([
  ['a default hysteresis follows the threshold', {}, 0.2],
  [
    'a custom hysteresis stays when the threshold changes',
    { hysteresis: 0.5 },
    0.5,
  ],
])('%s', (_name, settings, expectedKn) => {
  const { alarms } = createAlarmHarness();
  const { id } = alarms.addRule('north', { threshold: 3, ...settings });

  alarms.updateRule(id, { threshold: 10 });

  expect(alarms.getRule(id)?.hysteresis).toBe(expectedKn);
});

test.each([
  { threshold: NaN },
  { threshold: 10_001 },
  { hysteresis: -1 },
  { hysteresis: 3 },
])('an update with %o throws and changes nothing', changes => {
  const { alarms } = createAlarmHarness();
  const rule = alarms.addRule('north', { threshold: 3 });

  expect(() => alarms.updateRule(rule.id, changes)).toThrow(RangeError);
  expect(alarms.listRules()).toEqual([rule]);
});

test('copying a rule twice gives the other device one independent copy', () => {
  const { alarms } = createAlarmHarness();
  const { id } = alarms.addRule('north', { threshold: 3, sound: 'bell' });

  alarms.copyRule(id, ['east']);
  alarms.copyRule(id, ['east']);
  alarms.deleteRule(id);

  expect(alarms.listRules()).toMatchObject([
    { targetId: 'east', threshold: 3, sound: 'bell' },
  ]);
});
