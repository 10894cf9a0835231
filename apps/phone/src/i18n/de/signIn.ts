import type { signIn as en } from '../en/signIn';

export const signIn: typeof en = {
  promise: 'Sicher fahren.\nGut stehen.',
  email: 'E-Mail-Adresse',
  emailHint:
    'Wir senden dir einen Code. Ein Passwort gibt es nicht; eine neue Adresse erhält ein neues Konto.',
  sendCode: 'Code senden',
  load: 'Ist meine Ladung sicher?',
  loadDetail: 'Die Stützlast live, und was du umladen solltest',
  sun: 'Wie stelle ich mich hin?',
  sunDetail: 'Für Sonne auf dem Modul oder Schatten an der Tür',
  pitches: 'Wo kann ich bleiben?',
  pitchesDetail: 'Plätze, die zu deinem Gespann passen, mit Tipps',
  enterCode: 'Code eingeben',
  code: 'Sechsstelliger Code',
  delivery: {
    mail: 'Wir haben dir einen Code gemailt. Er gilt zehn Minuten.',
    terminal:
      'Dieser Server sendet keine E-Mails. Dein Code steht im Terminal, in dem er gestartet wurde.',
  },
  signIn: 'Anmelden',
  resend: 'Neuen Code senden',
  resent: 'Ein neuer Code ist unterwegs.',
  changeEmail: 'Andere Adresse verwenden',
};
