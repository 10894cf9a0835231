// A browser has no platform map, and react-native-maps cannot be bundled for one.
export { OutlineMap as PlatformMap } from './outline/OutlineMap';
