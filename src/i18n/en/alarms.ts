export const alarms = {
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
  errors: {
    thresholdOutOfRange: 'That threshold is out of range.',
    hysteresisOutOfRange: 'That hysteresis is out of range.',
    hysteresisTooLarge:
      'Use less than the threshold, or the alarm would not rearm when the load comes off.',
  },
} as const;
