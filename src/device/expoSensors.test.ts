import { PermissionStatus } from 'expo';
import { Accelerometer, Barometer, DeviceMotion, LightSensor } from 'expo-sensors';
import { Platform } from 'react-native';
import { createAccelerometerSource } from './accelerometerSource';
import { createLightSource } from './lightSource';
import { createPressureSource } from './pressureSource';

const mockRemove = jest.fn();
jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: mockRemove })),
    requestPermissionsAsync: jest.fn(),
  });
  return {
    Accelerometer: createSensor(),
    Barometer: createSensor(),
    DeviceMotion: createSensor(),
    LightSensor: createSensor(),
  };
});

test.each([
  ['android', { x: 0.5, y: -0.25, z: 1 }],
  ['ios', { x: -0.5, y: 0.25, z: -1 }],
] as const)("on %s, acceleration has Android's signs and is in m/s²", (platform, measurement) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSample = jest.fn();
  createAccelerometerSource().subscribe(onSample, jest.fn());
  jest.mocked(Accelerometer.addListener).mock.lastCall?.[0]({ ...measurement, timestamp: 42.5 });
  expect(onSample).toHaveBeenCalledWith({ x: 4.903325, y: -2.4516625, z: 9.80665, timestampSec: 42.5 });
});

test('light turns off the native throttle, which can drop the last change', () => {
  createLightSource().subscribe(jest.fn(), jest.fn());
  expect(LightSensor.setUpdateInterval).toHaveBeenCalledWith(-1);
});

test('light declares that silence means unchanged', () => {
  expect(createLightSource().emitsOnlyOnChange).toBe(true);
});

test('pressure is passed on in hPa', () => {
  const onSample = jest.fn();
  createPressureSource().subscribe(onSample, jest.fn());
  jest.mocked(Barometer.addListener).mock.lastCall?.[0]({ pressure: 1008.42, timestamp: 0 });
  expect(onSample).toHaveBeenCalledWith(1008.42);
});

test('on iOS, pressure asks for the motion permission through DeviceMotion', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(DeviceMotion.requestPermissionsAsync).mockResolvedValue({
    granted: false,
    canAskAgain: false,
    status: PermissionStatus.DENIED,
    expires: 'never',
  });
  await expect(createPressureSource().permission?.requestAccess()).resolves.toBe('blocked');
});

test('on Android, pressure needs no permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createPressureSource().permission).toBeUndefined();
});

test.each([createAccelerometerSource, createLightSource, createPressureSource])(
  '%p removes its native listener',
  (createSource) => {
    createSource().subscribe(jest.fn(), jest.fn())();
    expect(mockRemove).toHaveBeenCalledTimes(1);
  },
);
