import { alarmScreens } from './alarmScreens';

export const alarms = {
  ...alarmScreens,
  simulatedTarget: '{{name}} (SIM)',
  limit: { above: 'Above {{force}}', below: 'Below {{force}}' },
  forceWithBasis: {
    gross: '{{force}} before tare',
    net: '{{force}} after tare',
  },
  alert: {
    title: '{{name}}: {{force}}',
    above: 'Over {{force}}',
    below: 'Under {{force}}',
  },
  faults: {
    signalLost: {
      title: '{{name}}: signal lost',
      body: 'No values, so no alarms',
    },
    lowBattery: {
      title: '{{name}}: battery at {{batteryPct}}%',
      body: 'Charge the load cell soon',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      body: 'No values, so no alarms',
    },
    overload: {
      title: '{{name}}: cell overloaded',
      body: 'Load is beyond its range',
    },
    calculationUnavailable: {
      title: '{{name}}: no result',
      body: 'An input is missing, so no alarms',
    },
  },
  test: { title: 'Test alarm', body: 'This is how an alarm reaches you' },
  errors: {
    thresholdOutOfRange: 'That threshold is out of range.',
    hysteresisOutOfRange: 'That hysteresis is out of range.',
    hysteresisTooLarge:
      'Use less than the threshold, or the alarm would not rearm when the load comes off.',
  },
} as const;
