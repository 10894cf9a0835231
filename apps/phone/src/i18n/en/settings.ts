export const settings = {
  title: 'Settings',
  account: 'Account',
  email: 'E-mail address',
  displayName: 'Display name',
  displayNameHint: 'Others see it beside your reviews and shared trips.',
  changeName: 'Change your name',
  display: 'Units and language',
  units: 'Units',
  unitSystems: { metric: 'Metric (kg, km)', imperial: 'Imperial (lb, mi)' },
  language: 'Language',
  deviceLanguage: 'Automatic',
  data: 'Your data',
  syncNow: 'Sync now',
  export: {
    action: 'Export my data',
    hint: 'The export is a ZIP file with everything that is stored about you: your data, your photos, and your routes as GPX. It needs a connection and can be large.',
    notWritten: 'The export could not be saved. Free some storage and try again.',
  },
  more: 'More',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    message:
      'Your data stays in your account and is removed from this device. Unsaved drafts and the spirit level’s calibration are lost.',
    unsentTitle_one: '{{count}} change has not been sent',
    unsentTitle_other: '{{count}} changes have not been sent',
    unsentMessage:
      'Your data stays on this device, hidden from other accounts. Sign in here again to send the rest. Until then your other devices do not have it.',
    anyway: 'Sign out anyway',
  },
  erase: {
    open: 'Delete account',
    title: 'Delete your account?',
    removed:
      'Your caravans, loads, maintenance, checklists, diary, shared trips and photos are removed from the server and from this device, and from your other devices when they next connect.',
    kept: 'Your reviews and the pitches that you added stay, without your name.',
    exportFirst: 'To keep a copy, export your data first.',
    understood: 'I understand that this cannot be undone',
    action: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  credits: {
    title: 'Licences and data credits',
    data: 'Data',
    software: 'Software and type',
    noText: 'This package names its licence and includes no text of it.',
    osm: {
      name: '© OpenStreetMap contributors',
      terms:
        'Imported pitches, lake outlines and time zones, under the Open Database License (ODbL)',
    },
    naturalEarth: {
      name: 'Natural Earth',
      terms: 'Outlines and roads on the map, in the public domain',
    },
    geoNames: { name: 'GeoNames', terms: 'Place names on the map, under CC BY 4.0' },
    cldr: { name: 'Unicode CLDR', terms: 'Names of countries, under the Unicode License' },
    noaa: {
      name: 'NOAA and the British Geological Survey',
      terms: 'World Magnetic Model 2025 and NOAA’s solar equations, in the public domain',
    },
  },
};
