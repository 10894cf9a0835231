import type { satellite as en } from '../en/satellite';

export const satellite: typeof en = {
  title: 'Satellitenfinder',
  choose: 'Satellit',
  slot: '{{deg}}°O',
  hint: 'Halte das Handy in Blickrichtung der Schüssel',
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
  fineTune: 'Der Kompass bringt dich nah heran. Den Rest zeigt die Signalanzeige deines Receivers.',
  astraTilt: 'Astra neigt sein Signal um etwa 7°, der beste Skew kann also um so viel abweichen.',
};
