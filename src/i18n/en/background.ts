export const background = {
  channels: {
    alerts: 'Alarms and faults',
    service: 'Monitoring status',
  },
  status: {
    devices_one: 'Monitoring {{count}} load cell',
    devices_other: 'Monitoring {{count}} load cells',
    repeaterOnly: 'Repeater is on',
    lost: '{{count}} lost',
    simulated: '{{count}} SIM',
    recording: 'Recording',
    sender: 'Sending to other phones',
    receiver: 'Watching another phone',
    tapToOpen: 'Tap to see live values',
  },
  serviceFailed: {
    title: 'Background monitoring did not start',
    body: 'Keep Tautline open to get alarms',
  },
  stopped: {
    title: 'Monitoring stopped',
    body: 'Alarms and logs are not running. Open Tautline to continue.',
  },
  logFailed: 'Recording stopped: {{name}}',
} as const;
