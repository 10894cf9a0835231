import type { sync as en } from '../en/sync';

export const sync: typeof en = {
  checking: 'Änderungen werden gesucht',
  upToDate: 'Alles ist synchronisiert',
  waiting_one: '{{count}} Änderung wartet auf diesem Gerät',
  waiting_other: '{{count}} Änderungen warten auf diesem Gerät',
  nothingWaiting: 'Keine Änderung wartet',
  signedOut: 'Synchronisierung pausiert',
  lapsed:
    'Deine Anmeldung ist abgelaufen. Deine Änderungen bleiben auf diesem Gerät und werden gesendet, sobald du dich neu anmeldest.',
  accountDeleted: 'Dein Konto wurde gelöscht. Seine Daten sind nun auch von diesem Gerät entfernt.',
  signInAgain: 'Neu anmelden',
  notNow: 'Jetzt nicht',
  refused: '„{{name}}“ ist nur auf diesem Gerät. Der Server meldet: {{reason}}',
  unnamed: 'Eine Änderung',
  deletedMeanwhile: {
    title: 'Auf einem anderen Gerät gelöscht',
    message:
      'Das wurde gelöscht, während du es bearbeitet hast. Du kannst es so zurückholen, wie du es hier siehst. Was sonst mit ihm gelöscht wurde, bleibt gelöscht.',
    action: 'Zurückholen',
  },
  first: {
    title: 'Deine Daten werden geladen',
    message: 'Wohnwagen, Ladepläne und Tagebuch sind auf dem Weg zu diesem Gerät.',
    skip: 'Ohne Warten fortfahren',
  },
};
