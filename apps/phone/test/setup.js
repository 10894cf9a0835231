// Hermes has none of these, and Node would hide that.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
])
  Reflect.deleteProperty(Intl, name);
delete Intl.NumberFormat.prototype.formatToParts;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((_onFix, onError) => onError({ code: 1 })),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./files'));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-keychain', () => {
  let saved = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => saved,
    setGenericPassword: async (username, password) => (saved = { username, password }),
    resetGenericPassword: async () => (saved = false),
  };
});
require('./sensors');
require('./sound');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
