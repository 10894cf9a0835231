import type { caravans as en } from '../en/caravans';

export const caravans: typeof en = {
  newTitle: 'Dein Wohnwagen',
  editTitle: 'Fahrzeugdaten',
  later: 'Du kannst jeden Wert später ändern',
  name: 'Name',
  heldCar: 'Auto für {{caravan}}',
  hasErrors: 'Noch nicht gespeichert. Prüfe die rot markierten Felder.',
  saveAndMeasure: 'Speichern und Stützlast wiegen',
  confirm: 'Bestätigen',
  confirmFigure: 'Bestätigen: {{figure}}',
  source: { published: 'Werksangabe', unverified: 'Ungeprüft', estimated: 'Geschätzt' },
  templates: {
    choose: 'Wähle dein Modell oder ein ähnliches',
    search: 'Marke oder Modell suchen',
    none: 'Dieses Modell fehlt noch',
    noneHelp:
      'Suche nur nach der Marke und nimm ein ähnliches Modell, oder lege einen eigenen Grundriss an.',
    custom: 'Eigener Grundriss',
    change: 'Anderes Modell wählen',
    replaces: 'Seine Werte und Zonen ersetzen die bisherigen',
  },
  sections: {
    masses: 'Massen',
    massesDetail: 'Vergleiche sie mit dem Typenschild',
    tongue: 'Stützlast',
    tongueDetail: 'Es gilt die kleinere der beiden Grenzen',
    measuredOn: 'Gewogen am {{date}}',
    body: 'Maße und Grundriss',
    zones: 'Ladezonen',
    zonesDetail: 'Wo dein Stauraum liegt',
    sides: 'Tür, Solarmodul und Region',
    car: 'Zugfahrzeug',
    carDetail: 'Optional: prüft Anhängelast und Führerschein',
  },
  figures: {
    emptyMassKg: {
      label: 'Leermasse',
      where: 'Masse in fahrbereitem Zustand: Feld G im Fahrzeugschein oder in den CoC-Papieren.',
    },
    gvmKg: {
      label: 'Zulässige Gesamtmasse',
      where: 'Auf dem Typenschild oder in Feld F.2 im Fahrzeugschein.',
    },
    carMaxTongueKg: {
      label: 'Zulässige Stützlast des Autos',
      where:
        'Der S-Wert auf der Anhängerkupplung oder Feld 13 im Fahrzeugschein des Autos. Nimm den kleineren.',
    },
    couplingMaxTongueKg: {
      label: 'Zulässige Stützlast der Deichsel',
      where:
        'Der S-Wert auf der Zugkugelkupplung oder Feld 13 im Schein des Wohnwagens. Nimm den kleineren.',
    },
    axleToCouplingMm: {
      label: 'Achse bis Kupplung',
      where:
        'Miss längs von der Radnabe bis zur Mitte der Kupplung, bei Tandemachse ab der Mitte zwischen den Rädern.',
    },
    emptyTongueKg: {
      label: 'Leerstützlast',
      where:
        'Die Stützlast vor dem Packen. Hersteller nennen sie selten, wiege sie also bei Gelegenheit.',
    },
    lengthMm: { label: 'Aufbaulänge', where: 'Ohne Deichsel: im Handbuch, oder miss nach.' },
    widthMm: { label: 'Breite', where: 'Feld 19 im Fahrzeugschein.' },
  },
  axles: 'Achsen',
  singleAxle: 'Einzelachse',
  twinAxle: 'Tandemachse',
  layout: 'Grundriss',
  layoutHint: 'Nimm den ähnlichsten. Er bestimmt die Möbel und die übliche Lage der Zonen.',
  zones: {
    help: 'Ziehe jede Zone in die Mitte dessen, was du dort verstaust, oder gib unten ihre Lage ein.',
    zone: 'Zone',
    ahead: '{{code}}: vor der Achse',
    aheadHint: 'Negativ, wenn sie hinter der Achse liegt.',
    left: '{{code}}: links der Mitte',
    leftHint: 'Negativ, wenn sie in Fahrtrichtung rechts liegt.',
    name: '{{code}}: Name',
    reset: 'Zonen zurücksetzen',
  },
  doorSide: 'Tür und Vorzelt',
  doorHint: 'In Fahrtrichtung gesehen.',
  doorOn: { left: 'Tür links', right: 'Tür rechts' },
  panelSide: 'Solarmodul',
  sides: { left: 'Links', right: 'Rechts', front: 'Vorn', rear: 'Hinten', roof: 'Dach oder keins' },
  region: 'Gebaut für',
  regionHint: 'Anhänger aus Nordamerika und Australien brauchen mehr Stützlast als europäische.',
  regions: { europe: 'Europa', northAmerica: 'Nordamerika', australia: 'Australien' },
  car: {
    towingLimitKg: {
      label: 'Anhängelast, gebremst',
      where: 'Feld O.1 im Fahrzeugschein des Autos.',
    },
    emptyMassKg: { label: 'Leermasse des Autos', where: 'Feld G im Fahrzeugschein des Autos.' },
    gvmKg: {
      label: 'Zulässige Gesamtmasse des Autos',
      where: 'Feld F.2 im Fahrzeugschein des Autos.',
    },
    licenceLabel: 'Führerschein',
    licenceHint:
      'In Großbritannien gilt der Pkw-Führerschein für Anhänger bis 3500 kg: Wähle dort BE.',
    noLicence: 'Nicht prüfen',
    beyondBE: 'Vorschrift: Für dieses Gespann reicht Klasse BE nicht.',
    towingLimit: {
      met: 'Vorschrift: Das Auto darf den voll beladenen Wohnwagen ziehen.',
      missed:
        'Vorschrift: Das Auto darf nur {{limit}} ziehen. Du kannst also nicht bis {{value}} laden.',
    },
    licence: {
      met: 'Vorschrift: Dein Führerschein reicht für die zulässigen {{value}} des Gespanns.',
      missed:
        'Vorschrift: Das Gespann ist für {{value}} zugelassen. Dafür brauchst du Klasse {{needs}}.',
    },
    massRatio: {
      met: 'Empfehlung: Der volle Wohnwagen wiegt {{percent}} % des leeren Autos und hält die 85-%-Regel ein.',
      missed:
        'Empfehlung, keine Vorschrift: Der volle Wohnwagen wiegt {{percent}} % des leeren Autos, mehr als die empfohlenen 85 %.',
    },
  },
  remove: {
    action: 'Wohnwagen löschen',
    title: '{{name}} löschen?',
    message:
      'Seine Ladepläne, Wartungsaufgaben und sein Wartungsverlauf werden mitgelöscht, auf all deinen Geräten.',
  },
  measure: {
    title: 'Nachwiegen',
    steps: {
      level:
        'Stell den Wohnwagen abgekuppelt und eben ab: Bremse an, Keile vor die Räder, Stützen hoch, niemand an Bord.',
      scales:
        'Stell eine Stützlastwaage unter die Kupplung, oder ein Kantholz mit Brett auf eine Personenwaage, in Kugelhöhe: etwa {{height}}.',
      lower: 'Kurble das Stützrad knapp vom Boden hoch und lies die Waage ab.',
    },
    load: 'Was ist an Bord?',
    loadHint: 'Was der gewählte Ladeplan nicht enthält, zählt danach zum leeren Wohnwagen.',
    noLoad: 'Nichts, er ist leer',
    tongue: 'Gemessene Stützlast',
    axle: 'Achse bis Kupplung (optional)',
    axleHint:
      'Bisher auf {{estimate}} geschätzt. Miss längs von der Radnabe bis zur Mitte der Kupplung.',
    total: 'Masse laut Fahrzeugwaage (optional)',
    totalHint:
      'Der ganze Wohnwagen, abgekuppelt. Stand er angekuppelt nur mit den Rädern auf der Waage, zähle die Stützlast dazu.',
    changes: {
      emptyTongueKg: 'Leerstützlast: {{before}} → {{after}}',
      emptyMassKg: 'Leermasse: {{before}} → {{after}}',
    },
    problems: {
      noseTooLight:
        'Schon dieser Plan allein ergäbe mehr Stützlast. Prüfe seine Zonen und ob das Stützrad frei ist.',
      noseTooHeavy:
        'Das ist viel zu viel Stützlast für diesen Wohnwagen. Prüfe den Wert und seine Einheit.',
      massTooLow:
        'Damit bliebe weniger als die halbe Leermasse. Prüfe den Wert und was an Bord ist.',
      massOverPlate:
        'Der leere Wohnwagen läge über seiner zulässigen Gesamtmasse. Prüfe, ob das Auto neben der Waage stand und der Plan vollständig ist.',
    },
    save: 'Werte korrigieren',
    saved: 'Die Werte deines Wohnwagens passen jetzt zur Waage.',
  },
};
