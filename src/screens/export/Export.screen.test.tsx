import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildRecord } from '@dev/data/builders';
import { SAMPLE_READINGS } from '@dev/data/sampleReadings';
import type { Scenario } from '@dev/scenarios';
import {
  advanceTime,
  completeCaptures,
  getControl,
  pressControl,
  renderAppWithData,
  restartApp,
  typeText,
} from '@test/renderApp';

async function openExportScreen() {
  await pressControl('Records', 'tab');
  await pressControl('Export');
}

async function renderExportScreen(scenario: Scenario = {}, recordCount = 2) {
  const device = await renderAppWithData(
    { records: range(recordCount).map(() => buildRecord({}, SAMPLE_READINGS.light)) },
    scenario,
  );
  await openExportScreen();
  return device;
}

test('shows progress', async () => {
  await renderExportScreen();
  await pressControl('Export PDF');
  expect(screen.getByRole('progressbar')).toHaveTextContent('Drawing thumbnails0 of 2');
});

test('Cancel shares nothing and reports no error', async () => {
  const device = await renderExportScreen();
  await pressControl('Export PDF');
  await pressControl('Cancel');
  await completeCaptures();
  expect(device.log.sharedFiles).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each<[Scenario, RegExp]>([
  [{ isDiskFull: true }, /^Storage is full/],
  [{ canPrint: false }, /^Creating the PDF took too long/],
  [{ canShare: false }, /^The file could not be shared/],
])('%j fails with its cause and leaves no file', async (scenario, expectedMessage) => {
  const device = await renderExportScreen(scenario);
  await pressControl('Export PDF');
  await completeCaptures();
  await advanceTime(180_000);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(device.files.size).toBe(0);
});

test('refuses a PDF of 501 records and says how to narrow it', async () => {
  await renderExportScreen({}, 501);
  expect(screen.getByText(/at most 500 records.*filter by date or building/)).toBeVisible();
  expect(getControl('Export PDF')).toBeDisabled();
});

test('remembers the cover fields after a restart', async () => {
  const device = await renderExportScreen();
  await typeText('Customer', 'Harbour Estates');
  await pressControl('Export PDF');
  await completeCaptures();
  await restartApp(device);
  await openExportScreen();
  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Harbour Estates');
});
