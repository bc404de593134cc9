export const about = {
  title: 'About and privacy',
  appName: 'Tautline',
  version: 'Version {{version}}',
  topics: {
    privacy: {
      title: 'Privacy',
      body: 'Tautline has no account, no ads and no analytics. Logs, plans and settings stay on this phone and are left out of backups, so export what you must keep. The app contacts only your load cells, your watch, the addresses you enter and, for purchases, the store.',
    },
    cells: {
      title: 'Load cells',
      body: 'Made for the LineGrip LineScale 3, over Bluetooth or a serial-to-WiFi bridge. Tautline is not affiliated with LineGrip.',
    },
    terms: {
      title: 'Terms',
      body: 'The standard licence terms of the store where you got the app apply. The store handles all payments, renewals and refunds.',
    },
    credits: {
      title: 'Credits',
      body: 'Poppins and Outfit are used under the SIL Open Font License. Icons by Font Awesome, CC BY 4.0.',
    },
  },
} as const;
