import { delay } from 'es-toolkit';
import { PermissionStatus } from 'expo';
import { getForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { createLocationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };
jest.mocked(watchPositionAsync).mockResolvedValue(subscription);

test.each([
  [PermissionStatus.GRANTED, 'fine', true, 'granted'],
  [PermissionStatus.GRANTED, 'coarse', true, 'approximate'],
  [PermissionStatus.UNDETERMINED, 'none', true, 'undetermined'],
  [PermissionStatus.DENIED, 'none', true, 'denied'],
  [PermissionStatus.DENIED, 'none', false, 'blocked'],
] as const)(
  'status %s with accuracy %s and canAskAgain %p is %s',
  async (status, accuracy, canAskAgain, expectedStatus) => {
    const response = {
      status,
      canAskAgain,
      granted: status === PermissionStatus.GRANTED,
      expires: 'never' as const,
      android: { accuracy },
    };
    jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(response);
    await expect(createLocationProvider().permission.getStatus()).resolves.toBe(expectedStatus);
  },
);

test('watches with high accuracy and without the settings dialog', () => {
  createLocationProvider().watchPosition(jest.fn(), jest.fn());
  expect(jest.mocked(watchPositionAsync).mock.lastCall?.[0]).toEqual({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [1000, 1],
  [600_000, 0],
])('a position that is %i ms old gives %i fixes', (ageMs, expectedFixCount) => {
  const onFix = jest.fn();
  const coords = {
    latitude: 1,
    longitude: 2,
    accuracy: 3,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  createLocationProvider().watchPosition(onFix, jest.fn());
  jest.mocked(watchPositionAsync).mock.lastCall?.[1]({ coords, timestamp: Date.now() - ageMs });
  expect(onFix).toHaveBeenCalledTimes(expectedFixCount);
});

test('removes a watch that is cancelled before it has started', async () => {
  createLocationProvider().watchPosition(jest.fn(), jest.fn())();
  await delay(0);
  expect(subscription.remove).toHaveBeenCalled();
});
