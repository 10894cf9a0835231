import { own } from './tour-data';

const editor = ['home.editCaravan'];
const load = ['tab:Load'];
const pitches = ['tab:Pitches'];
const pitch = [...pitches, own.pitch];
const trip = ['tab:Diary', own.trip];
const settings = ['home.settings'];
const tool = (name) => [`home.tools.${name}.title`];

/**
 * For each route: its heading, what to tap from Home, and the taps that open each of its sheets.
 * `holds` is the test id of its content, where that is no Screen's.
 * A tap is a text's key or a button's own words, `tab:` and a tab, or `#` and a test id.
 */
export const stops = {
  Home: { shows: 'common.appName', way: [], sheets: [['home.switchCaravan']] },
  Load: {
    shows: own.plan,
    way: load,
    sheets: [
      ['load.addItems'],
      ['#chip-Vorzelt'],
      ['#tongue-load'],
      ['#advice-words'],
      ['#advice-words', 'load.balance'],
      ['#on-board'],
      ['#outfit-readings'],
      ['#outfit-readings', 'outfit.crew.occupants'],
      ['load.list.title'],
      ['load.plans.title'],
      ['load.plans.title', 'load.plans.create'],
    ],
  },
  Compass: {
    shows: 'sun.title',
    way: ['tab:Compass'],
    sheets: [['dial.align.open'], ['sun.wishes.shade'], ['sun.dates.title'], ['map.change.device']],
  },
  Pitches: {
    holds: 'pitch-row',
    shows: 'pitches.heading.near',
    way: pitches,
    sheets: [
      ['pitches.filters.open'],
      ['pitches.dates.chip'],
      ['pitches.way.title'],
      ['pitches.more'],
    ],
  },
  Diary: { shows: 'diary.title', way: ['tab:Diary'] },
  CaravanEditor: {
    shows: 'caravans.editTitle',
    way: editor,
    sheets: [['caravans.templates.change']],
  },
  Fittings: {
    shows: 'caravans.fittings.title',
    way: ['caravans.links.fittings'],
    sheets: [
      ['caravans.fittings.add'],
      ['caravans.fittings.add', 'caravans.fittings.other'],
      ['caravans.included.title'],
    ],
  },
  Cars: { shows: 'caravans.cars.title', way: ['#link-Cars'] },
  CarEditor: { shows: 'caravans.cars.add', way: ['#link-Cars', 'caravans.cars.add'] },
  MeasureLoad: { shows: 'caravans.measure.title', way: ['caravans.links.weigh'] },
  SunHere: { shows: 'sun.title', way: [...pitch, 'sun.here'] },
  Skyline: {
    shows: 'skyline.title',
    way: ['tab:Compass', 'dial.addTrees'],
    sheets: [['skyline.enter']],
  },
  Satellite: { shows: 'satellite.title', way: tool('satellite'), sheets: [['#satellite']] },
  Level: { shows: 'level.title', way: tool('level') },
  Maintenance: {
    shows: 'maintenance.title',
    way: tool('maintenance'),
    sheets: [
      ['maintenance.markDone'],
      ['maintenance.history.title'],
      ['common.edit'],
      ['maintenance.odometer.title'],
      ['maintenance.usual.offer'],
    ],
  },
  Checklists: {
    shows: 'checklists.title',
    way: tool('checklists'),
    sheets: [['checklists.item.add']],
  },
  DefaultChecklists: {
    shows: 'checklists.defaults.title',
    way: [...settings, 'checklists.defaults.title'],
  },
  PitchDetail: {
    shows: own.pitch,
    way: pitch,
    sheets: [['pitch.facts.fillIn'], ['pitch.lists.add'], ['moderation.report.title.pitch']],
  },
  AddPitch: { shows: 'pitch.editor.addTitle', way: [...pitches, 'pitches.more', 'pitches.add'] },
  ReviewEditor: { shows: 'pitch.yours.reviews', way: [...pitch, 'pitch.review.write'] },
  SavedLists: {
    shows: 'pitch.lists.title',
    way: [...pitches, 'pitches.more', 'pitch.lists.title'],
  },
  Suggestions: {
    shows: 'pitch.suggestion.title',
    way: [...settings, 'moderation.title', 'pitch.suggestion.title'],
  },
  Moderation: {
    shows: 'moderation.title',
    way: [...settings, 'moderation.title'],
    sheets: [['moderation.hide']],
  },
  Notices: { shows: 'moderation.notices.title', way: [...settings, 'moderation.notices.title'] },
  BlockedAuthors: { shows: 'moderation.block.title', way: [...settings, 'moderation.block.title'] },
  Trip: { shows: own.trip, way: trip, sheets: [['diary.trip.edit']] },
  DiaryEntry: {
    shows: 'diary.entry.add',
    way: [...trip, 'diary.entry.write'],
    sheets: [['diary.pitch.choose']],
  },
  ShareTrip: { shows: 'diary.share.title', way: [...trip, 'diary.share.title'] },
  SharedTrips: { shows: 'diary.shared.title', way: ['tab:Diary', 'diary.shared.title'] },
  SharedTrip: { shows: 'diary.shared.one', way: ['tab:Diary', 'diary.shared.title', own.trip] },
  Settings: {
    shows: 'settings.title',
    way: settings,
    sheets: [['settings.displayName'], ['settings.erase.open']],
  },
  Credits: { shows: 'settings.credits.title', way: [...settings, 'settings.credits.title'] },
};

/** The views with fields, which are also checked in the room above a keyboard. */
export const forms = [
  'AddPitch',
  'CarEditor',
  'CaravanEditor',
  'CaravanEditor-caravans.templates.change',
  'Checklists-checklists.item.add',
  'Compass-map.change.device',
  'Compass-sun.dates.title',
  'DiaryEntry',
  'DiaryEntry-diary.pitch.choose',
  'Fittings-caravans.fittings.other',
  'Fittings-caravans.included.title',
  'Load-chip-Vorzelt',
  'Load-load.addItems',
  'Load-load.plans.create',
  'Load-outfit.crew.occupants',
  'Maintenance-common.edit',
  'Maintenance-maintenance.markDone',
  'Maintenance-maintenance.odometer.title',
  'Maintenance-maintenance.usual.offer',
  'MeasureLoad',
  'Moderation-moderation.hide',
  'PitchDetail-pitch.facts.fillIn',
  'PitchDetail-pitch.lists.add',
  'Pitches-pitches.dates.chip',
  'Pitches-pitches.filters.open',
  'Pitches-pitches.way.title',
  'ReviewEditor',
  'Settings-settings.displayName',
  'SignIn',
  'Skyline-skyline.enter',
  'Trip-diary.trip.edit',
];
