export const level = {
  title: 'Spirit level',
  calibrated: 'Calibrated on this device',
  notCalibrated: 'Calibrate once, on a surface you know is level',
  calibrate: 'Calibrate',
  reset: 'Reset',
  calibration: {
    measuring: 'Measuring. Leave the phone lying still.',
    done: 'Calibrated. This surface now counts as level.',
    moved: 'The phone moved. Lay it down and calibrate again.',
    notFlat: 'This is too steep to be level. Lay the phone face up on a level surface.',
    noReading: 'The sensor gave no reading. Try again.',
  },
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
  placement: 'Put the phone face up on the floor, with its top edge towards the drawbar.',
  heightsNote:
    "Corners are measured from the highest one. The wheel's height is an estimate from the caravan's width.",
  noCaravan: 'Set up your caravan to see which wheel to raise, and by how much.',
  noSensor: {
    title: 'No motion sensor',
    message:
      'This device reports no tilt. Allow the app to use motion sensors, or open it on a phone or tablet.',
  },
};
