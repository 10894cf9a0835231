import type { maintenance as en } from '../en/maintenance';

export const maintenance: typeof en = {
  title: 'Wartung',
  markDone: 'Erledigt',
  addReading: 'Stand nachtragen',
  everyMonths_one: 'Jeden Monat',
  everyMonths_other: 'Alle {{count}} Monate',
  everyDistance: 'Alle {{distance}}',
  lastDone: 'Zuletzt am {{date}}',
  states: {
    overdue: 'Überfällig',
    dueSoon: 'Bald fällig',
    neverDone: 'Noch nie erledigt',
    unknown: 'Angabe fehlt',
    ok: 'OK',
  },
  due: {
    today: 'Heute fällig',
    on: 'Fällig am {{date}}',
    since: 'Fällig seit {{date}}',
    inDays_one: 'Morgen fällig, am {{date}}',
    inDays_other: 'In {{count}} Tagen fällig, am {{date}}',
    distanceLeft: 'In {{distance}} fällig, bei {{at}}',
    distanceOver: 'Um {{distance}} überzogen, fällig bei {{at}}',
    needsDate: 'Ohne Datum der letzten Wartung gibt es keinen Termin.',
    needsReading: 'Ohne Kilometerstand der letzten Wartung zählt die Strecke nicht.',
    afterFirst: 'Das Intervall beginnt, sobald du sie zum ersten Mal erledigst.',
  },
  empty: {
    title: 'Noch keine Aufgaben',
    message:
      'Trag ein, was regelmäßig ansteht, etwa Gasprüfung, Dichtigkeitsprüfung oder Hauptuntersuchung.',
  },
  home: {
    title: 'Wartung fällig',
    more_one: 'und {{count}} weitere Aufgabe',
    more_other: 'und {{count}} weitere Aufgaben',
  },
  task: {
    add: 'Aufgabe hinzufügen',
    edit: 'Aufgabe bearbeiten',
    name: 'Name',
    nameExample: 'z. B. Gasprüfung',
    intervalMonths: 'Intervall in Monaten',
    months: 'Monate',
    intervalKm: 'Intervall nach Strecke',
    intervalHint: 'Gib eines oder beide an. Es zählt, was zuerst eintritt.',
    lastDoneAt: 'Zuletzt erledigt',
    lastDoneHint: 'Lass das Feld leer, wenn sie noch nie erledigt wurde.',
    lastDoneKm: 'Kilometerstand damals',
    lastDoneFromHistory:
      'Wann sie zuletzt erledigt wurde, bestimmt der neueste Eintrag im Verlauf.',
    delete: 'Aufgabe löschen',
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage: 'Ihr Verlauf und ihre Erinnerungen werden mitgelöscht.',
  },
  done: {
    title: 'Als erledigt eintragen',
    date: 'Datum',
    cost: 'Kosten',
    note: 'Notiz',
    readingThen: 'Der Stand an jenem Tag.',
    saved: 'Im Verlauf von „{{name}}“ eingetragen',
  },
  history: {
    edit: 'Eintrag bearbeiten',
    delete: 'Eintrag löschen',
    title: 'Verlauf',
    empty: 'Noch nichts. Jedes „Erledigt“ fügt hier einen Eintrag hinzu.',
    cost: 'Kosten {{cost}}',
    deleteTitle: 'Eintrag vom {{date}} löschen?',
    deleteMessage: 'Der Termin richtet sich dann nach dem neuesten verbliebenen Eintrag.',
  },
  usual: {
    offer: 'Übliche Aufgaben wählen',
    title: 'Übliche Aufgaben',
    explanation:
      'Die Intervalle sind Vorschläge. Prüfe sie anhand deines Handbuchs und der Regeln deines Landes. Für Erinnerungen braucht jede Aufgabe den Tag, an dem sie zuletzt erledigt wurde.',
    add_one: '{{count}} Aufgabe anlegen',
    add_other: '{{count}} Aufgaben anlegen',
  },
  doubt: {
    title: 'Stimmen {{reading}}?',
    below: 'Bis zu diesem Tag waren es schon {{known}}.',
    above: 'Der höchste Stand bisher ist {{known}}.',
    action: 'Trotzdem speichern',
  },
  odometer: {
    belowTask:
      '„{{name}}“ wurde bei {{known}} erledigt. Falls das nicht stimmt, ändere es zuerst dort.',
    title: 'Kilometerstand',
    reading: 'Kilometerstand',
    unknown: 'Noch nicht eingetragen',
    hint: 'Die Strecke, die dieser Wohnwagen insgesamt gezogen wurde.',
  },
  reminders: {
    weekBefore: 'In einer Woche fällig: {{name}}',
    dueDay: 'Heute fällig: {{name}}',
    off: 'Erinnerungen sind aus, weil Mitteilungen nicht erlaubt sind. Die Liste zeigt weiter, was fällig ist.',
    blocked:
      'Erinnerungen sind aus. Erlaube dafür Mitteilungen dieser App in den Einstellungen deines Geräts oder Browsers.',
    turnOn: 'Einschalten',
    openSettings: 'Einstellungen öffnen',
    onlyWhileOpen: 'Im Browser kommen Erinnerungen nur, solange diese Seite offen ist.',
    failed:
      'Die Erinnerungen ließen sich nicht einrichten. Die App versucht es beim nächsten Öffnen erneut.',
  },
};
