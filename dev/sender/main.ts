import { isIP } from 'node:net';
import { parseArgs } from 'node:util';
import { createRuntime } from '../../src/runtime/createRuntime';
import { MAX_PORT } from '../../src/types/endpoint';
import { DEFAULT_REPEATER_PORT } from '../../src/types/repeater';
import { SIMULATOR_IDS } from '../../src/types/simulation';
import { createFakeServices } from '../fakes/createFakeServices';
import { NodeClock } from '../node/NodeClock';
import { LOOPBACK_ADDRESS, NodeTcpNetwork } from '../node/NodeTcpNetwork';

const USAGE = `Usage: npm run -s dev:sender -- [--port N] [--host ADDRESS] [--alarm KN]

Runs the app's repeater sender with four simulated cells.

  --port N        Port to listen on; 0 picks a free one (default ${DEFAULT_REPEATER_PORT})
  --host ADDRESS  IP address to listen on; give this computer's WiFi address
                  to reach it from a phone (default ${LOOPBACK_ADDRESS})
  --alarm KN      Adds an alarm above this force to each cell; they swing around 2 kN`;

async function runSender(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_REPEATER_PORT) },
      host: { type: 'string', default: LOOPBACK_ADDRESS },
      alarm: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { host, port, alarm } = values;
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw new Error(`--port must be from 0 to ${MAX_PORT}, got "${port}"`);
  }
  if (isIP(host) !== 4) {
    throw new Error(`--host must be an IPv4 address, got "${host}"`);
  }
  if (alarm !== undefined && !/^\d+(\.\d+)?$/.test(alarm)) {
    throw new Error(`--alarm must be a force in kN, got "${alarm}"`);
  }

  const tcp = new NodeTcpNetwork(host);
  const services = createFakeServices(new NodeClock());
  services.billing.grantOption('wifi');
  const { alarms, entitlements, repeater, settings } = createRuntime({
    ...services,
    tcp,
  });
  await entitlements.refresh();
  settings.updateSettings({ simulationOn: true, simDevices: 4 });
  if (alarm !== undefined) {
    SIMULATOR_IDS.forEach(id =>
      alarms.addRule(id, { threshold: Number(alarm) }),
    );
  }

  const status = await repeater.startSender(Number(port));
  if (status !== 'listening') {
    const reason = status === 'portInUse' ? 'the port is in use' : status;
    throw new Error(`Cannot listen on ${host}:${port}: ${reason}`);
  }
  console.log(`Listening on ws://${host}:${tcp.boundPort}`);
  repeater.sender.store.subscribe(({ clients }) =>
    console.log(`Clients: ${clients.length}`),
  );
}

runSender().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
