export const sync = {
  checking: 'Checking for changes',
  upToDate: 'Everything is synced',
  waiting_one: '{{count}} change is waiting on this device',
  waiting_other: '{{count}} changes are waiting on this device',
  photosWaiting_one: '{{count}} photo is waiting',
  photosWaiting_other: '{{count}} photos are waiting',
  nothingWaiting: 'Nothing is waiting',
  signedOut: 'Sync is paused',
  lapsed:
    'Your sign-in has ended. Your changes stay on this device and sync once you sign in again.',
  accountDeleted: 'Your account was deleted, so its data has been removed from this device.',
  signInAgain: 'Sign in again',
  notNow: 'Not now',
  refused: '“{{name}}” is only on this device. The server says: {{reason}}',
  unnamed: 'A change',
  deletedMeanwhile: {
    title: 'Deleted on another device',
    message:
      'This was deleted while you were editing it. You can bring it back as it is shown here. Anything else that was deleted with it stays deleted.',
    action: 'Bring it back',
  },
  merged: {
    heavier:
      '“{{name}}”: two devices changed {{figure}}, to {{kept}} and {{dropped}}. The greater, {{kept}}, stands. Please check it.',
    lower:
      '“{{name}}”: two devices changed {{figure}}, to {{kept}} and {{dropped}}. The lower, {{kept}}, stands. Please check it.',
    aboard:
      '“{{name}}” was moved on one device and taken out on another. It counts as on board. Please check where it is.',
    overdrawn:
      'Two devices moved the same “{{name}}”. Each piece counts once. Please check where they are.',
    misfit:
      '“{{name}}”: two devices made changes that do not fit together, so one was left out. Please check it.',
    rescued:
      '“{{name}}” was deleted on one device while another wrote in it. That writing and its photos have been restored in a trip of the same name.',
    later: '“{{name}}”: two devices changed {{figure}}. The later change stands. Please check it.',
    people:
      '“{{name}}”: two devices changed who is in the car. Whoever both entered counts once, at the greater mass. Please check the list.',
    repacked:
      '“{{name}}” had been changed on another device when it was weighed, so the figures may be too low. Check the list, and enter the weighing again.',
    salvaged:
      '“{{name}}” was deleted on one device while another added to it. Only those additions are kept, under the same name.',
    orphaned: '“{{name}}” is gone, because another device deleted what it belonged to.',
    removed: {
      car: 'The car “{{name}}” was deleted on another device. Please check which car tows.',
      fitting: '“{{name}}” was removed on another device, and no longer counts in any plan.',
      rack: '“{{name}}” was removed on another device. What was on it now counts in its zone. Please check where it is.',
      weighing:
        'The weighing of {{name}} was deleted on another device. The figures no longer rest on it.',
    },
    understood: 'Got it',
    openTrip: 'Open trip',
  },
  weighed: {
    message:
      '“{{name}}” changed on one device while another weighed. Until you say which came first, the heavier case counts.',
    action: 'Answer',
    changed:
      'It is now listed with {{mass}}. Was it already like this, and in this position, when you weighed on {{date}}?',
    removed: 'Was it already off the caravan when you weighed on {{date}}?',
    before: 'Yes, already then',
    after: 'No, only afterwards',
  },
  figures: {
    massKg: 'the mass',
    emptyMassKg: 'the empty mass',
    emptyTongueKg: 'the empty tongue load',
    gvmKg: 'the maximum mass',
    carMaxTongueKg: 'the car’s tongue load limit',
    maxTongueKg: 'the tongue load limit',
    couplingMaxTongueKg: 'the coupling’s limit',
    axleLimitKg: 'the axle’s limit',
    emptyRearAxleKg: 'the empty rear axle load',
    rearAxleLimitKg: 'the rear axle’s limit',
    trainLimitKg: 'the limit for car and caravan',
    towingLimitKg: 'the towing limit',
    limitKg: 'the load limit',
    usual: 'the usual amount',
    levels: 'the amount of water or gas',
    axleToCouplingMm: 'the distance from axle to coupling',
    xMm: 'a zone’s position',
    yMm: 'a zone’s position',
    spot: 'the position',
    carId: 'the car',
    arrival: 'the dates',
    other: 'a figure',
  },
  kept: {
    message:
      'Data of {{hint}} is still on this device. Signing in to that account sends what is left.',
    title: 'Remove the data of {{hint}}?',
    effect:
      'Changes, drafts and photos that were never sent are lost. What the account holds on the server is not touched.',
    action: 'Remove',
    failed: 'The data could not be removed. Try again.',
  },
  first: {
    title: 'Fetching your data',
    message: 'Your caravans, loads and diary are on their way to this device.',
    failed: 'Your data has not arrived yet',
    failedHelp:
      '{{cause}}Anything in your account is safe, and appears here once it can be fetched.',
    skip: 'Continue without waiting',
  },
};
