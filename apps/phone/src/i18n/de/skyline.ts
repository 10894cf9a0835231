import type { skyline as en } from '../en/skyline';

export const skyline: typeof en = {
  title: 'Horizont',
  subtitle: 'Für diesen Platz',
  dial: 'Himmelskompass mit allem, was um den Platz steht',
  kind: 'Was es ist',
  kinds: { trees: 'Bäume', hedge: 'Hecke', building: 'Haus', hill: 'Berg' },
  pointing: 'Schau am flachen Handy entlang: {{deg}}°',
  oneEnd: {
    title: 'Ein Ende anpeilen',
    hint: 'Oder zeichne die Oberkante ein',
    mark: 'Dieses Ende',
  },
  otherEnd: { title: 'Das andere Ende', hint: 'Bleib an derselben Stelle', mark: 'Anderes Ende' },
  top: {
    title: 'Jetzt die Spitze',
    detail: 'Schau am Handy entlang: {{deg}}° hoch',
    hint: 'Schau nicht in die Sonne',
    mark: 'Das ist die Spitze',
  },
  draw: {
    title: 'Zeichne es ein',
    detail: 'Fahr die Oberkante nach. Der Rand ist der Boden, die Mitte liegt senkrecht über dir.',
  },
  startOver: 'Von vorn',
  empty:
    'Stell dich an deinen Sitzplatz oder zur Schüssel. Markiere alles, was dort den Himmel verdeckt.',
  full: 'Ein Platz fasst {{most}} Einträge. Entferne einen, um Platz zu schaffen.',
  extent: '{{fromDeg}}° bis {{toDeg}}°, {{heightDeg}}° hoch',
  remove: '{{name}} entfernen, {{detail}}',
  showAll: 'Alle {{parts}} zeigen',
  enter: 'Winkel eingeben',
  angles: 'Winkel',
  anglesHint: 'Im Uhrzeigersinn ab Nord: 90° ist Osten',
  fromDeg: 'Linkes Ende',
  toDeg: 'Rechtes Ende',
  heightDeg: 'Höhe über dem Horizont',
  needsAngle: 'Gib einen Winkel ein.',
  needsWidth: 'Die beiden Enden müssen sich unterscheiden.',
};
