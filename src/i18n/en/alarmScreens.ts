export const alarmScreens = {
  sounds: {
    siren: 'Siren',
    horn: 'Horn',
    beep: 'Beep',
    bell: 'Bell',
    none: 'No sound',
  },
  list: {
    title: 'Alarms',
    addAlarm: 'Add alarm',
    addAlarmTo: 'Add alarm to {{name}}',
    editRule: 'Edit {{name}}: {{limit}}',
    toggleRule: '{{name}}: {{limit}}',
    noDeviceRules: 'No alarms on this device',
    noCalculationRules: 'No alarms on this calculation',
    notConnected: 'Not connected',
    lost: 'No signal',
    triggered: 'Triggered',
    acknowledged: 'Acknowledged',
    repeats: 'repeats',
    rearms: {
      above: 'rearms below {{force}}',
      below: 'rearms above {{force}}',
    },
    notificationsOff: 'Notifications are off. Only in-app alerts will fire.',
    faultAlerts: 'Fault alerts',
    faultAlertsHint:
      'Lost signal or low battery on a device with an alarm or log',
    monitoringAid:
      'Tautline is a monitoring aid. It is not an overload protection device and cannot stop a lift.',
    empty: {
      title: 'No devices yet',
      message:
        'Connect a load cell or turn on simulation, then set its limits here.',
      action: 'Go to Devices',
    },
  },
  form: {
    addTitle: 'New alarm',
    editTitle: 'Edit alarm',
    direction: 'Direction',
    directions: { above: 'Above', below: 'Below' },
    threshold: 'Threshold',
    hysteresis: 'Hysteresis',
    hysteresisDefault: '2% of threshold',
    hysteresisHint: 'How far the force must move back before the next alarm.',
    rearmPoint: {
      above: 'Fires again only after dropping below {{force}}.',
      below: 'Fires again only after rising above {{force}}.',
    },
    basis: 'Force to compare',
    bases: { gross: 'Before tare', net: 'After tare' },
    basisHints: {
      gross: 'The full force on the cell. A tare cannot hide an overload.',
      net: 'The tared value. The cell carries the tare as well.',
    },
    now: 'Now',
    nowWithBasis: { gross: 'Now, before tare', net: 'Now, after tare' },
    alreadyPast: 'Will fire on save',
    sound: 'Sound',
    playSound: 'Play',
    playSoundLabel: 'Play the sound',
    options: 'When it fires',
    vibrate: 'Vibration',
    notify: 'Notification',
    notifyHints: {
      android: 'While Tautline is in the background',
      ios: 'The only way to hear or feel this alarm in the background',
    },
    repeat: 'Repeat until acknowledged',
    enabled: 'Alarm on',
    copy: 'Copy to the other devices',
    save: 'Save alarm',
    delete: 'Delete alarm',
    deleteTitle: 'Delete this alarm?',
    deleteMessage: '{{name}}: {{limit}}',
    missing: {
      title: 'This alarm no longer exists',
      message: 'It was deleted, or its calculation was.',
    },
  },
  banner: {
    extremes: {
      above: '{{name}}: peak\u00a0{{force}}',
      below: '{{name}}: lowest\u00a0{{force}}',
    },
    ongoing: {
      above: 'Over {{force}} for {{duration}}',
      below: 'Under {{force}} for {{duration}}',
    },
    past: {
      above: 'Was over {{force}} at {{time}}',
      below: 'Was under {{force}} at {{time}}',
    },
    ended: 'Ended after {{duration}}',
    interrupted: 'Still on when the app closed',
    occurrences: '{{count}} times',
    acknowledge: 'Acknowledge',
    acknowledgeAll: 'Acknowledge all',
    showAll: '{{count}} more: {{names}}',
    showFewer: 'Show fewer',
  },
  history: {
    title: 'Alarm history',
    ongoing: 'Ongoing',
    unacknowledged: 'Not acknowledged',
    acknowledgedAt: 'Acknowledged {{time}}',
    atLeast: 'at least {{duration}}, until the app closed',
    limit: 'The newest {{maxCount}} entries are kept.',
    empty: {
      title: 'No alarms yet',
      message:
        'Every alarm and fault is listed here, with its time, duration and peak.',
      action: 'Set up alarms',
    },
  },
  readiness: {
    title: 'Readiness check',
    checks: 'Before you lift',
    ready: 'Ready',
    problems_one: '{{count}} thing to fix',
    problems_other: '{{count}} things to fix',
    fixes: {
      allow: 'Allow',
      settings: 'Settings',
      retry: 'Try again',
      openLogs: 'Logs',
      openDevices: 'Devices',
      addAlarm: 'Add alarm',
      turnOn: 'Turn on',
    },
    notifications: {
      title: 'Notifications',
      ok: 'Allowed',
      problem: 'Off. Only in-app alerts will fire.',
    },
    batteryOptimization: {
      title: 'Battery saving',
      ok: 'Android lets Tautline keep running',
      problem: 'Android may pause Tautline. Set it to Unrestricted.',
    },
    service: {
      title: 'Background monitoring',
      problem: 'It did not start. Keep Tautline open.',
    },
    storage: {
      title: 'Storage',
      ok: '{{size}} free for logs',
      problem: 'Only {{size}} free. Delete old logs.',
      unknown: 'The free space could not be read.',
    },
    signal: {
      title: 'Load cells',
      ok: '{{count}} connected',
      none: 'None is connected.',
      problem: 'No signal from {{names}}.',
    },
    emptySlots_one: 'Its alarm cannot fire. Slot {{slots}} is empty.',
    emptySlots_other: 'Its alarm cannot fire. Slots {{slots}} are empty.',
    batteries: {
      title: 'Cell batteries',
      ok: 'Lowest is {{batteryPct}}%',
      problem: 'Charge {{names}}.',
      device: '{{name}} ({{batteryPct}}%)',
    },
    rules: {
      title: 'Alarms',
      ok: 'Every device has one',
      problem: 'None is on for {{names}}.',
    },
    faultAlerts: {
      title: 'Fault alerts',
      problem: 'Off. A lost signal will not alert you.',
    },
    test: 'Test alarm',
    delayedTest: 'Test in {{seconds}} s',
    delayedTestStarted: 'Lock the phone and put it in your pocket',
    delayedTestBody: 'The test alarm fires in {{seconds}} seconds.',
    limitsTitle: 'With the phone in your pocket',
    limits: {
      android: {
        volume:
          'Alarms play at the alarm volume, also in silent mode. Do Not Disturb can block them.',
        service:
          'Monitoring runs while the “Monitoring” notification shows. Force-stopping the app ends it.',
        vendors:
          'Some phones still close apps to save battery. Test with the screen off before a job.',
      },
      ios: {
        muted:
          'A muted iPhone plays no alarm sound in the background. Turn silent mode off.',
        transports:
          'Only a Bluetooth cell keeps Tautline running. Simulated and WiFi-only cells stop about 30 seconds after you leave the app.',
        stopped:
          'If iOS pauses Tautline or you close it, a “Monitoring stopped” notification follows within 20 seconds.',
      },
    },
  },
} as const;
