import type { level as en } from '../en/level';

export const level: typeof en = {
  title: 'Wasserwaage',
  calibrated: 'Auf diesem Gerät kalibriert',
  notCalibrated: 'Einmal waagerecht kalibrieren',
  calibrate: 'Kalibrieren',
  notSure: 'Vielleicht schief',
  measureAgain: 'Erneut messen',
  reset: 'Zurücksetzen',
  calibration: {
    measuring: 'Messung läuft. Lass das Gerät ruhig liegen.',
    done: 'Kalibriert. Diese Fläche gilt jetzt als waagerecht.',
    turnRound: 'Dreh das Gerät auf der Stelle halb herum und miss erneut.',
    doneBothWays: 'Kalibriert. Richte die gezeichnete Deichsel wieder zur echten.',
    moved: 'Das Gerät hat sich bewegt. Leg es hin und kalibriere noch einmal.',
    notFlat:
      'Das ist zu schräg. Leg das Gerät mit dem Bildschirm nach oben auf eine waagerechte Fläche.',
    noReading: 'Der Sensor hat nichts gemessen. Versuch es noch einmal.',
  },
  replace: {
    title: 'Kalibrierung ersetzen?',
    message:
      'Worauf das Gerät jetzt liegt, gilt dann als waagerecht. Ist es vielleicht schief, misst du danach noch einmal andersherum.',
    action: 'Ersetzen',
  },
  beep: {
    label: 'Piept schneller, je gerader er steht',
    hint: 'Schnelles Piepen heißt gerade.',
    off: 'Aus',
    wheel: 'Rad',
    coupling: 'Deichsel',
  },
  tooHigh: 'Keile reichen bis etwa {{most}}. Stapel sie nicht, such dir ebeneren Boden.',
  raiseWheel: {
    left: 'Linkes Rad anheben',
    right: 'Rechtes Rad anheben',
  },
  coupling: {
    raise: 'Deichsel anheben',
    lower: 'Deichsel absenken',
  },
  then: 'Danach: {{action}} um {{height}}',
  nothingToRaise: 'Nichts anzuheben',
  isLevel: 'Steht gerade',
  steadiesLast: 'Die Stützen zuletzt herunterkurbeln',
  pitch: {
    label: 'Längs',
    positive: 'vorn höher',
    negative: 'hinten höher',
  },
  roll: {
    label: 'Quer',
    positive: 'links höher',
    negative: 'rechts höher',
  },
  // In two lines each, since a small phone would break only some of them.
  corners: {
    frontLeft: 'Vorn\nlinks',
    frontRight: 'Vorn\nrechts',
    rearLeft: 'Hinten\nlinks',
    rearRight: 'Hinten\nrechts',
  },
  layFlat: 'Das Gerät liegt nicht flach',
  placement:
    'Leg das Gerät mit dem Bildschirm nach oben auf den Boden, die gezeichnete Deichsel zur echten.',
  heightsNote:
    'Die Werte gelten ab der höchsten Ecke. Die Höhe am Rad ist aus der Breite geschätzt.',
  noCaravan: 'Leg deinen Wohnwagen an, um zu sehen, welches Rad wie weit hoch muss.',
  waiting: { title: 'Warte auf den Sensor …', message: 'Leg das Gerät flach auf den Boden.' },
  noSensor: {
    title: 'Kein Bewegungssensor',
    message:
      'Dieses Gerät meldet keine Neigung. Erlaube der App den Zugriff auf die Bewegungssensoren oder öffne sie auf einem Handy oder Tablet.',
  },
};
