import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const geolocation = jest.mocked(Geolocation);
const position = {
  coords: {
    accuracy: 8,
    altitude: null,
    heading: null,
    latitude: 6.45,
    longitude: 3.39,
    speed: null,
  },
  timestamp: 1000.4,
};

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess(position),
  );
});

test('converts a position to a fix', async () => {
  await expect(location.getCurrentFix()).resolves.toEqual({
    accuracyM: 8,
    isMocked: false,
    lat: 6.45,
    lng: 3.39,
    timestamp: 1000,
  });
});

test('requests a fresh fix with a timeout and no dialog', async () => {
  await location.getCurrentFix();

  expect(geolocation.getCurrentPosition.mock.lastCall?.[2]).toMatchObject({
    maximumAge: 0,
    showLocationDialog: false,
    timeout: 20_000,
  });
});

test('rejects with an Error when the request fails', async () => {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 3, message: 'Timed out' }),
  );

  await expect(location.getCurrentFix()).rejects.toThrow('code 3: Timed out');
});

test('watches a stationary phone, with no dialog', () => {
  location.watchFixes(jest.fn());

  expect(geolocation.watchPosition.mock.lastCall?.[2]).toMatchObject({
    distanceFilter: 0,
    interval: 30_000,
    showLocationDialog: false,
  });
});

test('clears the watch on unsubscribe', () => {
  location.watchFixes(jest.fn())();

  expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('requests fine and coarse location together on Android', async () => {
  await location.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
});

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('reports fine %p and coarse %p as %p', async (fine, coarse, expected) => {
  (checkMultiple as jest.Mock).mockResolvedValue({
    [COARSE]: coarse,
    [FINE]: fine,
  });

  await expect(location.getPermission()).resolves.toBe(expected);
});
