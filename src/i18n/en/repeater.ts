export const repeater = {
  address: {
    hostRequired: 'Enter an IP address.',
    invalidIpAddress:
      'An IP address has four numbers from 0 to 255, such as 192.168.1.20.',
    invalidHost: 'Enter an IP address such as 192.168.1.20, or a host name.',
    invalidPort: 'Enter a port from {{minPort}} to {{maxPort}}.',
  },
  receiver: {
    status: {
      connecting: 'Connecting…',
      connected: 'Connected',
      unreachable: 'Sender unreachable',
      full: 'Sender is full',
      removed: 'Removed by the sender',
    },
  },
  alerts: {
    remoteTarget: '{{name}} (remote)',
    notMonitoring: 'Its values and alarms are not reaching this phone.',
    overload: {
      title: '{{name}}: cell overloaded',
      body: 'The load went past what the cell can measure.',
    },
    signalLost: {
      title: '{{name}}: signal lost',
      body: 'Its alarms cannot fire until the sender reconnects to it.',
    },
  },
} as const;
