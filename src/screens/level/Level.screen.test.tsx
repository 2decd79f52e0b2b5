import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import type { FakeDevice } from '@dev/createFakeDevice';
import { buildGravityVector } from '@dev/signals/sensorSignals';
import { openServices, readStoredRecords } from '@test/openServices';
import { advanceTime, openTool, pressControl, renderTool, saveReading, typeText } from '@test/renderApp';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

async function holdTilt(device: FakeDevice, rollDeg: number, pitchDeg: number, durationMs: number) {
  device.simulation.getAcceleration = () => buildGravityVector(rollDeg, pitchDeg);
  await advanceTime(durationMs);
}

describe('auto-save', () => {
  test('is off by default', async () => {
    const device = await renderTool('Level', 'level-steady');
    await advanceTime(3000);
    expect(readStoredRecords(device)).toEqual([]);
  });

  test('does not fire before the steady time', async () => {
    const device = await renderTool('Level', 'level-steady');
    await pressControl('Auto-save', 'switch');
    await advanceTime(1000);
    expect(readStoredRecords(device)).toEqual([]);
  });

  test('confirms with a toast and a haptic tick', async () => {
    await renderTool('Level', 'level-steady');
    await pressControl('Auto-save', 'switch');
    await advanceTime(1500);
    expect(screen.getByText('Level record saved')).toBeOnTheScreen();
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('fires again after the phone leaves the tolerance', async () => {
    const device = await renderTool('Level', 'level-steady');
    await pressControl('Auto-save', 'switch');
    await advanceTime(2000);
    await holdTilt(device, 3, 0, 1000);
    await holdTilt(device, 0, 0, 3000);
    expect(readStoredRecords(device)).toHaveLength(2);
  });

  test.each(['Hold', 'Save', 'Change target: Unassigned'])('does not fire after %s', async (buttonName) => {
    const device = await renderTool('Level', 'level-steady');
    await pressControl('Auto-save', 'switch');
    await pressControl(buttonName);
    await advanceTime(3000);
    expect(readStoredRecords(device)).toEqual([]);
  });
});

describe('the tolerance field', () => {
  test('accepts a decimal comma', async () => {
    const device = await renderTool('Level');
    await typeText('Tolerance', ' 1,5 ');
    expect(openServices(device).settings.store.getState().levelTolerance).toBe(1.5);
  });

  test('keeps the previous value when typing ends out of range', async () => {
    const device = await renderTool('Level');
    await typeText('Tolerance', '5');
    await typeText('Tolerance', '55');

    expect(screen.getByText('Enter a number from 0.1 to 5°.')).toBeVisible();
    expect(openServices(device).settings.store.getState().levelTolerance).toBe(0.5);
  });
});

test('zero calibration by reversal removes a camera bump, and the record stores the offsets', async () => {
  // The surface has a pitch of 0.3°. The phone adds 0.4° of roll and 1.2° of pitch.
  const device = await renderTool('Level', { getAcceleration: () => buildGravityVector(0.4, 1.5) });
  await openTool('Zero calibration');
  await pressControl('Measure');
  await advanceTime(2000);
  await pressControl('Measure');
  await holdTilt(device, 0.4, 0.9, 2000);
  await advanceTime(1000);
  await saveReading();

  expect(readStoredRecords(device)).toMatchObject([
    { payload: { roll: 0, pitch: -0.3, zeroOffset: { roll: 0.4, pitch: 1.2 } } },
  ]);
});
