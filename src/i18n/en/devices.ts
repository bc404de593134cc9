export const devices = {
  title: 'Devices',
  transportChoice: 'Connection type',
  transports: { ble: 'Bluetooth', wifi: 'WiFi', sim: 'Simulated' },
  connect: 'Connect',
  connectNamed: 'Connect {{name}}',
  slotsFullHint: 'Four devices can be connected at a time.',
  slots: {
    title: 'Connected',
    count: '{{count}} of {{total}}',
    free: 'Free slot',
    none: 'Nothing connected yet',
    noneHint: 'Connect up to four load cells.',
    open: 'Open {{name}}',
  },
  status: {
    connecting: 'Connecting…',
    lost: 'Lost · reconnecting…',
    disconnected: 'Lost · disconnected',
    stale: 'Waiting for data…',
    silent: 'No data. Close the menu on the cell.',
    overload: 'Overload',
    alarm: 'Alarm',
  },
  menu: {
    label: 'Actions for {{name}}',
    open: 'Open dashboard',
    renameTitle: 'Rename device',
    cellDetails: 'Cell details',
    disconnect: 'Disconnect',
    dismiss: 'Clear slot',
    rejectedFrames_one: '{{count}} damaged reading was ignored.',
    rejectedFrames_other: '{{count}} damaged readings were ignored.',
  },
  disconnectRecording: {
    title: 'Disconnect while recording?',
    message:
      'The recording of {{names}} will end. What was recorded so far is kept.',
  },
  nearby: {
    title: 'Nearby',
    scan: 'Scan',
    scanning: 'Scanning',
    searchingHint: 'Turn on the cell and its Bluetooth.',
    empty: 'No devices found — scan or enable simulation',
    noOthers: 'No other load cells found',
    new: 'New',
    signal: '{{rssi}}\u00a0dBm',
  },
  banners: {
    settings: 'Settings',
    off: 'Bluetooth is off. Turn it on to connect a load cell.',
    unauthorized:
      'Tautline is not allowed to use Bluetooth. Allow it to connect a load cell.',
    unsupported:
      'This device has no Bluetooth Low Energy. Use WiFi or simulation.',
    locationOff:
      'This version of Android finds Bluetooth devices only while Location is on.',
    failed: 'The scan did not start. Wait a moment, then try again.',
  },
  wifi: {
    title: 'WiFi cells',
    add: 'Add cell',
    addTitle: 'Add a WiFi cell',
    empty: 'No WiFi cells yet',
    noOthers: 'No other WiFi cells',
    explanation:
      'WiFi reads a LineScale 3 at 640 Hz, fast enough for drop tests. It needs a serial-to-WiFi bridge on the cell’s port, set to TCP server and 230400 baud, on the same network as this phone.',
    locked: 'Connecting over WiFi needs the WiFi option.',
    unlock: 'See options',
    addHint: 'Enter the address of the cell’s WiFi bridge.',
    host: 'Host',
    remove: 'Remove {{name}}',
    removed: '{{name}} removed',
    unreachable:
      'A WiFi cell does not answer. Check its address, that this phone is on its network, and that Tautline may use the local network.',
  },
} as const;
