export const billing = {
  title: 'Upgrade',
  periodLabel: 'Billing period',
  periods: { month: 'Monthly', year: 'Yearly', lifetime: 'Lifetime' },
  prices: {
    month: '{{price}} a month',
    year: '{{price}} a year',
    lifetime: '{{price}} once',
  },
  options: {
    pro: {
      name: 'Pro',
      description: 'Save plans and combine devices with live calculations.',
    },
    multilog: {
      name: 'Multi-Log',
      description: 'Record all four devices at once.',
    },
    wifi: {
      name: 'WiFi',
      description: 'Connect over WiFi and stream live values to other phones.',
    },
  },
  gate: {
    pro: 'Saving plans and calculations needs Pro.',
    multilog: 'Recording more than one device at a time needs Multi-Log.',
    wifi: 'WiFi cells and the repeater’s sender need the WiFi option.',
    watch: 'The watch app comes with any of these options.',
  },
  unlock: 'Unlock with {{name}}',
  buyLabel: 'Buy {{name}}, {{price}}',
  loadingPrice: 'Loading price',
  noPrice: 'Price unavailable',
  activeUntil: 'Active until {{date}}',
  active: {
    month: 'Active, billed monthly',
    year: 'Active, billed yearly',
    lifetime: 'Yours for life',
  },
  pending: 'Payment pending',
  pendingHint: 'It unlocks as soon as the store confirms your payment.',
  changePeriodHint: 'To change the period, use Manage subscriptions.',
  stillSubscribed:
    'Your subscription still renews. Cancel it under Manage subscriptions.',
  lifetimeConfirmation: {
    title: 'You already subscribe to {{name}}',
    message:
      'Buying lifetime does not cancel your subscription. Cancel it afterward under Manage subscriptions.',
    confirm: 'Buy lifetime',
  },
  unavailable: {
    title: 'Store unavailable',
    message: 'Options you already have keep working.',
  },
  results: {
    purchased: '{{name}} is unlocked',
    unconfirmed: 'The store has not confirmed your purchase yet',
    unconfirmedHint: 'Do not buy it again. Use Restore purchases in a moment.',
    failed: 'The purchase did not go through',
    failedHint: 'Check your connection and try again.',
    restored: 'Purchases restored',
    nothingToRestore: 'No purchases found on this store account',
  },
  restore: 'Restore purchases',
  manage: 'Manage subscriptions',
  included:
    'Every option includes the watch app.\nLive values, alarms and single logs are always free.',
  terms:
    'The store charges your store account. A subscription renews at the same price unless you cancel at least 24 hours before it ends. Tautline has no account and collects no data.',
  termsLink: 'Terms and privacy',
} as const;
