import type { map as en } from '../en/map';

export const map: typeof en = {
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  credit: '© OpenStreetMap · Natural Earth · GeoNames',
  pickerMap: 'Karte. Tippe darauf, um die Nadel zu setzen, oder gib unten die Koordinaten ein.',
  pin: 'Gewählte Position',
  whereAreYou: 'Wo bist du?',
  choosePosition: 'Position wählen',
  locating: 'Dein Standort wird gesucht',
  locatingHelp:
    'Ohne Netz kann das einige Sekunden dauern. Unter freiem Himmel geht es am schnellsten.',
  pickInstead: 'Auf der Karte wählen',
  coordinates: 'Koordinaten',
  coordinatesHint:
    'Tippe auf die Karte, gib sie wie 52,52N 13,40E ein oder füge einen Kartenlink ein.',
  usePosition: 'Diese Position verwenden',
  useDevice: 'Meinen Standort verwenden',
  accuracy: 'Von diesem Gerät, auf etwa {{distance}} genau.',
  vague:
    'Der Standort kann um {{distance}} abweichen. Wähle den Ort auf der Karte, oder erlaube den genauen Standort und versuche es unter freiem Himmel erneut.',
  change: {
    device: 'Position ändern: {{position}}, von diesem Gerät',
    manual: 'Position ändern: {{position}}, von dir gewählt',
  },
  problems: {
    denied:
      'Die App darf deinen Standort nicht nutzen. Wähle den Ort hier oder erlaube es in den Einstellungen.',
    unavailable: 'Dieses Gerät kann seinen Standort nicht bestimmen. Wähle den Ort hier.',
    timeout:
      'Der Standort kam nicht rechtzeitig. Wähle den Ort hier oder versuche es unter freiem Himmel erneut.',
  },
  coordinateProblems: {
    empty: 'Tippe zuerst auf die Karte oder gib Koordinaten ein.',
    incomplete: 'Gib Breite und Länge an, mit einem Leerzeichen dazwischen.',
    unreadable: "Schreibe sie wie 52,52 13,40 oder 52,52N 13,40E oder 52°31,2'N 13°24'E.",
    linkWithoutPlace:
      'Dieser Link enthält keine Koordinaten. Öffne ihn und kopiere sie aus der Karte.',
    eastOrWest: 'O heißt auf Deutsch Ost und auf Französisch West. Welchen Ort meinst du?',
    latitudeRange: 'Die Breite steht zuerst und reicht von 90° Süd bis 90° Nord.',
    longitudeRange: 'Die Länge reicht von 180° West bis 180° Ost.',
    minutesRange: 'Minuten und Sekunden müssen kleiner als 60 sein.',
  },
};
