export const common = {
  appName: 'Caravan Load',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clear: 'Clear',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  chooseDate: 'Choose a date',
  unreachable: "Can't reach the server",
  openElsewhere: 'Caravan Load is open in another tab. Close that one to carry on here.',
  serverTrouble: 'The server is not available. Try again in a moment.',
  tabs: { Home: 'Home', Load: 'Load', Compass: 'Compass', Pitches: 'Pitches', Diary: 'Diary' },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
  },
  number: {
    empty: 'This is required.',
    notNumber: 'Enter a number, such as 12.5 or 1350.',
    otherUnit: 'This field does not take that unit. Enter the number alone.',
    notWhole: 'Enter a whole number.',
    outOfRange: 'Enter a value from {{min}} to {{max}}.',
    ambiguous:
      'Is that {{first}} or {{second}}? Type it without a thousands mark, or with fewer decimals.',
  },
  noCaravan: {
    title: 'No caravan yet',
    message: 'Set up your caravan to use this tool.',
    action: 'Set up a caravan',
  },
  crashed: {
    title: 'This screen ran into a problem',
    message: 'Your data is safe. Try again, or go to another screen.',
  },
  storage: {
    saveFailed:
      'Your latest changes are not saved on this device. Free some storage and keep the app open: it keeps trying.',
    unreadable_one: '{{count}} record on this device could not be read. Everything else is intact.',
    unreadable_other:
      '{{count}} records on this device could not be read. Everything else is intact.',
    openFailed: 'The data on this device could not be opened',
    openFailedHelp: 'Nothing has been deleted. Free some storage, then try again.',
  },
};
