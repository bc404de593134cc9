import type { FakeServices } from '../fakes/createFakeServices';

const DEMO_CELLS = [
  { id: 'D4:36:39:6B:6C:05', forceKn: 4.8, rssiDbm: -52, batteryPct: 86 },
  { id: 'D4:36:39:2A:91:F3', forceKn: 3.1, rssiDbm: -64, batteryPct: 64 },
  { id: 'D4:36:39:C7:08:4E', forceKn: 1.4, rssiDbm: -81, batteryPct: 38 },
];

/** Puts fake cells near the phone, each holding a gently swaying load. */
export function addDemoCells({ bluetooth }: FakeServices): void {
  DEMO_CELLS.forEach(({ id, forceKn, rssiDbm, batteryPct }, index) => {
    const peripheral = bluetooth.addCell(id);
    peripheral.rssiDbm = rssiDbm;
    Object.assign(peripheral.cell, {
      forceKn,
      batteryPct,
      getVariationKn: (t: number) => computeSwayKn(t, index),
    });
  });
}

function computeSwayKn(t: number, phase: number): number {
  return 0.12 * Math.sin(t / 1100 + phase) + 0.04 * Math.sin(t / 270 + phase);
}
