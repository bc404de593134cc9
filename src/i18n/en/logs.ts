export const logs = {
  defaultName: '{{count}} devices',
  continuedName: '{{name}} (part {{partNumber}})',
  recoveredName: 'Recovered recording',
  defaultFileTitle: 'Tautline',
  refusal: {
    needsMultiLog: 'Recording more than one device at a time needs Multi-Log.',
    alreadyRecording: 'This device is already recording.',
    noCurrentValue: 'Recording needs a live value. Check the connection.',
    lowStorage:
      'Less than 50 MB of storage is free. Free some space, then try again.',
    writeError: 'The log file could not be created. Try again.',
  },
  failure: {
    lowStorage:
      'Less than 50 MB of storage was free. Everything up to then is saved.',
    writeError:
      'The phone could not write to the log. All but the last few seconds is saved.',
    interrupted:
      'The app closed while recording. All but the last few seconds is saved.',
    metadataLost:
      'Recovered from its file. Its name, tare and alarm limits were lost.',
    rowsLost:
      'The file of this log is damaged. Its chart and statistics show only the part that can still be read.',
  },
  continuedTitle: 'Recording continues in a new log',
  continuedBody: '{{name}} reached the size limit of 1 GB.',
  event: {
    alarm: '{{title}}. {{body}}',
    acknowledged: 'Acknowledged: {{name}}',
  },
  error: {
    canceled: 'Canceled.',
    missingFile: 'The file of this log is no longer on the phone.',
    readError: 'The log could not be read. Try again.',
    writeError: 'The file could not be saved. Try again.',
    lowStorage:
      'There is not enough free storage. Free some space, then try again.',
    shareError: 'The file could not be shared. Try again.',
  },
  noteRequired: 'Type a note.',
} as const;
