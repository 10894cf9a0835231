import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PlatformMap } from './PlatformMap';

const mockAnimate = jest.fn();
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return createElement('View', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const fiji = { south: -18, west: 178, north: -16, east: -178 };

function renderMap() {
  const props = { ref: createRef(), onSettle: jest.fn(), onPress: jest.fn() };
  render(
    <PlatformMap
      {...props}
      label="Map"
      width={400}
      height={600}
      insets={{ top: 0, bottom: 0 }}
      start={fiji}
      markers={[]}
      route={[]}
      here={null}
      still={false}
    />,
  );
  return { ...props, native: screen.getByLabelText('Map').props };
}

test('shows and reports a view across 180°, whose span Google gives as negative', () => {
  const { native, onSettle } = renderMap();
  expect(native.initialRegion).toMatchObject({ latitude: -17, longitude: -180 });
  native.onRegionChangeComplete({
    latitude: -17,
    longitude: 180,
    latitudeDelta: 2,
    longitudeDelta: -356,
  });
  expect(onSettle).toHaveBeenLastCalledWith(expect.objectContaining({ bounds: fiji }));
});

test("tells the user's moves from the app's, which Apple's map does not", () => {
  const { native, ref, onSettle } = renderMap();
  native.onTouchStart();
  native.onRegionChangeComplete(native.initialRegion);
  native.onTouchStart();
  act(() => ref.current.show({ south: -85, west: -180, north: 85, east: 180 }));
  const [region] = mockAnimate.mock.lastCall;
  native.onRegionChangeComplete(region);
  expect(onSettle.mock.calls.map(([view]) => view.byUser)).toEqual([true, false]);
  expect(region.longitudeDelta).toBeLessThan(360);
});

test('a tap on a marker is not also a tap on the map', () => {
  const { native, onPress } = renderMap();
  const coordinate = { latitude: 1, longitude: 2 };
  native.onPress({ nativeEvent: { action: 'marker-press', coordinate } });
  native.onPress({ nativeEvent: { coordinate } });
  expect(onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
});

test("makes up for a move that Google's map dropped before it was ready", () => {
  const { native, ref, onSettle } = renderMap();
  act(() => ref.current.show({ south: 45, west: 10, north: 46, east: 11 }));
  act(() => ref.current.centreOn({ lat: 47, lon: 12 }));
  // MapView.java returns from `animateToRegion` while it has no map.
  mockAnimate.mockClear();
  native.onMapReady();
  expect(mockAnimate.mock.calls).toMatchObject([[{ latitude: 47, longitude: 12 }, 0]]);
  const [[{ bounds }]] = onSettle.mock.calls;
  expect([bounds.south, bounds.north].map(Math.floor)).toEqual([46, 47]);
});
