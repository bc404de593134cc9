export const settings = {
  title: 'Settings',
  measurement: 'Measurement',
  unit: 'Unit',
  sampleRate: 'Sample rate',
  sampleRateSubtitle: 'Rows a second in new logs',
  rate: '{{rate}} Hz',
  wifiRate: '{{rate}} Hz (WiFi)',
  sampleRateHint:
    'Peaks and alarms always see every reading. When a cell is faster than this rate, the log keeps the largest force of each interval, so it never misses the peak. Bluetooth cells log at up to 40 Hz.',
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  devices: 'Devices',
  simulation: 'Simulation parameters',
  simulationSubtitle: 'Force, noise, spikes and signal loss',
} as const;
