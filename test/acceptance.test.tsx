import { screen, waitFor, within } from '@testing-library/react-native';
import { invariant } from 'es-toolkit';
import JSZip from 'jszip';
import { buildRecord } from '@dev/data/builders';
import { SIMULATED_COORDINATES } from '@dev/fakeLocationProvider';
import { getLastSharedFile, readStoredRecords } from './openServices';
import {
  advanceTime,
  completeCaptures,
  openTool,
  pressControl,
  queryCaptureView,
  renderApp,
  renderAppWithData,
  renderTool,
  saveReading,
  typeText,
} from './renderApp';

test.each([
  ['Records', 'No records yet'],
  ['Targets', 'No targets yet'],
])('check 1: %s is empty after a fresh install', async (tab, expectedText) => {
  await renderApp('default');
  await pressControl(tab, 'tab');
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('check 2: a Level record saved from a new target shows that target in the timeline', async () => {
  await renderApp('level-steady');
  await pressControl('Targets', 'tab');
  await pressControl('Add target');
  await typeText('Building', 'A');
  await typeText('Floor', '2');
  await typeText('Location', 'Roof');
  await typeText('Equipment', 'Antenna 1');
  await pressControl('Save');

  await openTool('Level');
  await saveReading();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Records', 'tab');

  expect(screen.getByRole('button', { name: 'Roof · Antenna 1' })).toHaveTextContent(/12:00 · A · 2.*Level/);
});

test.each([
  ['3', 'signal-excellent', 'Signal dial: -78 dBm, Excellent'],
  ['4', 'signal-very-poor', 'Signal dial: -112 dBm, Very Poor'],
] as const)('check %s: %s reads as "%s"', async (_check, scenario, expectedLabel) => {
  await renderTool('Signal', scenario);
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('check 5: 60 samples from -90 to -100 give their statistics and 60 points', async () => {
  await renderTool('Signal', 'signal-trend');
  await advanceTime(59_000);

  expect(screen.getByLabelText('Min -100')).toBeVisible();
  expect(screen.getByLabelText('Max -90')).toBeVisible();
  expect(screen.getByLabelText('Range 10')).toBeVisible();
  expect(String(screen.getByTestId('chart-line').props.d).match(/[ML]/g)).toHaveLength(60);
});

test('check 6: neighbors are listed strongest first', async () => {
  await renderTool('Signal', 'signal-neighbors');
  const [first, second, third] = screen.getAllByLabelText(/^PCI 20\d/);

  expect(first).toHaveTextContent(/-85 dBm/);
  expect(second).toHaveTextContent(/-95 dBm/);
  expect(third).toHaveTextContent(/-105 dBm/);
});

test('check 7: calibrating a raw 60 dB to 63 displays 63 and stores offset 3', async () => {
  const device = await renderTool('Sound', 'sound-60-db');
  await openTool('Calibrate');
  await typeText('Reference meter reading, dB(A)', '63');
  await pressControl('Apply');
  await pressControl('Back');
  await advanceTime(500);
  await saveReading();

  expect(screen.getByLabelText('Sound level dial: 63.0 dB(A)')).toBeVisible();
  expect(readStoredRecords(device)).toMatchObject([{ payload: { dbA: 63, offset: 3 } }]);
});

test('check 8: 0.2° for 2 s within a 0.5° tolerance auto-saves exactly one record', async () => {
  const device = await renderTool('Level', 'level-steady');
  await typeText('Tolerance', '0.5');
  await pressControl('Auto-save', 'switch');
  await advanceTime(2000);
  await advanceTime(5000);

  expect(readStoredRecords(device)).toMatchObject([{ payload: { pitch: 0.2, tolerance: 0.5 } }]);
});

test('check 9: 1013.25 hPa is 0 m and 29.92 inHg', async () => {
  await renderTool('Barometer', 'barometer-sea-level');
  await pressControl('inHg', 'radio');

  expect(screen.getByText('Altitude 0 m')).toBeVisible();
  expect(screen.getByLabelText('29.92 inHg')).toBeVisible();
});

test('check 10: four reads and one timeout give 80% and 130 ms', async () => {
  await renderTool('NFC', 'nfc-four-of-five');
  await pressControl('5×', 'radio');
  await pressControl('Start test');
  await advanceTime(20_000);

  expect(screen.getByLabelText('80% Success rate')).toBeVisible();
  expect(screen.getByLabelText('Average time 130 ms')).toBeVisible();
});

describe('check 11: PNG options', () => {
  async function openSignalRecord() {
    const device = await renderAppWithData({
      records: [buildRecord({ ...SIMULATED_COORDINATES, includeCoordinates: true })],
    });
    // The fake "PNG" lists which of the optional parts the captured view contains.
    device.viewCapturer.captureView = () => {
      const view = queryCaptureView();
      invariant(view, 'No capture view is mounted');
      const parts = ['Last 60 seconds', 'Neighbour cells', '35.68124'].filter((text) =>
        within(view).queryByText(text, { exact: false, hidden: true }),
      );
      return Promise.resolve(new TextEncoder().encode(parts.join(', ')));
    };
    await pressControl('Records', 'tab');
    await pressControl('Unassigned');
    return device;
  }

  test('the image has the chart and the coordinates while both are on', async () => {
    const device = await openSignalRecord();
    await pressControl('Share image');
    await completeCaptures();

    expect(getLastSharedFile(device).text).toBe('Last 60 seconds, Neighbour cells, 35.68124');
  });

  test('the image has neither after both are switched off', async () => {
    const device = await openSignalRecord();
    await pressControl('60-second chart', 'switch');
    await pressControl('GPS coordinates', 'switch');
    await pressControl('Share image');
    await completeCaptures();

    expect(getLastSharedFile(device).text).toBe('Neighbour cells');
  });
});

test('check 12: three selected records export as a ZIP with the CSV, the PDF, the PNGs and records.json', async () => {
  const device = await renderAppWithData({ records: [buildRecord(), buildRecord(), buildRecord()] });
  await pressControl('Records', 'tab');
  await pressControl('Select records');
  await pressControl('Select all');
  await pressControl('Export');
  await pressControl('ZIP evidence bundle', 'radio');
  await pressControl('Export ZIP');
  await completeCaptures();
  await waitFor(() => expect(device.log.sharedFiles).toHaveLength(1), { timeout: 60_000 });

  const zip = await JSZip.loadAsync(getLastSharedFile(device).bytes);
  expect(Object.keys(zip.files).map((path) => path.replace(/.*\./, ''))).toEqual([
    'pdf',
    'csv',
    'json',
    'png',
    'png',
    'png',
  ]);
});
