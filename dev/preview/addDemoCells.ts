import type { FakeServices } from '../fakes/createFakeServices';
import { FakeLineScale } from '../fakes/FakeLineScale';
import type { FakeTcpNetwork } from '../fakes/FakeTcpNetwork';

export const DEMO_WIFI_ENDPOINT = { host: '192.0.2.50', port: 8899 };

const BLUETOOTH_CELLS = [
  { id: 'D4:36:39:6B:6C:05', forceKn: 4.8, rssiDbm: -52, batteryPct: 86 },
  { id: 'D4:36:39:2A:91:F3', forceKn: 3.1, rssiDbm: -64, batteryPct: 64 },
  { id: 'D4:36:39:C7:08:4E', forceKn: 1.4, rssiDbm: -81, batteryPct: 38 },
];

interface DemoWifiCell {
  cell: FakeLineScale;
  host: FakeTcpNetwork;
}

/** The control panel finds the Bluetooth cells through the services, and this one here. */
export const demoWifiCells = new WeakMap<FakeServices, DemoWifiCell>();

/** Puts fake cells near the phone and on its network, each holding a gently swaying load. */
export function addDemoCells(services: FakeServices): void {
  BLUETOOTH_CELLS.forEach(({ id, forceKn, rssiDbm, batteryPct }, index) => {
    const peripheral = services.bluetooth.addCell(id);
    peripheral.rssiDbm = rssiDbm;
    peripheral.cell.batteryPct = batteryPct;
    applyLoad(peripheral.cell, forceKn, index);
  });

  const cell = new FakeLineScale(services.clock);
  const host = services.tcp.createHost(DEMO_WIFI_ENDPOINT.host);
  applyLoad(cell, 6.2, BLUETOOTH_CELLS.length);
  void host.listen(DEMO_WIFI_ENDPOINT.port, socket =>
    cell.acceptSocket(socket),
  );
  demoWifiCells.set(services, { cell, host });
}

function applyLoad(cell: FakeLineScale, forceKn: number, phase: number): void {
  cell.forceKn = forceKn;
  cell.getVariationKn = t =>
    0.12 * Math.sin(t / 1100 + phase) + 0.04 * Math.sin(t / 270 + phase);
}
