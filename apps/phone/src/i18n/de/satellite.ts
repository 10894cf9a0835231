import type { satellite as en } from '../en/satellite';

export const satellite: typeof en = {
  title: 'Sat-Finder',
  choose: 'Satellit',
  slot: { east: '{{deg}}°O', west: '{{deg}}°W' },
  accuracy: 'Bestenfalls auf {{deg}}° genau: Rest nach Signal',
  other: {
    title: 'Anderer Satellit',
    longitude: 'Sein Längengrad',
    side: 'Ost oder West',
    east: 'Ost',
    west: 'West',
    needed: 'Gib den Längengrad ein, etwa 0,8 für Thor.',
    use: 'Anpeilen',
  },
  sight: {
    unknown: 'Trag Bäume ein, um die Sicht zu prüfen.',
    clear: 'Freie Sicht',
    trees: 'Um {{deg}}° hinter den Bäumen',
    hedge: 'Um {{deg}}° hinter der Hecke',
    building: 'Um {{deg}}° hinter dem Haus',
    hill: 'Um {{deg}}° hinter dem Berg',
  },
  tilt: {
    raise: 'Handy auf {{tilt}}°: Oberkante {{deg}}° höher',
    lower: 'Handy auf {{tilt}}°: Oberkante {{deg}}° tiefer',
    right: 'Handy auf {{tilt}}°: die Höhe des Satelliten',
  },
  offsetDish:
    'Eine Offset-Schüssel blickt etwa 20 bis 25° höher, als sie zeigt. Stell sie nach ihrer Skala ein.',
  dial: 'Himmelskompass mit {{name}} und der Richtung des Handys',
  notVisible: 'Hier nicht sichtbar',
  belowHorizon:
    '{{name}} steht unter dem Horizont. Prüfe den Standort oder wähle einen anderen Satelliten.',
  skew: 'LNB-Skew',
  clockwise:
    'Stell dich vor die Schüssel, schau hinein und dreh das LNB um {{deg}}° im Uhrzeigersinn.',
  anticlockwise:
    'Stell dich vor die Schüssel, schau hinein und dreh das LNB um {{deg}}° gegen den Uhrzeigersinn.',
  straight: 'Lass das LNB gerade.',
  astraTilt: 'Astra neigt sein Signal um etwa 7°, der beste Skew kann also um so viel abweichen.',
};
