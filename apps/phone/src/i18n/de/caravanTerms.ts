import type { terms as en } from '../en/caravanTerms';

type Terms = typeof en.europe;

const europe: Terms = {
  tongue: 'Stützlast',
  measured: 'Gemessene Stützlast',
  driver: 'In Feld G ist er enthalten, im Leergewicht aus dem Prospekt oft nicht.',
  caravan: {
    emptyMassKg: {
      label: 'Leermasse',
      where: 'Masse in fahrbereitem Zustand: Feld G im Fahrzeugschein oder in den CoC-Papieren.',
    },
    gvmKg: {
      label: 'Zulässige Gesamtmasse',
      where: 'Auf dem Typenschild oder in Feld F.2 im Fahrzeugschein.',
    },
    axleLimitKg: {
      label: 'Zulässige Achslast (optional)',
      where: 'Auf dem Typenschild hinter „1-“. Bei Tandemachse: „1-“ plus „2-“.',
    },
    carMaxTongueKg: {
      label: 'Zulässige Stützlast des Autos',
      where:
        'Der S-Wert auf der Kupplung oder Feld 13 im Schein des Autos. Nimm den kleineren. Du kannst das auch später eintragen.',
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
        'Die Stützlast ab Werk, ohne Anbauten und Gepäck. Hersteller nennen sie selten, wiege sie also bei Gelegenheit.',
    },
    lengthMm: { label: 'Aufbaulänge', where: 'Ohne Deichsel: im Handbuch, oder miss nach.' },
    widthMm: { label: 'Breite', where: 'Feld 19 im Fahrzeugschein.' },
  },
  car: {
    maxTongueKg: {
      label: 'Zulässige Stützlast',
      where: 'Der S-Wert auf der Kupplung oder Feld 13 im Fahrzeugschein. Nimm den kleineren.',
    },
    towingLimitKg: { label: 'Anhängelast, gebremst', where: 'Feld O.1 im Fahrzeugschein.' },
    trainLimitKg: {
      label: 'Zulässige Masse des Gespanns',
      where: 'Die zweite Masse auf dem Typenschild des Autos.',
    },
    gvmKg: { label: 'Zulässige Gesamtmasse des Autos', where: 'Feld F.2 im Fahrzeugschein.' },
    emptyMassKg: { label: 'Leermasse des Autos', where: 'Feld G im Fahrzeugschein.' },
    rearAxleLimitKg: {
      label: 'Zulässige Achslast hinten',
      where: 'Feld 8.2 im Fahrzeugschein, oder hinter „2-“ auf dem Typenschild.',
    },
    emptyRearAxleKg: {
      label: 'Achslast hinten, leer',
      where: 'Manchmal im Handbuch. Sonst wiege nur die Hinterräder des leeren Autos.',
    },
    wheelbaseMm: { label: 'Radstand', where: 'Im Handbuch, oder miss von Nabe zu Nabe.' },
    overhangMm: {
      label: 'Hinterachse bis Kugel',
      where: 'Miss längs von der hinteren Nabe bis zur Mitte der Kugel.',
    },
  },
};

const northAmerica: Terms = {
  ...europe,
  driver: 'Im Curb Weight ist er nicht enthalten.',
  caravan: {
    ...europe.caravan,
    emptyMassKg: {
      label: 'Leermasse (UVW)',
      where: 'Auf dem Aufkleber an der Tür, oder GVWR minus Zuladung (CCC).',
    },
    gvmKg: {
      label: 'Zulässige Gesamtmasse (GVWR)',
      where: 'Auf dem Typenschild, vorn an der linken Wand.',
    },
    axleLimitKg: {
      label: 'Zulässige Achslast (GAWR, optional)',
      where: 'Auf dem Typenschild. Bei zwei Achsen zähle beide zusammen.',
    },
    carMaxTongueKg: {
      label: 'Zulässige Stützlast des Autos',
      where:
        '„Tongue weight“ auf der Kupplung oder im Handbuch. Nimm den kleineren Wert. Du kannst das auch später eintragen.',
    },
    couplingMaxTongueKg: {
      label: 'Zulässige Stützlast der Kupplung',
      where: 'Auf dem Kugelträger oder der Ausgleichskupplung.',
    },
    emptyTongueKg: {
      label: 'Leerstützlast',
      where: '„Hitch weight“ im Prospekt, ohne Gas und Batterie. Wiege sie bei Gelegenheit.',
    },
    widthMm: { label: 'Breite', where: 'Im Prospekt, oder miss nach.' },
  },
  car: {
    ...europe.car,
    maxTongueKg: {
      label: 'Zulässige Stützlast',
      where: '„Tongue weight“ auf der Kupplung oder im Handbuch. Nimm den kleineren Wert.',
    },
    towingLimitKg: { label: 'Anhängelast (Tow Rating)', where: 'Im Handbuch.' },
    trainLimitKg: { label: 'Zulässige Masse des Gespanns (GCWR)', where: 'Im Handbuch.' },
    gvmKg: {
      label: 'Zulässige Gesamtmasse des Autos (GVWR)',
      where: 'Auf dem Aufkleber im Rahmen der Fahrertür.',
    },
    emptyMassKg: {
      label: 'Leermasse des Autos (Curb Weight)',
      where: 'GVWR minus Zuladung laut dem Reifenaufkleber.',
    },
    rearAxleLimitKg: {
      label: 'Zulässige Achslast hinten (GAWR)',
      where: 'Auf dem Aufkleber im Rahmen der Fahrertür.',
    },
  },
};

const australia: Terms = {
  ...europe,
  driver: 'In der Kerb Mass ist er meist nicht enthalten.',
  caravan: {
    ...europe.caravan,
    emptyMassKg: { label: 'Leermasse (Tare)', where: 'Auf dem Typenschild.' },
    gvmKg: { label: 'Zulässige Gesamtmasse (ATM)', where: 'Auf dem Typenschild.' },
    axleLimitKg: { label: 'Zulässige Achslast (GTM, optional)', where: 'Auf dem Typenschild.' },
    carMaxTongueKg: {
      label: 'Zulässige Stützlast des Autos',
      where:
        '„Ball mass“ auf der Kupplung oder im Handbuch. Nimm den kleineren Wert. Du kannst das auch später eintragen.',
    },
    couplingMaxTongueKg: {
      label: 'Zulässige Stützlast der Deichsel',
      where: 'Auf dem Typenschild oder der Kupplung. Nimm den kleineren Wert.',
    },
    emptyTongueKg: {
      label: 'Leerstützlast',
      where: '„Ball mass at tare“ auf dem Typenschild. Wiege sie bei Gelegenheit.',
    },
    widthMm: { label: 'Breite', where: 'Im Handbuch, oder miss nach.' },
  },
  car: {
    ...europe.car,
    maxTongueKg: {
      label: 'Zulässige Stützlast',
      where: '„Ball mass“ auf der Kupplung oder im Handbuch. Nimm den kleineren Wert.',
    },
    towingLimitKg: {
      label: 'Anhängelast, gebremst',
      where: 'Im Handbuch oder auf der Kupplung. Nimm den kleineren Wert.',
    },
    trainLimitKg: { label: 'Zulässige Masse des Gespanns (GCM)', where: 'Im Handbuch.' },
    gvmKg: {
      label: 'Zulässige Gesamtmasse des Autos (GVM)',
      where: 'Auf dem Typenschild oder im Handbuch.',
    },
    emptyMassKg: {
      label: 'Leermasse des Autos (Kerb Mass)',
      where: 'Im Handbuch. Zähle Anbauten dazu.',
    },
    rearAxleLimitKg: { label: 'Zulässige Achslast hinten', where: 'Im Handbuch.' },
  },
};

export const terms: typeof en = { europe, northAmerica, australia };
