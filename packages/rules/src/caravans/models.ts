import type { DoorSide, LayoutFamily } from '@caravan/schema';

/** Grades: A is a maker's document or a trade database, B second-hand, C a comparison site. */
export type ModelLine = readonly [
  model: string,
  grade: 'A' | 'B' | 'C',
  layout: LayoutFamily,
  totalLengthMm: number,
  bodyLengthMm: number | null,
  widthMm: number | null,
  emptyMassKg: number | null,
  gvmKg: number,
  axles: 1 | 2 | null,
  maxTongueKg: number | null,
];

export interface Maker {
  name: string;
  /** Left for models built for Britain. */
  doorSide: DoorSide;
  models: readonly ModelLine[];
}

/** A figure that the source does not give. The template estimates it and says so. */
const _ = null;

export const makers: readonly Maker[] = [
  {
    name: 'Adria',
    doorSide: 'left',
    models: [
      ['Action 361 LT', 'A', 'compact', 5213, 4010, 2196, 987, 1150, 1, _],
      ['Adora 612 DL SEINE', 'A', 'twinBeds', 8190, 6850, 2299, 1612, 1800, 1, _],
      ['Adora 623 DP TIBER', 'A', 'islandBed', 8244, 6903, 2460, 1622, 1800, 1, _],
      ['Adora 623 DT ISONZO', 'A', 'islandBed', 8278, 6956, 2460, 1652, 1850, 1, _],
      ['Adora 623 DT SAVA', 'A', 'bunks', 8244, 6903, 2460, 1725, 1900, 2, _],
      ['Alpina 623 HT RIO GRANDE', 'A', 'endBedroom', 8190, 6890, 2460, 1785, 2000, 1, _],
      ['Alpina 623 UC COLORADO', 'A', 'twinBeds', 8260, 6908, 2460, 1837, 2000, 2, _],
      ['Alpina 623 UC MISSISSIPPI', 'A', 'rearLounge', 8268, 6901, 2460, 1745, 1950, 1, _],
      ['Altea 542 PK', 'C', 'bunks', 7430, _, _, 1180, 1500, _, _],
      ['Altea 612 DL TYNE', 'A', 'twinBeds', 8220, 6850, 2299, 1418, 1650, 1, 100],
      ['Altea 622 DK AVON', 'A', 'bunks', 8250, 6900, 2299, 1412, 1650, 1, _],
      ['Altea 622 DP DART', 'A', 'islandBed', 8260, 6905, 2299, 1393, 1650, 1, _],
    ],
  },
  {
    name: 'Airstream',
    doorSide: 'right',
    models: [
      ['International 25 IB', 'B', 'endBedroom', 8290, 6970, 2490, 2475, 3500, _, _],
      ['International 534', 'B', 'endBedroom', 6860, 5470, 2280, 1580, 1900, _, _],
      ['International 684', 'B', 'endBedroom', 8290, 6970, 2490, 2165, 2920, _, _],
      ['World Traveller 22RB', 'B', 'endBedroom', 7210, 5840, 2290, 1700, 2000, 1, 150],
    ],
  },
  {
    name: 'Bailey',
    doorSide: 'left',
    models: [
      ['Pegasus Black Brindisi', 'C', 'islandBed', 7350, _, 2433, 1391, 1546, 1, _],
      ['Pegasus Black Edition Messina', 'B', 'islandBed', 7905, _, 2433, 1552, 1712, 2, _],
      ['Phoenix Black 420', 'C', 'endWashroom', 5548, _, 2210, 1062, 1186, _, _],
      ['Phoenix Black 644', 'C', 'islandBed', 7345, _, 2210, 1275, 1437, 1, _],
      ['Unicorn Deluxe Cabrera', 'C', 'islandBed', 7340, _, 2264, 1446, 1600, 1, _],
    ],
  },
  {
    name: 'Bürstner',
    doorSide: 'right',
    models: [['Premio Life 415 TK', 'C', 'bunks', 6220, _, 2120, 1023, 1360, _, _]],
  },
  {
    name: 'Caravelair',
    doorSide: 'right',
    models: [
      ['Alba 366', 'C', 'bunks', 5300, _, 2100, 679, 750, _, _],
      ['Alba 400', 'C', 'rearLounge', 6150, _, 2100, 882, 950, _, _],
      ['Alba 460', 'C', 'rearLounge', 6950, _, 2100, _, 1100, _, _],
      ['Sport Line 410', 'C', 'frenchBed', 6210, _, 2300, 985, 1100, _, _],
      ['Sport Line 476', 'C', 'rearLounge', 6710, _, _, _, 1250, _, _],
    ],
  },
  {
    name: 'Coachman',
    doorSide: 'left',
    models: [
      ['Acadia 545 Xtra', 'A', 'islandBed', 7390, _, _, 1519, 1679, 1, _],
      ['Acadia 575 Xtra', 'A', 'islandBed', 7390, _, _, 1500, 1660, 1, _],
      ['Acadia 655 Xtra', 'A', 'islandBed', 7895, _, _, 1667, 1832, 2, _],
      ['Acadia 660 Xtra', 'A', 'islandBed', 7895, _, _, 1660, 1835, 2, _],
      ['VIP 460', 'A', 'endWashroom', 6380, _, _, 1327, 1452, 1, _],
    ],
  },
  {
    name: 'Dethleffs',
    doorSide: 'right',
    models: [
      ['Beduin Scandinavia 690 BQT', 'C', 'islandBed', 9070, _, 2500, 1855, 2200, 2, _],
      ['Nomad 520 ELT', 'C', 'frontTwinBeds', 7480, _, 2500, 1680, 2000, _, _],
      ["c'joy 420 QSH", 'C', 'rearLounge', 6250, _, _, 927, 1100, _, _],
      ["c'joy 460 LE", 'C', 'frontTwinBeds', 6750, _, _, 953, 1200, _, _],
      ["c'joy 480 QLK", 'C', 'bunks', 7140, _, _, 1068, 1300, 1, _],
    ],
  },
  {
    name: 'Elddis',
    doorSide: 'left',
    models: [
      ['Whirlwind 520', 'B', 'endWashroom', 6697, _, _, 1214, 1500, _, _],
      ['Whirlwind 550', 'B', 'islandBed', 7475, _, _, 1286, 1550, _, _],
      ['Whirlwind 554', 'B', 'islandBed', 7475, _, _, 1316, 1550, _, _],
      ['Whirlwind Evolve 840', 'B', 'islandBed', 8188, _, _, 1568, 2000, _, _],
      ['Whirlwind Evolve 860', 'B', 'islandBed', 8188, _, _, 1550, 2000, _, _],
      ['Whirlwind Evolve 868', 'B', 'islandBed', 8188, _, _, 1565, 2000, _, _],
    ],
  },
  {
    name: 'Eriba',
    doorSide: 'right',
    models: [
      ['Feeling 425', 'A', 'endBedroom', 6030, 4880, 2160, 1040, 1200, 1, 100],
      ['Feeling 442', 'A', 'endBedroom', 6640, 5480, 2160, 1136, 1300, 1, 100],
      ['Feeling 470', 'A', 'endBedroom', 6440, 5280, 2160, 1098, 1300, 1, 100],
      ['Novaline 442', 'A', 'endBedroom', 6640, 5480, 2160, 1180, 1300, 1, 100],
      ['Touring 310', 'A', 'compact', 5060, 3710, 2000, 820, 1000, 1, 100],
      ['Touring 420', 'A', 'compact', 5540, 4210, 2000, 940, 1100, 1, 100],
      ['Touring 430', 'A', 'compact', 5540, 4210, 2000, 930, 1100, 1, 100],
      ['Touring 530', 'A', 'endBedroom', 5990, 4710, 2100, 1010, 1300, 1, 100],
      ['Touring 540', 'A', 'endBedroom', 5990, 4710, 2100, 1003, 1300, 1, 100],
      ['Touring 542', 'A', 'endBedroom', 5990, 4710, 2100, 1020, 1300, 1, 100],
      ['Touring 620', 'A', 'endBedroom', 6460, 5230, 2190, 1290, 1500, 1, 100],
      ['Touring 630', 'A', 'endBedroom', 6460, 5230, 2190, 1215, 1400, 1, 100],
      ['Touring 642', 'A', 'endBedroom', 6460, 5230, 2190, 1230, 1400, 1, 100],
    ],
  },
  {
    name: 'Fendt',
    doorSide: 'right',
    models: [
      ['Bianco Activ 465 SGE', 'C', 'frontTwinBeds', 7030, _, 2320, 1326, 1600, _, _],
      ['Bianco Activ 560 SKM', 'C', 'bunks', 7720, _, 2500, 1495, 1800, _, _],
      ['Diamant 650 GDW', 'C', 'rearLounge', 8600, _, 2500, 1900, 2200, 2, _],
      ['Tendenza 560 SFDW', 'C', 'frenchBed', 7720, _, 2500, 1545, 1800, _, _],
    ],
  },
  {
    name: 'Hobby',
    doorSide: 'right',
    models: [
      ['De Luxe 540 UL', 'C', 'frontTwinBeds', 7300, _, 2300, 1475, 1800, 1, _],
      ['OnTour 390 SF', 'C', 'rearLounge', 5800, _, 2200, _, 1350, _, _],
      ['Prestige 560 UL', 'C', 'frontTwinBeds', 7570, _, 2500, 1508, 2000, 1, _],
      ['Beachy 360', 'B', 'compact', 5080, 3660, 2160, 782, 1000, _, _],
      ['Beachy 420', 'B', 'compact', 5680, 4260, 2160, 842, 1000, _, _],
      ['Beachy 450', 'B', 'compact', 5980, 4560, 2160, 876, 1000, _, _],
    ],
  },
  {
    name: 'Kabe',
    doorSide: 'right',
    models: [
      ['Ametist 560 GLE', 'C', 'rearLounge', 7800, _, 2300, 1520, 1640, _, _],
      ['Imperial 630 TDL', 'C', 'rearLounge', 8500, _, 2500, 1855, 2000, 1, _],
      ['Imperial 780 TDL', 'C', 'rearLounge', 9400, _, 2500, 2059, 2650, 2, _],
      ['Royal 560 GLE', 'C', 'rearLounge', 7800, _, 2300, 1600, 1800, _, _],
      ['Royal 600 CXL', 'C', 'rearLounge', 8200, _, 2300, 1710, 1800, 1, _],
    ],
  },
  {
    name: 'Knaus',
    doorSide: 'right',
    models: [
      ['Sport 450 FU', 'C', 'rearLounge', 6720, _, 2320, 1079, 1400, _, _],
      ['Sport 500 QDK', 'C', 'bunks', 7320, _, 2320, 1166, 1600, 1, _],
      ['Südwind 500 FU', 'C', 'rearLounge', 7300, _, 2320, 1312, 1700, 1, _],
    ],
  },
  {
    name: 'LMC',
    doorSide: 'right',
    models: [
      ['Sassino 430 D', 'C', 'rearLounge', 6260, _, 2130, 927, 1100, _, _],
      ['Sassino 470 K', 'C', 'bunks', 7150, _, 2130, 1068, 1360, _, _],
      ['Style 450 D', 'C', 'rearLounge', 7350, _, 2330, 1171, 1360, _, _],
      ['Style Lift 500 K', 'C', 'bunks', 7580, _, 2330, 1333, 1600, _, _],
      ['Videro 580 D', 'C', 'frenchBed', 7870, _, 2330, 1441, 1800, _, _],
    ],
  },
  {
    name: 'Mini Freestyle',
    doorSide: 'right',
    models: [
      ['270', 'A', 'compact', 3950, 2990, 2030, 594, 750, _, _],
      ['290', 'A', 'compact', 4420, 3470, 2030, 679, 750, _, _],
      ['320', 'A', 'compact', 4590, 3640, 2030, 692, 750, _, _],
    ],
  },
  {
    name: 'Silver',
    doorSide: 'right',
    models: [
      ['380', 'A', 'rearLounge', 5310, 4280, 2030, 897, 1000, _, _],
      ['442', 'A', 'frontTwinBeds', 5910, 4880, 2030, 961, 1050, _, _],
    ],
  },
  {
    name: 'Sterckeman',
    doorSide: 'right',
    models: [
      ['Easy 366PE', 'C', 'bunks', 5300, _, 2100, 675, 750, _, _],
      ['Easy 460CP', 'C', 'rearLounge', 6950, _, 2100, 970, 1100, _, _],
      ['Sport Edition 455CP', 'C', 'rearLounge', 6710, _, 2300, 1120, 1250, _, _],
      ['Sport Edition 496PE', 'C', 'bunks', 7010, _, 2300, 1170, 1300, 1, _],
    ],
  },
  {
    name: 'Swift',
    doorSide: 'left',
    models: [
      ['Challenger 580', 'C', 'islandBed', 7540, _, 2250, 1354, 1510, _, _],
      ['Elegance Grande 780', 'B', 'islandBed', 7570, _, _, 1701, 1900, 1, _],
      ['Elegance Grande 860', 'B', 'islandBed', 7980, _, 2450, 1854, 2055, 2, _],
      ['Sprite Alpine 4', 'B', 'frenchBed', 6450, _, 2230, 1102, 1247, 1, _],
    ],
  },
  {
    name: 'T@B',
    doorSide: 'right',
    models: [['320', 'B', 'compact', 5170, 4400, 2010, 653, 800, _, _]],
  },
  {
    name: 'Tabbert',
    doorSide: 'right',
    models: [
      ['Da Vinci 495 HE', 'C', 'twinBeds', 7300, _, 2320, _, 1700, _, _],
      ['Senara 490 TD', 'C', 'rearLounge', 7330, _, 2320, 1333, 1700, _, _],
      ['Senara 550 DMK', 'C', 'bunks', 7750, _, 2500, _, 1700, _, _],
    ],
  },
  {
    name: 'Weinsberg',
    doorSide: 'right',
    models: [
      ['CaraOne 390 QD', 'C', 'rearLounge', 5920, _, 2200, 943, 1200, _, _],
      ['CaraOne 400 LK', 'C', 'bunks', 5920, _, 2200, 948, 1200, _, _],
      ['CaraOne 450 FU', 'C', 'rearLounge', 6580, _, 2320, 1053, 1350, _, _],
      ['CaraOne 550 QDK', 'C', 'bunks', 7590, _, 2320, 1248, 1500, 1, _],
    ],
  },
];
