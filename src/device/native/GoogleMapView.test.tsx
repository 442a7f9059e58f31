import { act, render, screen } from '@testing-library/react-native';
import Config from 'react-native-config';
import MapView from 'react-native-maps';

import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: () => null,
  Marker: () => null,
  PROVIDER_GOOGLE: 'google',
}));

const marker = { color: 'red', id: 'alert', label: 'Alert', lat: 6, lng: 3 };

function renderMap(markers = [marker]) {
  const onTilesUnavailable = jest.fn();
  render(
    <GoogleMapView
      isDark
      markers={markers}
      onTilesUnavailable={onTilesUnavailable}
    />,
  );
  return onTilesUnavailable;
}

beforeEach(() => {
  jest.useFakeTimers();
  Config.GOOGLE_MAPS_API_KEY = 'key';
});

test('reports unavailable tiles and mounts no map without a key', () => {
  Config.GOOGLE_MAPS_API_KEY = '';

  const onTilesUnavailable = renderMap();

  expect(onTilesUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('reports unavailable tiles after the timeout', () => {
  const onTilesUnavailable = renderMap();

  jest.advanceTimersByTime(10_000);

  expect(onTilesUnavailable).toHaveBeenCalledTimes(1);
});

test('reports nothing once the tiles have loaded', () => {
  const onTilesUnavailable = renderMap();

  act(() => screen.UNSAFE_getByType(MapView).props.onMapLoaded());
  jest.advanceTimersByTime(10_000);

  expect(onTilesUnavailable).not.toHaveBeenCalled();
});

test('fits every marker, with a minimum span', () => {
  renderMap([marker, { ...marker, id: 'officer', lat: 8 }]);

  expect(screen.UNSAFE_getByType(MapView).props.region).toEqual({
    latitude: 7,
    latitudeDelta: 3,
    longitude: 3,
    longitudeDelta: 0.003,
  });
});
