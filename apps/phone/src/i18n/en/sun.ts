export const sun = {
  title: 'Sun orientation',
  here: 'Sun here',
  date: 'Date',
  mode: 'Park for',
  modes: { solar: 'Solar', shade: 'Shade' },
  hint: 'Point the phone along the drawbar',
  dial: "Compass with the caravan, its shadow and the sun's path",
  nowMark: 'now',
  polarNight: {
    title: 'No sun that day',
    detail: 'Polar night: the sun stays below the horizon, so park as you like.',
  },
  flatPanel: {
    title: 'Any way is fine',
    detail:
      'A flat roof panel gains nothing from turning. For a side or portable panel, choose its side below.',
  },
  worth: {
    flatPanel: 'The sun through the day',
    shade: 'Shade on the awning side',
    solar: 'Share of the best clear-sky yield',
  },
  spell: {
    allDay: 'All day',
    none: 'None',
    until: 'Until {{to}}',
    from: 'From {{from}}',
    between: '{{from}}–{{to}}',
  },
  timeOfDay: 'Time of day',
  sunAt: '{{time}} · {{azimuth}}° · {{elevation}}° high',
  thisWay: 'This way',
  reversed: 'Reversed',
  suggested: 'Suggested',
  hours: '{{value}} h',
  percent: '{{value}} %',
  verdict: {
    thisWay: 'Of the two ways in, this one is better.',
    reversed: 'The other way round is better.',
    equal: 'Both ways in are about the same.',
  },
  figures: {
    sunrise: 'Sunrise',
    noon: 'Solar noon',
    sunset: 'Sunset',
    azimuthNow: 'Azimuth now',
    elevationNow: 'Elevation now',
    timeZone: 'Times in',
  },
  never: 'None',
  isDown: 'down',
  shadeMinute: { label: 'Shade wanted at', less: 'An hour earlier', more: 'An hour later' },
  utcOffset: {
    label: 'Local time',
    less: 'Clocks half an hour back',
    more: 'Clocks half an hour on',
  },
  doorSide: 'Door and awning, looking forward',
  panelSide: 'The panel faces, looking forward',
  sides: { left: 'Left', right: 'Right', front: 'Front', rear: 'Rear', roof: 'Up (flat roof)' },
  mount: 'The panel stands',
  mounts: { tilted: 'Tilted', upright: 'Upright' },
  estimate: {
    shade:
      "An estimate for an open pitch: the caravan's own shadow, where it reaches {{reach}} or more from the door.",
    solar: 'An estimate for a clear sky and an open pitch.',
  },
  notes: {
    otherDay: 'This is the sun of {{date}}.',
    backToToday: 'Today',
    sunDown:
      'The sun is down at {{time}}, so any heading has shade then. Choose an hour of daylight.',
    useNoon: 'Use {{time}}',
    midnightSun: 'Midnight sun: it does not set, and shines from every side in turn.',
    highSun: {
      shade: 'The sun passes almost overhead. Around noon only the awning itself gives shade.',
      solar: 'The sun passes almost overhead, so a panel does best lying flat.',
    },
    noonInNorth: 'Here the noon sun stands in the north, and shadows fall to the south.',
    betterHeading:
      'The noon sun is too high for this panel. Over the whole day it gathers most with the drawbar at {{deg}}°.',
    guessedOffset:
      "Your device's clock does not fit this place, so its local time is a guess. Check it below.",
  },
};
