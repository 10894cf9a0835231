// What each region calls a figure, and where its owners find it.
const europe = {
  tongue: 'Tongue load',
  measured: 'Measured tongue load',
  driver: 'Field G and the mass in service do. A brochure’s kerb weight often does not.',
  caravan: {
    emptyMassKg: {
      label: 'Empty mass',
      where:
        'Mass in running order (MRO): on the plate by the door, or field G of the registration paper.',
    },
    gvmKg: {
      label: 'Permitted gross mass',
      where: 'MTPLM or GVM: on the plate, or field F.2 of the registration paper.',
    },
    axleLimitKg: {
      label: 'Axle limit (optional)',
      where: 'On the plate, after “1-”. With two axles, add “1-” and “2-”.',
    },
    carMaxTongueKg: {
      label: 'Car’s maximum tongue load',
      where:
        'The S value on the towbar’s plate, or the car’s handbook if that gives less. You can skip this for now.',
    },
    couplingMaxTongueKg: {
      label: 'Coupling’s maximum tongue load',
      where: 'The S value on the caravan’s hitch, or the caravan’s plate if that gives less.',
    },
    axleToCouplingMm: {
      label: 'Axle to coupling',
      where:
        'Use a tape, lengthwise from the wheel hub to the middle of the hitch. With two axles, start between them.',
    },
    emptyTongueKg: {
      label: 'Empty tongue load',
      where:
        'What the nose weighs as built, before you add anything. Makers rarely state it, so weigh it when you can.',
    },
    lengthMm: {
      label: 'Body length',
      where: 'Without the drawbar: in the handbook, or use a tape.',
    },
    widthMm: { label: 'Width', where: 'In the handbook or on the registration paper.' },
  },
  car: {
    maxTongueKg: {
      label: 'Maximum tongue load',
      where: 'The S value on the towbar’s plate, or the car’s handbook if that gives less.',
    },
    towingLimitKg: { label: 'Braked towing limit', where: 'Field O.1 of the registration paper.' },
    trainLimitKg: {
      label: 'Permitted train mass',
      where: 'Car and caravan together: the second mass on the car’s plate.',
    },
    gvmKg: {
      label: 'Car’s permitted mass',
      where: 'The first mass on the car’s plate, or field F.2 of the registration paper.',
    },
    emptyMassKg: {
      label: 'Car’s empty mass',
      where: 'Field G of the registration paper: the mass in service.',
    },
    rearAxleLimitKg: { label: 'Rear axle limit', where: 'On the car’s plate, after “2-”.' },
    emptyRearAxleKg: {
      label: 'Empty load on the rear axle',
      where: 'In some handbooks, or weigh the empty car’s rear wheels alone.',
    },
    wheelbaseMm: { label: 'Wheelbase', where: 'In the handbook, or use a tape from hub to hub.' },
    overhangMm: {
      label: 'Rear axle to towball',
      where: 'Use a tape, lengthwise from the rear hub to the middle of the ball.',
    },
  },
};

const northAmerica: typeof europe = {
  tongue: 'Tongue weight',
  measured: 'Measured tongue weight',
  driver: 'Curb weight does not.',
  caravan: {
    ...europe.caravan,
    emptyMassKg: {
      label: 'Dry weight (UVW)',
      where: 'On the weight label by the door, or the GVWR less the cargo capacity.',
    },
    gvmKg: { label: 'GVWR', where: 'On the certification label, at the front of the left wall.' },
    axleLimitKg: {
      label: 'GAWR (optional)',
      where: 'On the certification label. With two axles, add both.',
    },
    carMaxTongueKg: {
      label: 'Vehicle’s maximum tongue weight',
      where:
        'On the receiver’s label, or the owner’s manual if that gives less. You can skip this for now.',
    },
    couplingMaxTongueKg: {
      label: 'Hitch’s maximum tongue weight',
      where: 'On the ball mount or the weight-distributing hitch.',
    },
    emptyTongueKg: {
      label: 'Dry tongue weight',
      where: 'The brochure’s hitch weight, without propane or battery. Weigh it when you can.',
    },
    lengthMm: { label: 'Box length', where: 'Without the A-frame: use a tape.' },
    widthMm: { label: 'Width', where: 'In the brochure, or use a tape.' },
  },
  car: {
    ...europe.car,
    maxTongueKg: {
      label: 'Maximum tongue weight',
      where: 'On the receiver’s label, or the owner’s manual if that gives less.',
    },
    towingLimitKg: {
      label: 'Tow rating',
      where: 'In the owner’s manual or the maker’s towing guide.',
    },
    trainLimitKg: {
      label: 'GCWR',
      where: 'Vehicle and trailer together: in the owner’s manual or the towing guide.',
    },
    gvmKg: { label: 'Vehicle’s GVWR', where: 'On the label in the driver’s door jamb.' },
    emptyMassKg: {
      label: 'Curb weight',
      where: 'The GVWR less the payload on the tire and loading label.',
    },
    rearAxleLimitKg: { label: 'Rear GAWR', where: 'On the label in the driver’s door jamb.' },
  },
};

const australia: typeof europe = {
  tongue: 'Ball mass',
  measured: 'Measured ball mass',
  driver: 'Kerb mass usually does not.',
  caravan: {
    ...europe.caravan,
    emptyMassKg: { label: 'Tare mass', where: 'On the compliance plate.' },
    gvmKg: { label: 'ATM', where: 'Aggregate trailer mass: on the compliance plate.' },
    axleLimitKg: {
      label: 'GTM (optional)',
      where: 'The most on the wheels when hitched: on the compliance plate.',
    },
    carMaxTongueKg: {
      label: 'Vehicle’s maximum ball mass',
      where:
        'On the towbar’s plate, or the handbook if that gives less. You can skip this for now.',
    },
    couplingMaxTongueKg: {
      label: 'Caravan’s maximum ball mass',
      where: 'On the compliance plate, or the coupling if that gives less.',
    },
    emptyTongueKg: {
      label: 'Ball mass at tare',
      where: 'On the compliance plate. Weigh it when you can.',
    },
    widthMm: { label: 'Width', where: 'In the handbook, or use a tape.' },
  },
  car: {
    ...europe.car,
    maxTongueKg: {
      label: 'Maximum ball mass',
      where: 'On the towbar’s plate, or the handbook if that gives less.',
    },
    towingLimitKg: {
      label: 'Braked towing capacity',
      where: 'In the handbook, or the towbar’s plate if that gives less.',
    },
    trainLimitKg: { label: 'GCM', where: 'Vehicle and caravan together: in the handbook.' },
    gvmKg: { label: 'Vehicle’s GVM', where: 'On the compliance plate, or in the handbook.' },
    emptyMassKg: {
      label: 'Kerb mass',
      where: 'In the handbook. Add a bull bar, canopy or drawers.',
    },
    rearAxleLimitKg: { label: 'Rear axle limit', where: 'In the handbook.' },
  },
};

export const terms = { europe, northAmerica, australia };
