export const level = {
  title: 'Spirit level',
  calibrated: 'Calibrated on this device',
  notCalibrated: 'Calibrate once, best on a level surface',
  calibrate: 'Calibrate',
  notSure: 'It may slope',
  measureAgain: 'Measure again',
  reset: 'Reset',
  calibration: {
    measuring: 'Measuring. Leave the phone lying still.',
    done: 'Calibrated. This surface now counts as level.',
    turnRound: 'Turn the phone half round on the same spot, then measure again.',
    doneBothWays: 'Calibrated. Point the drawn drawbar towards the real one again.',
    moved: 'The phone moved. Lay it down and calibrate again.',
    notFlat: 'This is too steep to be level. Lay the phone face up on a level surface.',
    noReading: 'The sensor gave no reading. Try again.',
  },
  replace: {
    title: 'Replace the calibration?',
    message:
      'What the phone lies on now will count as level. If it may slope, you can then measure again with the phone turned round.',
    action: 'Replace',
  },
  beep: {
    label: 'Beep faster near level',
    hint: 'A rapid beep means level.',
    off: 'Off',
    wheel: 'Wheel',
    coupling: 'Coupling',
  },
  tooHigh: 'Ramps end at about {{most}}. Do not stack them: find flatter ground.',
  raiseWheel: {
    left: 'Raise the left wheel',
    right: 'Raise the right wheel',
  },
  coupling: {
    raise: 'Raise the coupling',
    lower: 'Lower the coupling',
  },
  then: 'Next: {{action}} by {{height}}',
  nothingToRaise: 'Nothing to raise',
  isLevel: 'Level',
  steadiesLast: 'Wind the corner steadies down last',
  pitch: {
    label: 'Pitch',
    positive: 'front high',
    negative: 'rear high',
  },
  roll: {
    label: 'Roll',
    positive: 'left high',
    negative: 'right high',
  },
  corners: {
    frontLeft: 'Front left',
    frontRight: 'Front right',
    rearLeft: 'Rear left',
    rearRight: 'Rear right',
  },
  layFlat: 'The phone is not lying flat',
  placement: 'Put the phone face up on the floor, with the drawn drawbar towards the real one.',
  heightsNote:
    "Corners are measured from the highest one. The wheel's height is an estimate from the caravan's width.",
  noCaravan: 'Set up your caravan to see which wheel to raise, and by how much.',
  waiting: { title: 'Waiting for the sensor…', message: 'Lay the phone face up on the floor.' },
  noSensor: {
    title: 'No motion sensor',
    message:
      'This device reports no tilt. Allow the app to use motion sensors, or open it on a phone or tablet.',
  },
};
