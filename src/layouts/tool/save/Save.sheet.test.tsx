import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Scenario } from '@dev/scenarios';
import { getLastSharedFile, readStoredRecords } from '@test/openServices';
import {
  advanceTime,
  completeCaptures,
  getControl,
  pressControl,
  renderTool,
  typeText,
} from '@test/renderApp';

async function openSaveSheet(scenario: Scenario = {}) {
  const device = await renderTool('Light', { getLux: () => 620, ...scenario });
  await pressControl('Save');
  return device;
}

test('keeps the reading that Save froze while a note is typed', async () => {
  const device = await openSaveSheet();
  device.simulation.getLux = () => 80;
  await advanceTime(3000);
  await typeText('Note', ' By the door ');
  await pressControl('Save');
  expect(readStoredRecords(device)).toMatchObject([
    { note: 'By the door', held: false, payload: { lux: 620 } },
  ]);
});

test('a double tap saves one record', async () => {
  const device = await openSaveSheet();
  const saveButton = getControl('Save');
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(readStoredRecords(device)).toHaveLength(1);
});

test('Save & share sends a PNG with a readable name', async () => {
  const device = await openSaveSheet();
  await pressControl('Save & share');
  await completeCaptures();
  expect(getLastSharedFile(device).name).toMatch(/^Light_2027-01-08_120000_\w{8}\.png$/);
});

test('has no chart switch outside Signal', async () => {
  await openSaveSheet();
  expect(screen.queryByText('60-second chart')).toBeNull();
});

test('refuses a note of 2,001 characters', async () => {
  await openSaveSheet();
  await typeText('Note', 'x'.repeat(2001));
  expect(screen.getByText('Too long. Use at most 2,000 characters.')).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

test('asks before discarding a typed note', async () => {
  await openSaveSheet();
  await typeText('Note', 'By the door');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByDisplayValue('By the door')).toBeVisible();
});

describe('with full storage', () => {
  test('names the cause', async () => {
    await openSaveSheet({ isDiskFull: true });
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Storage is full/);
  });

  test('saves the same reading and note on a second try', async () => {
    const device = await openSaveSheet({ isDiskFull: true });
    await typeText('Note', 'By the door');
    await pressControl('Save');
    device.simulation.isDiskFull = false;
    await pressControl('Save');
    expect(readStoredRecords(device)).toMatchObject([{ note: 'By the door', payload: { lux: 620 } }]);
  });
});

describe('coordinates', () => {
  test('are not stored unless added', async () => {
    const device = await openSaveSheet();
    await advanceTime(2000);
    await pressControl('Save');
    expect(readStoredRecords(device)).toMatchObject([{ lat: null, lon: null, includeCoordinates: false }]);
  });

  test('are stored with their accuracy', async () => {
    const device = await openSaveSheet();
    await pressControl('Add current coordinates', 'switch');
    await advanceTime(1000);
    await pressControl('Save');
    expect(readStoredRecords(device)).toMatchObject([
      { lat: 35.68124, lon: 139.76712, accuracyM: 6, includeCoordinates: true },
    ]);
  });

  test('request the location permission when they are added', async () => {
    const device = await openSaveSheet();
    await pressControl('Add current coordinates', 'switch');
    expect(device.log.permissionRequests).toEqual(['location']);
  });

  test('time out after 60 s without a fix', async () => {
    await openSaveSheet({ hasGpsFix: false });
    await pressControl('Add current coordinates', 'switch');
    await advanceTime(60_000);
    expect(screen.getByText(/^No position was found/)).toBeVisible();
  });

  test.each(['Cancel', 'Save'])('%s stops a search for a fix', async (buttonName) => {
    const device = await openSaveSheet({ hasGpsFix: false });
    const subscriptionCount = device.log.activeSubscriptionCount;
    await pressControl('Add current coordinates', 'switch');
    await pressControl(buttonName);
    expect(device.log.activeSubscriptionCount).toBe(subscriptionCount);
  });
});
