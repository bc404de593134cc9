import { screen } from '@testing-library/react-native';
import {
  createFixtureServices,
  launchOnFixtures,
  listChangedFixtures,
  RECORD_FIXTURES,
} from '../storedData/fixtures';
import { restartRuntime } from '../support/createTestRuntime';
import { renderApp } from '../support/renderApp';
import { collectUnhandledRejections } from './support/collectUnhandledRejections';
import { expectAlarmToFire } from './support/expectAlarmToFire';
import { visitScreens } from './support/visitScreens';

const editRecord = edit => (text: string) =>
  JSON.stringify(edit(JSON.parse(text)));

const CORRUPTIONS: Record<string, (text: string) => string> = {
  empty: () => '',
  truncated: text => text.slice(0, text.length / 2),
  'filled with NUL': text => '\0'.repeat(text.length),
  'JSON null': () => 'null',
  'without its envelope': editRecord(({ data }) => data),
  'of a later version': editRecord(({ data }) => ({ version: 99, data })),
  'without fields': editRecord(({ version }) => ({ version, data: {} })),
  'with text in place of each number and boolean': text =>
    text.replace(/(?<!"version"): ?(-?[\d.]+|true|false)/g, ':"x"'),
};

async function launchWithRecord(key: string, text: string) {
  const services = await createFixtureServices();
  services.storage.setString(key, text);
  return launchOnFixtures(services);
}

describe.each(Object.keys(RECORD_FIXTURES))('the record %s', key => {
  test.each(Object.keys(CORRUPTIONS))(
    '%s is kept aside and reported, and the others stay intact',
    async corruptionName => {
      const text = CORRUPTIONS[corruptionName](RECORD_FIXTURES[key]);
      const { runtime, services } = await launchWithRecord(key, text);
      expect(services.storage.getString(`quarantine/0/${key}`)).toBe(text);
      expect(runtime.records.store.getState().problems).toEqual([
        { key, kind: 'damaged' },
      ]);
      expect(listChangedFixtures(services)).toEqual([key]);
    },
  );

  test('when damaged, leaves alarms working', async () => {
    const rejections = await collectUnhandledRejections(async () => {
      const app = await launchWithRecord(key, '{');
      await app.clock.advanceAsync(20_000);
      await expectAlarmToFire(app);
    });
    expect(rejections).toEqual([]);
  });

  test('when damaged, is reported only at the first launch', async () => {
    const { runtime } = await restartRuntime(await launchWithRecord(key, '{'));
    expect(runtime.records.store.getState().problems).toEqual([]);
  });

  test('when damaged, shows a notice, and the screens render', async () => {
    const app = await renderApp(await launchWithRecord(key, '{'));
    expect(screen.getByText(/damaged and has been set aside/)).toBeVisible();
    await visitScreens(app);
  });
});
