export const common = {
  alarmActive: 'An alarm is active',
  back: 'Back',
  cancel: 'Cancel',
  closeMessage: 'Close message',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  moreActions: 'More actions',
  name: 'Name',
  rename: 'Rename',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  sim: 'SIM',
  slot: 'Slot {{slot}}',
  percent: '{{percent}}%',
  battery: 'Battery {{percent}}%',
  tabs: {
    Devices: 'Devices',
    Live: 'Live',
    Alarms: 'Alarms',
    Logs: 'Logs',
    More: 'More',
  },
  unsavedChanges: {
    title: 'Discard changes?',
    message: 'Your changes have not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  screenError: {
    title: 'This screen ran into a problem',
    message: 'Alarms and recordings are still running.',
  },
  storageProblem: {
    damaged:
      'Some saved data was damaged and has been set aside. Check your alarms and settings.',
    unreadable:
      'Some saved data could not be read. Check your alarms, then restart the app.',
    unsaved: 'A change could not be saved. Free some storage and try again.',
  },
} as const;
