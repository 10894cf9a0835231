import type { level as en } from '../en/level';

export const level: typeof en = {
  title: 'Wasserwaage',
  calibrated: 'Auf diesem Gerät kalibriert',
  notCalibrated: 'Einmal auf waagerechter Fläche kalibrieren',
  calibrate: 'Kalibrieren',
  reset: 'Zurücksetzen',
  calibration: {
    measuring: 'Messung läuft. Lass das Gerät ruhig liegen.',
    done: 'Kalibriert. Diese Fläche gilt jetzt als waagerecht.',
    moved: 'Das Gerät hat sich bewegt. Leg es hin und kalibriere noch einmal.',
    notFlat:
      'Das ist zu schräg. Leg das Gerät mit dem Bildschirm nach oben auf eine waagerechte Fläche.',
    noReading: 'Der Sensor hat nichts gemessen. Versuch es noch einmal.',
  },
  replace: {
    title: 'Kalibrierung ersetzen?',
    message:
      'Worauf das Gerät jetzt liegt, gilt dann als waagerecht. Mach nur weiter, wenn du das sicher weißt, und nicht im noch schiefen Wohnwagen.',
    action: 'Ist waagerecht',
  },
  beep: {
    label: 'Piept schneller, je gerader er steht',
    hint: 'Schnelles Piepen heißt gerade. Der Bildschirm bleibt an.',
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
  corners: {
    frontLeft: 'Vorn links',
    frontRight: 'Vorn rechts',
    rearLeft: 'Hinten links',
    rearRight: 'Hinten rechts',
  },
  layFlat: 'Das Gerät liegt nicht flach',
  placement:
    'Leg das Gerät mit dem Bildschirm nach oben auf den Boden, die gezeichnete Deichsel zur echten.',
  heightsNote:
    'Die Werte gelten ab der höchsten Ecke. Die Höhe am Rad ist aus der Breite geschätzt.',
  noCaravan: 'Leg deinen Wohnwagen an, um zu sehen, welches Rad wie weit hoch muss.',
  noSensor: {
    title: 'Kein Bewegungssensor',
    message:
      'Dieses Gerät meldet keine Neigung. Erlaube der App den Zugriff auf die Bewegungssensoren oder öffne sie auf einem Handy oder Tablet.',
  },
};
