import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen, signedInStore } from '../../../test/render';
import { positionChosen } from '@/store/positionSlice';
import { usePlace } from './usePlace';

const Latitude = () => <Text testID="latitude">{usePlace()?.position.lat}</Text>;
const foundAt = (lat, at = Date.now()) => positionChosen({ position: { lat, lon: 10 }, at });

test('the place holds still within 10 m, and follows once small steps add up to more', async () => {
  const store = await signedInStore();
  store.dispatch(foundAt(45));
  renderScreen(Latitude, { store });
  act(() => void store.dispatch(foundAt(45.00006)));
  expect(screen.getByTestId('latitude')).toHaveTextContent('45');
  act(() => void store.dispatch(foundAt(45.00012)));
  expect(screen.getByTestId('latitude')).toHaveTextContent('45.00012');
});

test('the last place is as old as its fix, whenever it is looked at', async () => {
  const store = await signedInStore();
  const at = Date.now() - 11 * 3_600_000;
  store.dispatch(foundAt(45, at));
  renderScreen(Latitude, { store });
  expect(JSON.parse(store.getState().preferences.lastPlace).at).toBe(at);
});
