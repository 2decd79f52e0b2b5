import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { buildRecord, buildTarget } from '@dev/data/builders';
import { buildSelectedFile, getLastSharedFile, readStoredRecords } from '@test/openServices';
import {
  getControl,
  openTool,
  pressControl,
  renderApp,
  renderAppWithData,
  restartApp,
  typeText,
} from '@test/renderApp';

const record = buildRecord();

async function openSettings() {
  const device = await renderAppWithData({ targets: [buildTarget()], records: [record] });
  await pressControl('Settings', 'tab');
  return device;
}

test('the language follows the phone until one is selected', async () => {
  await renderApp({ languageTags: ['fr-FR', 'pt-PT'] });
  expect(screen.getByText('Medição rápida')).toBeVisible();
});

test('a selected language applies at once', async () => {
  await openSettings();
  await pressControl('Language');
  await pressControl('日本語', 'radio');
  expect(screen.getByText('気圧の単位')).toBeVisible();
});

test('a selected appearance applies at once', async () => {
  await openSettings();
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');
  expect(Uniwind.currentTheme).toBe('dark');
});

test('the steady time applies in Level', async () => {
  await openSettings();
  await typeText('Steady time', '3,5');
  await pressControl('Home', 'tab');
  await openTool('Level');
  expect(screen.getByText('After 3.5 s within tolerance')).toBeVisible();
});

test('a setting survives a restart', async () => {
  const device = await openSettings();
  await pressControl('Pressure unit');
  await pressControl('kPa', 'radio');
  await restartApp(device);
  await pressControl('Settings', 'tab');
  expect(getControl('Pressure unit')).toHaveTextContent(/kPa/);
});

test('"Delete all data" confirms with counts', async () => {
  await openSettings();
  await pressControl('Delete all data');
  expect(screen.getByText(/^1 record · 1 target.*for good/s)).toBeVisible();
});

test('a backup restores the records after "Delete all data"', async () => {
  const device = await openSettings();
  await pressControl('Back up and import');
  await pressControl('Back up now');
  device.filePicker.selectFile = () => Promise.resolve(buildSelectedFile(getLastSharedFile(device).bytes));
  await pressControl('Back');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await pressControl('Back up and import');
  await pressControl('Choose a file');
  await pressControl('Import');
  expect(readStoredRecords(device)).toEqual([record]);
});

test('a foreign file is refused with its cause', async () => {
  const device = await openSettings();
  device.filePicker.selectFile = () => Promise.resolve(buildSelectedFile('name,rsrp'));
  await pressControl('Back up and import');
  await pressControl('Choose a file');
  expect(screen.getByRole('alert')).toHaveTextContent(/^This is not a MastMeter backup/);
});
