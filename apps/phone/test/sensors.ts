import { DeviceEventEmitter, NativeModules } from 'react-native';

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
NativeModules.CompassHeading = {
  ...emitter,
  start: async () => running.add('compass'),
  stop: async () => running.delete('compass'),
};

export const sensors = {
  running: () => [...running].sort(),
  send: (name, reading) => DeviceEventEmitter.emit(moduleNames[name], reading),
  heading: (heading, accuracy = 1) =>
    DeviceEventEmitter.emit('HeadingUpdated', { heading, accuracy }),
};
