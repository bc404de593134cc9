export const more = {
  tools: 'Tools',
  app: 'App',
  proofTests: {
    title: 'Proof-load tests',
    subtitle: 'Guided hold tests with a PDF report',
  },
  repeater: {
    title: 'Repeater',
    subtitle: 'Watch live values from another phone',
  },
  repeaterModes: { sender: 'Sending', receiver: 'Receiving' },
  upgrade: { subtitle: 'Pro, Multi-Log and WiFi', active: 'Active: {{names}}' },
  settingsSubtitle: 'Unit, sample rate, theme and watch',
  aboutSubtitle: 'Your data stays on this phone',
} as const;
