import type { caravans as en } from '../en/caravans';
import { fittings, included } from './caravanFittings';
import { terms } from './caravanTerms';

export const caravans: typeof en = {
  terms,
  fittings,
  included,
  newTitle: 'Dein Wohnwagen',
  checkTitle: 'Seine Daten',
  editTitle: 'Fahrzeugdaten',
  later: 'Du kannst jeden Wert später ändern',
  name: 'Name',
  heldCar: 'Auto für {{caravan}}',
  hasErrors: 'Noch nicht gespeichert. Prüfe die rot markierten Felder.',
  saveAndMeasure: 'Speichern und Stützlast wiegen',
  saveAndFit: 'Speichern und Gas, Wasser, Einbauten eintragen',
  fromWeighing: 'Errechnet aus der Wägung vom {{date}}.',
  fromCar: 'Von {{name}}. Ändere sie bei den Daten des Autos.',
  answers: { yes: 'Ja', no: 'Nein', unknown: 'Weiß nicht' },
  links: { fittings: 'An Bord', cars: 'Auto', weigh: 'Wiegen' },
  confirm: 'Bestätigen',
  confirmFigure: 'Bestätigen: {{figure}}',
  source: { published: 'Werksangabe', unverified: 'Ungeprüft', estimated: 'Geschätzt' },
  templates: {
    choose: 'Wähle dein Modell oder ein ähnliches',
    search: 'Marke oder Modell suchen',
    none: 'Dieses Modell fehlt noch',
    noneHelp:
      'Suche nur nach der Marke, einem Grundriss wie „Etagenbetten“ oder „beliebige Marke“. Oder lege einen eigenen Grundriss an.',
    plain: 'Beliebige Marke, geschätzt',
    custom: 'Eigener Grundriss',
    change: 'Anderes Modell wählen',
    replaces: 'Seine Werte und Zonen ersetzen die bisherigen',
  },
  sections: {
    masses: 'Massen',
    massesDetail: 'Vergleiche sie mit dem Typenschild',
    tongueDetail: 'Es gilt die kleinere der beiden Grenzen',
    measuredOn: 'Gewogen am {{date}}',
    body: 'Maße und Grundriss',
    zones: 'Ladezonen',
    zonesDetail: 'Wo dein Stauraum liegt',
    sides: 'Region, Tür und Solarmodul',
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
    access: '{{code}}: erreichbar von',
    accessHint: 'Kleidung, Bettzeug und Essen bleiben bei Vorschlägen innen.',
    inside: 'Innen',
    outside: 'Außen',
    limit: '{{code}}: höchste Traglast (optional)',
    limitHint: 'Vom Aufkleber im Staufach oder aus dem Handbuch.',
    reset: 'Lage zurücksetzen',
  },
  doorSide: 'Tür und Vorzelt',
  doorHint: 'In Fahrtrichtung gesehen.',
  doorOn: { left: 'Tür links', right: 'Tür rechts' },
  panelSide: 'Solarmodul',
  sides: { left: 'Links', right: 'Rechts', front: 'Vorn', rear: 'Hinten', roof: 'Dach oder keins' },
  market: {
    question: 'Wo bist du zu Hause?',
    hint: 'Dort tragen Wohnwagen mindestens {{least}} % ihrer Masse auf der Kupplung.',
    names: {
      DE: 'Deutschland',
      GB: 'UK',
      europe: 'Übriges Europa',
      northAmerica: 'Nordamerika',
      australia: 'Australien',
    },
  },
  units: { metric: 'Metrisch', imperial: 'Imperial' },
  tempo: {
    title: 'Tempo 100',
    detail: 'Optional: Kupplung und Reifenalter',
    stabiliser: 'Hat er eine Kupplung gegen Schlingern oder ein eigenes ESP?',
    tyreYear: 'Baujahr des ältesten Reifens',
    tyreHint: 'Die DOT-Nummer an der Flanke endet mit Woche und Jahr: 2324 heißt 2024.',
  },
  cars: {
    title: 'Deine Autos',
    add: 'Auto hinzufügen',
    editTitle: 'Daten des Autos',
    firstName: 'Mein Auto',
    none: 'Noch kein Auto',
    noneHelp:
      'Trage dein Auto ein. Dann prüft jeder Plan auch Zuladung, Anhängelast und das ganze Gespann.',
    optional: 'Was leer bleibt, gilt als „nicht geprüft“',
    noFigures: 'Noch keine Grenzwerte',
    summary: {
      towingLimitKg: 'Zieht {{mass}}',
      maxTongueKg: '{{mass}} Stützlast',
      gvmKg: '{{mass}} zulässig',
    },
    usual: 'Zieht diesen Wohnwagen meist',
    makeUsual: 'Mit diesem ziehen',
    towing: 'Anhänger',
    towingDetail: 'Was es ziehen und stützen darf',
    massesDetail: 'Für Personen, Gepäck und Stützlast',
    includesDriver: 'Enthält die Leermasse einen Fahrer?',
    rearAxle: 'Hinterachse',
    rearAxleDetail: 'Die Stützlast drückt mit einem Hebel darauf',
    licence: 'Führerschein',
    licenceInBritain: 'In Großbritannien gilt der Pkw-Führerschein wie BE: Wähle BE.',
    noLicence: 'Nicht prüfen',
    remove: 'Auto löschen',
    removeMessage: 'Seine Pläne gehen an das übliche Auto des Wohnwagens, falls es noch eins gibt.',
  },
  history: {
    title: 'Wägungen',
    tongueKg: 'Stützlast {{mass}}',
    totalKg: 'Wohnwagen {{mass}}',
    axleKg: 'Achse {{mass}}',
    carKg: 'Auto {{mass}}',
    trainKg: 'Gespann {{mass}}',
    remove: 'Wägung vom {{date}} löschen',
    removeMessage: 'Dann gilt die neueste, die übrig bleibt, oder was du eingegeben hast.',
  },
  remove: {
    action: 'Wohnwagen löschen',
    title: '{{name}} löschen?',
    message:
      'Seine Ladepläne, Wägungen, Wartungsaufgaben und sein Wartungsverlauf werden mitgelöscht, auf all deinen Geräten.',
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
    loadHint:
      'Was immer an Bord ist, wird mitgezählt. Alles andere gehört danach zum leeren Wohnwagen.',
    noLoad: 'Kein Gepäck',
    axle: 'Achse bis Kupplung (optional)',
    axleHint:
      'Bisher auf {{estimate}} geschätzt. Miss längs von der Radnabe bis zur Mitte der Kupplung.',
    ticket: 'Wiegeschein',
    ticketDetail: 'Trage ein, was darauf steht',
    ticketNoCar: 'Mit einem Auto kannst du auch dessen Werte eintragen',
    readings: {
      totalKg: { label: 'Wohnwagen, abgekuppelt', where: 'Mit Rädern und Stützrad auf der Waage.' },
      axleKg: {
        label: 'Achse des Wohnwagens, angekuppelt',
        where: 'Nur mit den Rädern des Wohnwagens auf der Waage.',
      },
      carKg: {
        label: 'Auto, angekuppelt',
        where:
          'Nur das Auto auf der Waage, mit allen aus dem Plan. Zähle getrennt gewogene Achsen zusammen.',
      },
      trainKg: {
        label: 'Ganzes Gespann',
        where: 'Auto und Wohnwagen zusammen. Allein angegeben, korrigiert es das Auto.',
      },
    },
    emptyCar: 'Leeres Auto, ohne Fahrer',
    problems: {
      noseTooLight:
        'Schon dieser Plan allein ergäbe mehr Stützlast. Prüfe seine Zonen und ob das Stützrad frei ist.',
      noseTooHeavy:
        'Das ist viel zu viel Stützlast für diesen Wohnwagen. Prüfe den Wert und seine Einheit.',
      massTooLow:
        'Damit bliebe weniger als die halbe Leermasse. Prüfe den Wert und was an Bord ist.',
      massOverPlate:
        'Der leere Wohnwagen läge über seiner zulässigen Gesamtmasse. Prüfe, ob das Auto neben der Waage stand und der Plan vollständig ist.',
      carTooLight:
        'Damit bliebe zu wenig für das Auto. Prüfe den Wert und wen und was der Plan im Auto hat.',
      zoneBeyondCoupling:
        'Eine deiner Zonen läge vor der Kupplung. Prüfe die Länge, oder verschiebe erst die Zone in den Fahrzeugdaten.',
    },
    save: 'Werte korrigieren',
    saved: 'Die Werte deines Wohnwagens passen jetzt zur Waage.',
  },
};
