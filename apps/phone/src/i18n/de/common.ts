import type { common as en } from '../en/common';

export const common: typeof en = {
  appName: 'Caravan Load',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  clear: 'Leeren',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  loading: 'Wird geladen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  undo: 'Rückgängig',
  chooseDate: 'Datum wählen',
  unreachable: 'Server nicht erreichbar',
  openElsewhere:
    'Caravan Load ist in einem anderen Tab geöffnet. Schließe ihn, um hier weiterzumachen.',
  serverTrouble: 'Der Server ist nicht verfügbar. Versuche es gleich noch einmal.',
  tabs: { Home: 'Start', Load: 'Ladung', Compass: 'Kompass', Pitches: 'Plätze', Diary: 'Tagebuch' },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind nicht gespeichert.',
    action: 'Verwerfen',
  },
  number: {
    empty: 'Diese Angabe fehlt.',
    notNumber: 'Gib eine Zahl ein, etwa 12,5 oder 1350.',
    otherUnit: 'Diese Einheit passt hier nicht. Gib nur die Zahl ein.',
    notWhole: 'Gib eine ganze Zahl ein.',
    outOfRange: 'Gib einen Wert von {{min}} bis {{max}} ein.',
    ambiguous:
      'Ist das {{first}} oder {{second}}? Schreibe es ohne Tausenderpunkt oder mit weniger Nachkommastellen.',
  },
  noCaravan: {
    title: 'Noch kein Wohnwagen',
    message: 'Lege deinen Wohnwagen an, um dieses Werkzeug zu nutzen.',
    action: 'Wohnwagen anlegen',
  },
  crashed: {
    title: 'In dieser Ansicht ist ein Fehler aufgetreten',
    message: 'Deine Daten sind sicher. Versuche es erneut oder wechsle die Ansicht.',
  },
  storage: {
    saveFailed:
      'Deine letzten Änderungen sind auf diesem Gerät nicht gespeichert. Gib Speicher frei und lass die App geöffnet: Sie versucht es weiter.',
    unreadable_one: '{{count}} Eintrag auf diesem Gerät ist nicht lesbar. Alles andere ist intakt.',
    unreadable_other:
      '{{count}} Einträge auf diesem Gerät sind nicht lesbar. Alles andere ist intakt.',
    openFailed: 'Die Daten auf diesem Gerät ließen sich nicht öffnen',
    openFailedHelp: 'Es wurde nichts gelöscht. Gib Speicher frei und versuche es erneut.',
  },
};
