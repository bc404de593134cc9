import { endpointFormSchema } from '../../../src/core/repeater/endpointInput';

const parseFields = (host, port = '8765') =>
  endpointFormSchema.safeParse({ host, port });

test.each([
  ['192.0.2.20', '192.0.2.20', 8765],
  ['  192.0.2.20 \n', '192.0.2.20', 8765],
  ['192,0,2,20', '192.0.2.20', 8765],
  ['192. 0. 2. 20', '192.0.2.20', 8765],
  ['192.000.002.020', '192.0.2.20', 8765],
  ['192.0.2.20:9000', '192.0.2.20', 9000],
  ['192.0.2.20 : 9000', '192.0.2.20', 9000],
  ['ws://192.0.2.20:9000', '192.0.2.20', 9000],
  ['WS://192.0.2.20:9000/', '192.0.2.20', 9000],
  ['ws://192.0.2.20', '192.0.2.20', 8765],
  ['Crane-1.local', 'crane-1.local', 8765],
])('reads the host field %j as %s port %i', (text, host, port) => {
  expect(parseFields(text).data).toEqual({ host, port });
});

test.each([
  ['', 'Enter an IP address.'],
  ['192.0.2', 'four numbers from 0 to 255'],
  ['192.0.2.256', 'four numbers from 0 to 255'],
  ['wss://192.0.2.20', 'or a host name'],
  ['user@192.0.2.20', 'or a host name'],
  ['crane one', 'or a host name'],
  ['a'.repeat(254), 'or a host name'],
  ['192.0.2.20:70000', 'port from 1 to 65535'],
])('refuses the host field %j', (text, message) => {
  expect(parseFields(text).error.issues).toMatchObject([
    { path: ['host'], message: expect.stringContaining(message) },
  ]);
});

test.each(['', '0', '65536', '87.5', '-1', '0x50'])(
  'refuses the port field %j',
  text => {
    expect(parseFields('192.0.2.20', text).error.issues).toMatchObject([
      { path: ['port'], message: 'Enter a port from 1 to 65535.' },
    ]);
  },
);
