export const repeater = {
  title: 'Repeater',
  role: 'Role of this phone',
  port: 'Port',
  keepAwake: 'Keep screen on',
  keepAwakeHint: 'While this screen is open',
  address: {
    hostPlaceholder: 'Such as 192.168.1.20',
    hostRequired: 'Enter an IP address.',
    invalidIpAddress:
      'An IP address has four numbers from 0 to 255, such as 192.168.1.20.',
    invalidHost: 'Enter an IP address such as 192.168.1.20, or a host name.',
    invalidPort: 'Enter a port from {{minPort}} to {{maxPort}}.',
  },
  sender: {
    role: 'Sender',
    title: 'Share live values',
    description:
      'Up to four phones on the same WiFi can watch your devices and hear your alarms. They cannot change anything.',
    privacy: 'Anyone on this network who has the address can watch.',
    start: 'Start sender',
    stop: 'Stop sender',
    stopTitle: 'Stop the sender?',
    stopMessage: 'The connected phones will lose your values and alarms.',
    confirmStop: 'Stop',
    errors: {
      portInUse: 'Another app is using port {{port}}. Change it.',
      failed: 'The sender could not start. Check WiFi and try again.',
    },
    status: {
      listening: 'Sending',
      reopening: 'Restarting…',
      noNetwork: 'No WiFi',
    },
    addressTitle: 'This phone’s address',
    ipAddress: 'IP address',
    noNetworkTitle: 'No WiFi address',
    noNetworkMessage:
      'Join the same WiFi as the other phones. If this phone is the hotspot, they can use the router address in their WiFi settings.',
    noDevices: 'No devices are connected, so there is nothing to share yet.',
    openDevices: 'Devices',
    iosBackground:
      'Keep Tautline open. In the background, iOS can pause the sender.',
    clientsTitle: 'Receivers',
    clientCount: '{{clientCount}} of {{maxCount}}',
    noClients: 'Waiting for a receiver',
    connectedSince: 'Since {{time}}',
    remove: 'Remove',
    removeLabel: 'Remove {{address}}',
    removeTitle: 'Remove {{address}}?',
    removeMessage:
      'That phone will lose your values and alarms until its user connects again.',
  },
  receiver: {
    role: 'Receiver',
    title: 'Watch from a safe distance',
    description:
      'Join the same WiFi as the sender, then enter the address from its Repeater screen.',
    host: 'Sender’s IP address',
    connect: 'Connect',
    disconnect: 'Disconnect',
    changeAddress: 'Edit',
    connectAgain: 'Connect',
    readOnlyAddress: '{{address}} · Read-only',
    status: {
      connecting: 'Connecting…',
      connected: 'Connected',
      unreachable: 'Sender unreachable',
      full: 'Sender is full',
      removed: 'Removed by the sender',
    },
    advice: {
      connecting: 'Looking for the sender at {{address}}.',
      unreachable:
        'Still trying {{address}}. Check that the sender is running and both phones are on the same WiFi.',
      full: 'Four phones are already connected. This one will join when one of them leaves.',
      removed: 'Check with the person at the sender before you connect again.',
    },
    iosLocalNetwork: 'Also allow Local Network for Tautline in Settings.',
    iosBackground:
      'Keep Tautline open. In the background, iOS pauses the receiver and its alarms.',
    noDevicesTitle: 'The sender has no devices',
    noDevicesMessage: 'They appear here as soon as it connects one.',
    peak: 'Peak {{force}}',
    peakAtLeast: 'Peak ≥{{force}}',
    mute: 'Mute alarms',
    muteHint: 'On this phone only. Banners and vibration stay on.',
    muted: 'Muted',
  },
  alerts: {
    remoteTarget: '{{name}} (remote)',
    notMonitoring: 'Its values and alarms are not reaching this phone.',
    overload: {
      title: '{{name}}: cell overloaded',
      body: 'The load went past what the cell can measure.',
    },
    inputLost: {
      title: '{{name}}: input lost',
      body: 'Its alarms cannot fire until every input is back.',
    },
    signalLost: {
      title: '{{name}}: signal lost',
      body: 'Its alarms cannot fire until the sender reconnects to it.',
    },
  },
} as const;
