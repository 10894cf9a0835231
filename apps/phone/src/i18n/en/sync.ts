export const sync = {
  checking: 'Checking for changes',
  upToDate: 'Everything is synced',
  waiting_one: '{{count}} change is waiting on this device',
  waiting_other: '{{count}} changes are waiting on this device',
  nothingWaiting: 'Nothing is waiting',
  signedOut: 'Sync is paused',
  lapsed:
    'Your sign-in has ended. Your changes stay on this device and sync once you sign in again.',
  accountDeleted: 'Your account was deleted, so its data has been removed from this device.',
  signInAgain: 'Sign in again',
  notNow: 'Not now',
  refused: '“{{name}}” is only on this device. The server says: {{reason}}',
  unnamed: 'A change',
  deletedMeanwhile: {
    title: 'Deleted on another device',
    message:
      'This was deleted while you were editing it. You can bring it back as it is shown here. Anything else that was deleted with it stays deleted.',
    action: 'Bring it back',
  },
  first: {
    title: 'Fetching your data',
    message: 'Your caravans, loads and diary are on their way to this device.',
    skip: 'Continue without waiting',
  },
};
