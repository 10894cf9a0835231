export const caravans = {
  newTitle: 'Set up your caravan',
  editTitle: 'Edit caravan',
  later: 'You can change every figure later',
  name: 'Name',
  heldCar: 'Car for {{caravan}}',
  hasErrors: 'Not saved yet. Check the fields marked in red.',
  saveAndMeasure: 'Save and weigh the nose',
  confirm: 'Confirm',
  confirmFigure: 'Confirm: {{figure}}',
  source: { published: 'Maker’s figure', unverified: 'Unverified figure', estimated: 'Estimate' },
  templates: {
    choose: 'Choose your model, or a similar one',
    search: 'Search maker or model',
    none: 'No such model here',
    noneHelp: 'Try the maker alone and pick a similar model, or enter a custom layout.',
    custom: 'Custom layout',
    change: 'Choose another model',
    replaces: 'Its figures and zones replace the present ones',
  },
  sections: {
    masses: 'Masses',
    massesDetail: 'Check them against your caravan’s plate',
    tongue: 'Tongue load',
    tongueDetail: 'The lower of the two limits applies',
    measuredOn: 'Weighed on {{date}}',
    body: 'Size and layout',
    zones: 'Loading zones',
    zonesDetail: 'Where your storage is',
    sides: 'Door, solar panel and region',
    car: 'Tow car',
    carDetail: 'Optional: checks towing limit and licence',
  },
  figures: {
    emptyMassKg: {
      label: 'Empty mass',
      where:
        'Mass in running order (MRO): on the plate by the door, or field G of the registration paper.',
    },
    gvmKg: {
      label: 'Permitted gross mass',
      where: 'MTPLM or GVM: on the plate, or field F.2 of the registration paper.',
    },
    carMaxTongueKg: {
      label: 'Car’s maximum tongue load',
      where: 'The S value on the towbar’s plate, or the car’s handbook if that gives less.',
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
        'What the nose weighs before you pack. Makers rarely state it, so weigh it when you can.',
    },
    lengthMm: {
      label: 'Body length',
      where: 'Without the drawbar: in the handbook, or use a tape.',
    },
    widthMm: { label: 'Width', where: 'In the handbook or on the registration paper.' },
  },
  axles: 'Axles',
  singleAxle: 'Single axle',
  twinAxle: 'Twin axle',
  layout: 'Layout',
  layoutHint: 'Pick the nearest. It sets the furniture and the usual places of the zones.',
  zones: {
    help: 'Drag each zone to the middle of what you stow there, or type its position below.',
    zone: 'Zone',
    ahead: '{{code}}: ahead of the axle',
    aheadHint: 'Negative if it is behind the axle.',
    left: '{{code}}: left of the centre line',
    leftHint: 'Negative if it is on the right, looking forwards.',
    name: '{{code}}: name',
    reset: 'Reset the zones',
  },
  doorSide: 'Door and awning',
  doorHint: 'Looking in the direction of travel.',
  doorOn: { left: 'Door on the left', right: 'Door on the right' },
  panelSide: 'Solar panel',
  sides: { left: 'Left', right: 'Right', front: 'Front', rear: 'Rear', roof: 'Roof or none' },
  region: 'Built for',
  regionHint: 'North American and Australian trailers need a heavier nose than European ones.',
  regions: { europe: 'Europe', northAmerica: 'North America', australia: 'Australia' },
  car: {
    towingLimitKg: {
      label: 'Braked towing limit',
      where: 'Field O.1 of the car’s registration paper.',
    },
    emptyMassKg: { label: 'Car’s kerb mass', where: 'Field G of the car’s registration paper.' },
    gvmKg: {
      label: 'Car’s permitted mass',
      where: 'Field F.2, or the first figure on the car’s plate.',
    },
    licenceLabel: 'Driving licence',
    licenceHint: 'In Great Britain a car licence covers trailers up to 3500 kg: choose BE.',
    noLicence: 'Don’t check',
    beyondBE: 'Law: this outfit needs a higher licence than BE.',
    towingLimit: {
      met: 'Law: the car may tow the caravan fully loaded.',
      missed: 'Law: the car may tow only {{limit}}, so you cannot load up to {{value}}.',
    },
    licence: {
      met: 'Law: your licence covers the plated {{value}} of car and caravan.',
      missed: 'Law: car and caravan are plated at {{value}}. That needs licence {{needs}}.',
    },
    massRatio: {
      met: 'Advice: the full caravan is {{percent}} % of the empty car, within the 85 % guide.',
      missed:
        'Advice, not law: the full caravan is {{percent}} % of the empty car, above the 85 % guide.',
    },
  },
  remove: {
    action: 'Delete caravan',
    title: 'Delete {{name}}?',
    message:
      'Its load plans, maintenance tasks and service history are deleted with it, on all your devices.',
  },
  measure: {
    title: 'Measure it',
    steps: {
      level:
        'Park on level ground, unhitched, with the brake on, the wheels chocked, the steadies up and nobody inside.',
      scales:
        'Stand a nose gauge under the hitch, or a post on a board on bathroom scales, at towball height: about {{height}}.',
      lower: 'Wind the jockey wheel just clear of the ground, and read the scales.',
    },
    load: 'What is on board?',
    loadHint: 'Anything not in the chosen load plan will count as part of the empty caravan.',
    noLoad: 'Nothing, it is empty',
    tongue: 'Measured tongue load',
    axle: 'Axle to coupling (optional)',
    axleHint:
      'So far an estimate of {{estimate}}. Use a tape, lengthwise from the wheel hub to the middle of the hitch.',
    total: 'Weighbridge mass (optional)',
    totalHint:
      'The whole caravan, unhitched. If only its wheels were weighed while hitched, add the tongue load.',
    changes: {
      emptyTongueKg: 'Empty tongue load: {{before}} → {{after}}',
      emptyMassKg: 'Empty mass: {{before}} → {{after}}',
    },
    problems: {
      noseTooLight:
        'This plan alone would put more on the nose. Check its zones, and that the jockey wheel is clear.',
      noseTooHeavy: 'That is far too much for this caravan’s nose. Check the reading and its unit.',
      massTooLow:
        'That leaves under half of the empty mass. Check the reading and what is on board.',
      massOverPlate:
        'The empty caravan would be over its permitted mass. Check that the car was off the weighbridge and that the plan lists everything.',
    },
    save: 'Correct my figures',
    saved: 'Your caravan’s figures now match the scales.',
  },
};
