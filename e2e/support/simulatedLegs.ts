import type { Page } from '@playwright/test';

/** Starts one steady simulator at 2 kN per name. Their ids are `sim-1`, `sim-2` and so on. */
export async function startSimulatedLegs(page: Page, names: string[]) {
  await page.evaluate(legNames => {
    const { devices, settings, simLink } = window.tautline.runtime;
    settings.updateSettings({
      simulationOn: true,
      simDevices: legNames.length,
    });
    devices.listDevices().forEach(({ id }, index) => {
      devices.rename(id, legNames[index]);
      simLink.applyPreset(id, 'steady');
      simLink.updateParameters(id, { baseKn: 2 });
    });
  }, names);
}

export async function setBaseKn(page: Page, deviceId: string, baseKn: number) {
  await page.evaluate(
    ({ id, parameters }) =>
      window.tautline.runtime.simLink.updateParameters(id, parameters),
    { id: deviceId, parameters: { baseKn } },
  );
}
