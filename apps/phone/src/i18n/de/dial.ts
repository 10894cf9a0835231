import type { dial as en } from '../en/dial';

export const dial: typeof en = {
  points: { N: 'N', NE: 'NO', E: 'O', SE: 'SO', S: 'S', SW: 'SW', W: 'W', NW: 'NW' },
  azimuth: 'Azimut',
  elevation: 'Elevation',
  magnetic: '{{deg}}° magnetisch. Geografisch Nord braucht einen Standort.',
  northNote:
    'Richtungen gelten ab geografisch Nord; die Missweisung beträgt hier {{deg}}°. Der Stahl von Wohnwagen und Auto stört den Kompass, geh also ein paar Schritte weg.',
  figureEight: 'Handy in einer Acht bewegen, weg von Stahl',
  turnLeft: '{{deg}}° nach links',
  turnRight: '{{deg}}° nach rechts',
  onTarget: 'Passt genau',
  aimFor: 'Ziel: {{deg}}° {{point}}',
  nowAndBest: 'Jetzt {{now}}°, ideal {{best}}°',
  waiting: 'Warte auf den Kompass …',
  noCompass: 'Kein Kompass: Dreh das Bild mit dem Finger',
  holdFlat: 'Flach halten',
  holdFlatWhy: 'Der Kompass wartet, bis der Bildschirm nach oben zeigt.',
  hold: 'Richtung halten',
  release: 'Handy folgen',
  stepLeft: 'Um {{deg}}° nach links drehen',
  stepRight: 'Um {{deg}}° nach rechts drehen',
  goodEnough: 'Gut, wie es ist',
  gainsLittle: 'Drehen auf {{best}}° bringt fast nichts',
  turnFreely: 'Frei drehen',
  northUp: 'Genordet',
  headingUp: 'Dreht mit',
  toHeadingUp: 'Genordet. Kompass mitdrehen lassen',
  toNorthUp: 'Dreht mit. Norden oben lassen',
  lastPlace: 'Dein letzter Ort',
  noNewPosition:
    'Kein neuer Standort: Das ist dein letzter Ort. Mit der Nadel oben änderst du ihn.',
  addTrees: 'Bäume',
  editSkyline: 'Horizont ({{parts}})',
  align: {
    short: 'Abgleich',
    large: {
      title: 'Kompass um {{deg}}° korrigieren?',
      message:
        'So weit liegt ein Kompass selten daneben. Prüfe, ob du richtig gezielt und Abstand zu Stahl gehalten hast.',
      action: 'Korrigieren',
    },
    open: 'Abgleich an der Sonne',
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
