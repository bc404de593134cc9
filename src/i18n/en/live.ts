export const live = {
  title: 'Live',
  sections: {
    label: 'View',
    multiplex: 'Multiplex',
    plans: 'Plans',
    calculations: 'Calculations',
  },
  changeUnit: 'Unit: {{unit}}. Change to {{nextUnit}}',
  recordAll: 'Record all',
  stopAll: 'Stop all',
  empty: {
    title: 'No devices connected',
    message:
      'Connect a load cell to see its force here, or try the app with simulated devices.',
    simulate: 'Start simulation',
    connect: 'Connect a load cell',
  },
  peak: 'Peak',
  tare: 'Tare',
  dismissTile: 'Dismiss {{name}}',
  state: {
    connected: 'Connected',
    connecting: 'Connecting',
    stale: 'Delayed',
    lost: 'Lost',
  },
  missing: {
    lastValue: 'Last {{force}}, {{age}} ago',
    reconnecting: 'Reconnecting…',
    silent: 'No data. Close the menu on the cell.',
    waiting: 'Waiting for the first value…',
    disconnected: 'Disconnected',
  },
  alarm: {
    none: 'No alarm',
    set: 'Alarm set',
    active: 'Alarm',
    overload: 'Cell overload',
    armed: { above: 'Below {{limit}}', below: 'Above {{limit}}' },
    passed: { above: 'Over {{limit}}', below: 'Under {{limit}}' },
  },
  recording: {
    notStarted: 'Recording did not start',
    saved: 'Log saved',
    open: 'Open',
    stopTitle: 'Stop recording?',
    stopAllMessage: 'This stops the recording of every device.',
    stopSharedMessage:
      'This log also holds other devices. It stops for all of them.',
    stop: 'Stop',
  },
} as const;
