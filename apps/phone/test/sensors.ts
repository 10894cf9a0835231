import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only the native halves are faked, so the libraries' own JavaScript runs, quirks included.
const running = new Set();
const emitter = { addListener: () => undefined, removeListeners: () => undefined };
const moduleNames = {
  accelerometer: 'RNSensorsAccelerometer',
  magnetometer: 'RNSensorsMagnetometer',
};

for (const [name, moduleName] of Object.entries(moduleNames)) {
  let interval = 0;
  NativeModules[moduleName] = {
    ...emitter,
    isAvailable: async () => true,
    setUpdateInterval: (ms) => (interval = ms),
    startUpdates: () => {
      if (interval === 0) throw new Error('SecurityException: sampling rate too high');
      running.add(name);
    },
    stopUpdates: () => running.delete(name),
  };
}
// What an iPhone sends is read from the installed Swift source, so a lost patch fails the tests.
const swift = readFileSync(
  join(__dirname, '../node_modules/react-native-compass-heading/ios/CompassHeading.swift'),
  'utf8',
);
const ios = {
  startNeedsLocation: /func start\(_[^}]*locationServicesEnabled/.test(swift),
  dropsUncalibrated: swift.includes('headingAccuracy >= 0'),
};

NativeModules.CompassHeading = {
  ...emitter,
  start: async () => {
    if (Platform.OS !== 'ios' || sensors.locationServices || !ios.startNeedsLocation)
      running.add('compass');
  },
  stop: async () => running.delete('compass'),
};

export const sensors = {
  locationServices: true,
  running: () => [...running].sort(),
  send: (name, reading) => DeviceEventEmitter.emit(moduleNames[name], reading),
  heading: (heading, accuracy = 1) => {
    if (running.has('compass') && !(accuracy < 0 && ios.dropsUncalibrated))
      DeviceEventEmitter.emit('HeadingUpdated', { heading, accuracy });
  },
};
