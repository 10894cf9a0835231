import { Linking, Platform } from 'react-native';
import { handOver } from './handOver.service';

const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

test.each([
  ['android', 'geo:-45.500000,0.000000?q=-45.500000,0.000000(Sun%20%26%20Sea%20north%3F)'],
  ['ios', 'maps://?daddr=-45.500000,0.000000&dirflg=d'],
])('%s is given coordinates, and the name only as a label', async (system, link) => {
  jest.replaceProperty(Platform, 'OS', system);
  await handOver.navigate({ lat: -45.5, lon: 1e-7, name: 'Sun & Sea (north)?' });
  expect(opened).toHaveBeenLastCalledWith(link);
});

test.each([
  ['+49 (0)30 123-456', 'tel:+4930123456'],
  ['+39 045 758.0035', 'tel:+390457580035'],
  ['(030) 123/456', 'tel:030123456'],
])('dials %s', async (phone, link) => {
  await handOver.call(phone);
  expect(opened).toHaveBeenLastCalledWith(link);
});
