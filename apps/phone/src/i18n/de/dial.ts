import type { dial as en } from '../en/dial';

export const dial: typeof en = {
  points: { N: 'N', NE: 'NO', E: 'O', SE: 'SO', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
  azimuth: 'Azimut',
  elevation: 'Elevation',
  trueNorth: 'geogr. Nord',
  magnetic: '{{deg}}° magnetisch. Geografisch Nord braucht einen Standort.',
  northNote:
    'Richtungen gelten ab geografisch Nord; die Missweisung beträgt hier {{deg}}°. Der Stahl von Wohnwagen und Auto stört den Kompass, geh also ein paar Schritte weg.',
  figureEight:
    'Bewege das Handy in einer Acht und geh vom Wohnwagen weg: Sein Stahl stört den Kompass.',
  turnLeft: '{{deg}}° nach links',
  turnRight: '{{deg}}° nach rechts',
  onTarget: 'Passt genau',
  aimFor: 'Ziel: {{deg}}° {{point}}',
  nowAndBest: 'Jetzt {{now}}°, ideal {{best}}°',
  waiting: 'Warte auf den Kompass …',
  noCompass: 'Kein Kompass: Dreh das Bild mit dem Finger',
  disturbed: 'Kompass gestört: Die Richtung kann abweichen',
  holdFlat: 'Flach halten',
  holdFlatWhy: 'Der Kompass wartet, bis der Bildschirm nach oben zeigt.',
  hold: 'Halten',
  release: 'Lösen',
  reverse: 'Umdrehen',
  stepLeft: 'Um {{deg}}° nach links drehen',
  stepRight: 'Um {{deg}}° nach rechts drehen',
  align: {
    open: 'Abgleichen',
    title: 'An der Sonne abgleichen',
    why: 'Die Sonne irrt nie und kann so den Kompass korrigieren.',
    sighting: 'Handy ausrichten',
    shadow: {
      name: 'Am Schatten',
      how: 'Stell dich mit dem Rücken zur Sonne. Halte das Handy flach und richte die Oberkante an deinem Schatten oder dem einer Stange aus.',
    },
    sun: {
      name: 'Zur Sonne',
      how: 'Halte das Handy flach und richte die Oberkante auf den Horizont genau unter der Sonne. Schau nicht in die Sonne.',
    },
    confirm: 'Handy zeigt jetzt dorthin',
    farOff:
      'Das liegt 90° oder mehr neben der Kompassrichtung. Prüfe, ob du Sonne oder Schatten gewählt hast, geh von Stahl weg und versuch es noch einmal.',
    sunDown: 'Die Sonne steht unter dem Horizont. Versuch es bei Tageslicht.',
    sunTooHigh:
      'Die Sonne steht fast senkrecht und zeigt keine Richtung. Versuch es in ein bis zwei Stunden.',
    done: 'An der Sonne abgeglichen: {{deg}}°, für heute auf diesem Platz.',
    remove: 'Entfernen',
  },
};
