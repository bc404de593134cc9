import { expect, openApp, press, test } from './support/preview';
import { VIEWPORTS } from './support/previewConfig';

test('the control panel shows only in a desktop window', async ({ page }) => {
  const panel = page.getByLabel('Preview controls');

  await page.setViewportSize(VIEWPORTS.desktop);
  await expect(panel).toBeVisible();
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await expect(panel).toBeHidden();
});

test('a panel toggle drives its stand-in', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.desktop);

  await page.getByLabel('App in the background').check();

  await expect(page.getByText('Tautline is in the background.')).toBeVisible();
});

test('appended file content survives a reload', async ({ page }) => {
  await page.evaluate(async () => {
    const { fileSystem } = window.tautline.services;
    await fileSystem.createDirectory('/data/notes');
    await fileSystem.appendBytes('/data/notes/a.txt', 'first,');
    await fileSystem.appendBytes('/data/notes/a.txt', 'second');
  });

  await openApp(page);

  expect(
    await page.evaluate(() =>
      window.tautline.services.fileSystem.getContent('/data/notes/a.txt'),
    ),
  ).toBe('first,second');
});

test('Reset data restores the default settings', async ({ page }) => {
  const getUnit = () =>
    page.evaluate(() => window.tautline.runtime.settings.getSettings().unit);
  await page.setViewportSize(VIEWPORTS.desktop);
  await page.evaluate(() =>
    window.tautline.runtime.settings.updateSettings({ unit: 'lbf' }),
  );
  await openApp(page);
  expect(await getUnit()).toBe('lbf');

  page.on('dialog', dialog => dialog.accept());
  await Promise.all([page.waitForEvent('load'), press(page, 'Reset data')]);
  await expect(page.getByRole('tablist')).toBeVisible();

  expect(await getUnit()).toBe('kN');
});
