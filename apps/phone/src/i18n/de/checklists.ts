import type { checklists as en } from '../en/checklists';

export const checklists: typeof en = {
  title: 'Checklisten',
  lists: {
    departure: 'Abfahrt',
    arrival: 'Ankunft',
  },
  started: 'Begonnen am {{date}}',
  tickHint: 'Zum Abhaken antippen',
  editList: 'Liste bearbeiten',
  editHint: 'Zum Ändern antippen',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  progress: 'Fortschritt',
  progressValue: '{{done}} von {{total}} erledigt',
  complete: 'Fertig',
  newRun: {
    label: 'Neu beginnen',
    title: 'Neu beginnen?',
    message_one: 'Die Liste ist noch nicht fertig. Der Haken wird entfernt.',
    message_other: 'Die Liste ist noch nicht fertig. Die {{count}} Haken werden entfernt.',
    action: 'Haken entfernen',
  },
  late: {
    message_one:
      'Ein anderes Gerät hat diesen Punkt in einem anderen Durchgang abgehakt: {{names}}.',
    message_other:
      'Ein anderes Gerät hat diese Punkte in einem anderen Durchgang abgehakt: {{names}}.',
    take: 'Auch hier abhaken',
    drop: 'Offen lassen',
  },
  empty: {
    title: 'Diese Liste ist leer',
    message: 'Füge eigene Punkte hinzu oder stell die Vorlage in den Einstellungen wieder her.',
  },
  item: {
    add: 'Neuer Punkt',
    edit: 'Punkt bearbeiten',
    text: 'Was ist zu tun?',
    position: 'Position in der Liste',
    of: 'von {{total}}',
    delete: 'Punkt löschen',
    deleteTitle: 'Diesen Punkt löschen?',
  },
  defaults: {
    title: 'Checklisten-Vorlagen',
    explanation:
      'Deine Listen beginnen als Kopien der Vorlagen, und du kannst sie frei ändern. Beim Wiederherstellen kommen die Punkte der Vorlage zurück; deine eigenen bleiben.',
    unchanged: 'Alle {{total}} Punkte der Vorlage sind unverändert.',
    altered_one: '{{count}} von {{total}} Punkten wurde gelöscht, umformuliert oder verschoben.',
    altered_other: '{{count}} von {{total}} Punkten wurden gelöscht, umformuliert oder verschoben.',
    restore: 'Vorlage wiederherstellen',
    restoreTitle: 'Vorlage „{{name}}“ wiederherstellen?',
    restoreMessage:
      'Deine Texte und deine Reihenfolge dieser Punkte werden ersetzt. Eigene Punkte bleiben.',
    restoreAction: 'Wiederherstellen',
    open: 'Checklisten öffnen',
  },
};
