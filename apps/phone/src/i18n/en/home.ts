export const home = {
  settings: 'Settings',
  editCaravan: 'Edit caravan',
  switchCaravan: 'Switch or add caravan',
  yourCaravans: 'Your caravans',
  addCaravan: 'Add a caravan',
  masses: 'Empty {{empty}} · Permitted {{permitted}}',
  today: {
    title: 'Today',
    nextStop: 'Next stop · {{date}}',
    navigate: 'Navigate',
    tripSince: 'On this trip since {{date}}',
  },
  next: {
    pack: { title: 'Next: pack your caravan', detail: 'See whether it is safe to tow' },
    tasks: { title: 'Next: plan its upkeep', detail: 'Confirm the usual jobs and get reminders' },
    leave: { title: 'Next: get ready to leave', detail: 'Tick your way from door to hitch' },
  },
  tools: {
    load: { title: 'Load planner', detail: 'Pack it safely' },
    sun: { title: 'Sun orientation', detail: 'Solar or shade' },
    pitches: { title: 'Find a pitch', detail: 'Ratings and tips' },
    checklists: { title: 'Checklists', detail: 'Leave and arrive' },
    level: { title: 'Spirit level', detail: 'Stand level' },
    satellite: { title: 'Satellite finder', detail: 'Aim the dish' },
    maintenance: { title: 'Maintenance', detail: 'Tasks and history' },
    diary: { title: 'Travel diary', detail: 'Trips and photos' },
  },
};
