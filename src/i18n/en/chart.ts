export const chart = {
  today: 'Today',
  yesterday: 'Yesterday',
  now: 'now',
  secondsAgo: '−{{seconds}} s',
  gap: 'gap',
  liveChart: 'Chart of the last 30 seconds',
} as const;
