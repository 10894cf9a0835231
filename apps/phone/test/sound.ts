import { NativeModules } from 'react-native';

// The native half of react-native-sound, after Sound.kt and RNSound.mm: loading takes a while,
// and a player that is not loaded, or is released, stays silent.
const players = new Set();
export const speaker = { beeps: 0, isScreenKeptOn: false, players };

NativeModules.RNSound = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  getDirectories: () => ({}),
  setCategory: () => undefined,
  prepare: (_file, key, _options, callback) => {
    players.add(key);
    setTimeout(() => callback(null, { duration: 0.07 }), 20);
  },
  play: (key) => (speaker.beeps += Number(players.has(key))),
  release: (key) => players.delete(key),
};
jest.mock('../src/services/device/beep.wav', () => 1);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (require('./sound').speaker.isScreenKeptOn = true),
  deactivateKeepAwake: () => (require('./sound').speaker.isScreenKeptOn = false),
}));
