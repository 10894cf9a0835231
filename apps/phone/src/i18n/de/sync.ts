import type { sync as en } from '../en/sync';

export const sync: typeof en = {
  checking: 'Änderungen werden gesucht',
  upToDate: 'Alles ist synchronisiert',
  waiting_one: '{{count}} Änderung wartet auf diesem Gerät',
  waiting_other: '{{count}} Änderungen warten auf diesem Gerät',
  photosWaiting_one: '{{count}} Foto wartet',
  photosWaiting_other: '{{count}} Fotos warten',
  nothingWaiting: 'Keine Änderung wartet',
  signedOut: 'Synchronisierung pausiert',
  lapsed:
    'Deine Anmeldung ist abgelaufen. Deine Änderungen bleiben auf diesem Gerät und werden gesendet, sobald du dich neu anmeldest.',
  accountDeleted: 'Dein Konto wurde gelöscht. Seine Daten sind nun auch von diesem Gerät entfernt.',
  signInAgain: 'Neu anmelden',
  notNow: 'Jetzt nicht',
  refused: '„{{name}}“ ist nur auf diesem Gerät. Der Server meldet: {{reason}}',
  unnamed: 'Eine Änderung',
  deletedMeanwhile: {
    title: 'Auf einem anderen Gerät gelöscht',
    message:
      'Das wurde gelöscht, während du es bearbeitet hast. Du kannst es so zurückholen, wie du es hier siehst. Was sonst mit ihm gelöscht wurde, bleibt gelöscht.',
    action: 'Zurückholen',
  },
  merged: {
    heavier:
      '„{{name}}“: Zwei Geräte haben {{figure}} geändert, auf {{kept}} und {{dropped}}. Es gilt der höhere Wert, {{kept}}. Bitte prüfe ihn.',
    lower:
      '„{{name}}“: Zwei Geräte haben {{figure}} geändert, auf {{kept}} und {{dropped}}. Es gilt der niedrigere Wert, {{kept}}. Bitte prüfe ihn.',
    aboard:
      '„{{name}}“ wurde auf einem Gerät umgeladen und auf einem anderen ausgeladen. Es zählt als an Bord. Bitte prüfe, wo es liegt.',
    overdrawn:
      'Zwei Geräte haben „{{name}}“ umgeladen. Jedes Stück zählt einmal. Bitte prüfe, wo alles liegt.',
    misfit:
      '„{{name}}“: Die Änderungen zweier Geräte passen nicht zusammen, deshalb fehlt eine. Bitte prüfe die Angaben.',
    rescued:
      '„{{name}}“ wurde auf einem Gerät gelöscht, während ein anderes darin schrieb. Der Text und seine Fotos sind in einer Reise gleichen Namens wiederhergestellt.',
    later:
      '„{{name}}“: Zwei Geräte haben {{figure}} geändert. Es gilt die spätere Änderung. Bitte prüfe sie.',
    people:
      '„{{name}}“: Zwei Geräte haben geändert, wer im Auto sitzt. Wen beide eingetragen haben, zählt einmal, mit dem höheren Gewicht. Bitte prüfe die Liste.',
    repacked:
      '„{{name}}“ war beim Wiegen auf einem anderen Gerät schon geändert, die Werte können also zu niedrig sein. Prüfe die Liste und trage die Wägung neu ein.',
    salvaged:
      '„{{name}}“ wurde auf einem Gerät gelöscht, während ein anderes etwas hinzufügte. Nur das Hinzugefügte bleibt, unter demselben Namen.',
    orphaned: '„{{name}}“ ist weg, weil ein anderes Gerät gelöscht hat, wozu es gehörte.',
    removed: {
      car: 'Das Auto „{{name}}“ wurde auf einem anderen Gerät gelöscht. Bitte prüfe, welches Auto zieht.',
      fitting: '„{{name}}“ wurde auf einem anderen Gerät entfernt und zählt in keinem Plan mehr.',
      rack: '„{{name}}“ wurde auf einem anderen Gerät entfernt. Was darauf war, zählt jetzt in seiner Zone. Bitte prüfe, wo es liegt.',
      weighing:
        'Die Wägung vom {{name}} wurde auf einem anderen Gerät gelöscht. Die Werte beruhen nicht mehr auf ihr.',
    },
    understood: 'Verstanden',
    openTrip: 'Reise öffnen',
  },
  weighed: {
    message:
      '„{{name}}“ wurde auf einem Gerät geändert, während ein anderes wog. Bis du sagst, was zuerst war, zählt der schwerere Fall.',
    action: 'Antworten',
    changed:
      'Jetzt sind {{mass}} eingetragen. War es bei der Wägung vom {{date}} schon so und an dieser Stelle?',
    removed: 'War es bei der Wägung vom {{date}} schon nicht mehr am Wohnwagen?',
    before: 'Ja, schon damals',
    after: 'Nein, erst danach',
  },
  figures: {
    massKg: 'das Gewicht',
    emptyMassKg: 'die Leermasse',
    emptyTongueKg: 'die Leerstützlast',
    gvmKg: 'die zulässige Gesamtmasse',
    carMaxTongueKg: 'die zulässige Stützlast des Autos',
    maxTongueKg: 'die zulässige Stützlast',
    couplingMaxTongueKg: 'die zulässige Stützlast der Kupplung',
    axleLimitKg: 'die zulässige Achslast',
    emptyRearAxleKg: 'die leere Hinterachslast',
    rearAxleLimitKg: 'die zulässige Hinterachslast',
    trainLimitKg: 'die zulässige Masse des Gespanns',
    towingLimitKg: 'die Anhängelast',
    limitKg: 'die Traglast',
    usual: 'die übliche Menge',
    levels: 'die Menge an Wasser oder Gas',
    axleToCouplingMm: 'den Abstand von der Achse zur Kupplung',
    xMm: 'die Lage einer Zone',
    yMm: 'die Lage einer Zone',
    spot: 'die Position',
    carId: 'das Auto',
    arrival: 'die Reisedaten',
    other: 'eine Angabe',
  },
  kept: {
    message:
      'Daten von {{hint}} sind noch auf diesem Gerät. Meldest du dich dort an, wird der Rest gesendet.',
    title: 'Daten von {{hint}} entfernen?',
    effect:
      'Änderungen, Entwürfe und Fotos, die nie gesendet wurden, gehen verloren. Was das Konto auf dem Server hat, bleibt unberührt.',
    action: 'Entfernen',
    failed: 'Die Daten ließen sich nicht entfernen. Versuche es erneut.',
  },
  first: {
    title: 'Deine Daten werden geladen',
    message: 'Wohnwagen, Ladepläne und Tagebuch sind auf dem Weg zu diesem Gerät.',
    failed: 'Deine Daten sind noch nicht da',
    failedHelp:
      '{{cause}}Alles in deinem Konto ist sicher und erscheint hier, sobald es sich laden lässt.',
    skip: 'Ohne Warten fortfahren',
  },
};
