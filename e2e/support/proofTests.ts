import type { Page } from '@playwright/test';
import { expect } from './preview';

/** Starts one simulator, which rests at 2 kN. */
export async function startRestingSimulator(page: Page) {
  await page.evaluate(() => {
    const { devices, settings, simLink } = window.tautline.runtime;
    settings.updateSettings({ simulationOn: true, simDevices: 1 });
    simLink.applyPreset(devices.listDevices()[0].id, 'steady');
  });
  await expect
    .poll(() =>
      page.evaluate(
        () => window.tautline.runtime.devices.listDevices()[0].state,
      ),
    )
    .toBe('connected');
}

/** `rampAndHold` rises from 2 kN to 6 kN in 6 s, and `steady` returns to 2 kN. */
export async function applyPreset(
  page: Page,
  preset: 'rampAndHold' | 'steady',
) {
  await page.evaluate(name => {
    const { devices, simLink } = window.tautline.runtime;
    simLink.applyPreset(devices.listDevices()[0].id, name);
  }, preset);
}

/** Fills the text fields that have these labels. */
export async function fillFields(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
