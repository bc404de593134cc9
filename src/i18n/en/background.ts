export const background = {
  channels: {
    alerts: 'Alarms and faults',
    service: 'Monitoring status',
  },
} as const;
