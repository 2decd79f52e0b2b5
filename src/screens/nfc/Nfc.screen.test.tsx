import { screen } from '@testing-library/react-native';
import { readStoredRecords } from '@test/openServices';
import { advanceTime, pressControl, renderTool, saveReading, setAppState } from '@test/renderApp';

test('saves a single read with its card', async () => {
  const device = await renderTool('NFC', 'nfc-four-of-five');
  await pressControl('Start test');
  await advanceTime(100);
  await saveReading();

  const expectedAttempt = { ok: true, ms: 100, tagType: 'NFC-A', uid: '04:A2:3F:1B:6C:80:91' };
  expect(readStoredRecords(device)).toMatchObject([
    { category: 'rfnfc', payload: { mode: 'single', attempts: [expectedAttempt] } },
  ]);
});

test('counts down to the timeout', async () => {
  await renderTool('NFC', 'nfc-no-card');
  await pressControl('Start test');
  await advanceTime(2000);
  expect(screen.getByText(/8 s left/)).toBeVisible();
});

test('shows no average without a success', async () => {
  await renderTool('NFC', 'nfc-no-card');
  await pressControl('Start test');
  await advanceTime(10_000);
  expect(screen.getByLabelText('0% Success rate')).toBeVisible();
  expect(screen.getByLabelText('Average time —')).toBeVisible();
});

test('a card that is detected but not read is a failed attempt', async () => {
  await renderTool('NFC', 'nfc-unreadable-card');
  await pressControl('Start test');
  await advanceTime(1000);
  expect(screen.getByText('Card detected but not read')).toBeVisible();
});

test('asks to remove the card between attempts', async () => {
  await renderTool('NFC', 'nfc-four-of-five');
  await pressControl('5×', 'radio');
  await pressControl('Start test');
  await advanceTime(200);
  expect(screen.getByText('Remove the card')).toBeVisible();
});

test('a cancel is not a failed attempt', async () => {
  await renderTool('NFC', 'nfc-no-card');
  await pressControl('Start test');
  await pressControl('Cancel');
  await advanceTime(11_000);
  expect(screen.getByLabelText('Success rate —')).toBeVisible();
});

test('going to the background ends a run and its timers', async () => {
  await renderTool('NFC', 'nfc-no-card');
  await pressControl('Start test');
  await setAppState('background');
  await advanceTime(1000);
  expect(jest.getTimerCount()).toBe(0);
});

test('a reader error is not counted against the card', async () => {
  await renderTool('NFC', 'nfc-reader-fails');
  await pressControl('Start test');
  expect(screen.getByText('The reader stopped')).toBeVisible();
});

test('recovers when NFC is switched on in the system settings', async () => {
  const device = await renderTool('NFC', 'nfc-off');
  await pressControl('Open settings');
  await setAppState('background');
  device.simulation.isNfcEnabled = true;
  await setAppState('active');
  expect(screen.getByText('Ready to test')).toBeVisible();
});
