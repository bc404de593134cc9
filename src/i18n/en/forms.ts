export const forms = {
  number: {
    empty: 'Enter a number.',
    notANumber: 'Enter a number only, such as 3.5.',
    ambiguousSeparator:
      'The separator could mark thousands or decimals. Enter {{whole}} or {{decimal}}.',
    groupSeparator: 'Leave out the thousands separators.',
    notWhole: 'Enter a whole number.',
    outOfRange: 'Enter a value from {{min}} to {{max}}.',
  },
  text: {
    nameRequired: 'Enter a name.',
    tooLong: 'Use at most {{maxLength}} characters.',
  },
} as const;
