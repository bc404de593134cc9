export const dashboard = {
  title: 'Dashboard',
  alarms: 'Alarms',
  showDevice: 'Show {{name}}',
  rate: '{{rateHz}} Hz',
  limitShare: '{{percent}}% of alarm limit',
  threshold: 'Alarm {{limit}}',
  peakLabel: 'Peak {{force}} {{unit}}. Reset',
  resetPeak: 'Reset peak',
  clearTare: 'Clear tare of {{force}} {{unit}}',
  tareRefusal: {
    recording: 'Tare is locked while this device records.',
    noCurrentValue: 'Tare needs a live value.',
  },
  overloadNotice: 'The cell reports an overload. The real force may be higher.',
  cellZeroNotice:
    'The cell itself is zeroed by {{force}}. The value here includes that amount.',
  startLog: 'Start log',
  stopLog: 'Stop log',
  menu: {
    addAlarm: 'Add alarm',
    logs: 'Logs',
    proofTest: 'Proof test',
    cellDetails: 'Cell details',
    simulation: 'Simulation settings',
  },
  disconnected: {
    title: 'This device is disconnected',
    message: 'Connect it again to see its force.',
    action: 'Go to Devices',
  },
} as const;
