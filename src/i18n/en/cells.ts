export const cells = {
  title: 'Cell details',
  intro:
    'Reports print these details. You are warned when the calibration is overdue, or when a target or alarm is above the capacity.',
  serialNumber: 'Serial number',
  capacity: 'Capacity',
  capacityHint: 'The rated load on the cell’s label.',
  calibrationDue: 'Calibration due',
  datePlaceholder: 'YYYY-MM-DD',
  dateHint: 'Year first, such as 2027-03-31.',
  dateError: 'Enter a date with the year first, such as 2027-03-31.',
  saved: 'Cell details saved',
  notSaved: 'The details could not be saved. Try again.',
  warning: {
    calibration: 'The cell’s calibration is overdue. It was due on {{date}}.',
    capacity: '{{force}} on the cell is above its capacity of {{capacity}}.',
  },
} as const;
