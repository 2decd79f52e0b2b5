import { screen } from '@testing-library/react-native';
import { buildLteCell, buildNrCell, buildSnapshot } from '@dev/signals/cellSnapshots';
import { readStoredRecords } from '@test/openServices';
import { advanceTime, pressControl, renderTool } from '@test/renderApp';

test.each([
  ['signal-airplane-mode', 'Airplane mode is on', 'airplaneMode'],
  ['signal-no-sim', 'No serving cell', 'network'],
  ['location-off', 'Location is switched off', 'location'],
] as const)('%s shows "%s" and opens the %s settings', async (scenario, expectedTitle, expectedPage) => {
  const device = await renderTool('Signal', scenario);
  await pressControl('Open settings');

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(device.log.openedSettingsPages).toEqual([expectedPage]);
});

test.each(['signal-airplane-mode', 'signal-no-sim', 'signal-query-fails'] as const)(
  '%s cannot be saved',
  async (scenario) => {
    await renderTool('Signal', scenario);
    expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
  },
);

test.each([
  ['signal-no-service', 'noServingCell'],
  ['signal-3g-only', 'unsupportedRat'],
] as const)('%s is saved as a record without an RSRP', async (scenario, noServiceReason) => {
  const device = await renderTool('Signal', scenario);
  await pressControl('Save as no service');
  await pressControl('Save');
  expect(readStoredRecords(device)).toMatchObject([
    { payload: { rsrp: null, qualityBand: 'noService', noServiceReason } },
  ]);
});

test('removes the last value when service is lost', async () => {
  const device = await renderTool('Signal', 'signal-excellent');
  device.simulation.getCellSnapshot = () => buildSnapshot([]);
  await advanceTime(1000);
  expect(screen.queryByLabelText(/^Signal dial/)).toBeNull();
});

test('keeps sampling for the trend during Hold', async () => {
  const device = await renderTool('Signal', 'signal-excellent');
  await pressControl('Hold');
  device.simulation.getCellSnapshot = () => buildSnapshot([buildLteCell({ rsrp: -104 })]);
  await advanceTime(4000);
  await pressControl('Resume');
  expect(screen.getByLabelText('Chart of 5 points, from -104 to -78 dBm')).toBeVisible();
});

test.each([
  ['the ungrouped Cell ID', 'signal-very-poor', 'Cell ID 25600513'],
  ['the eNB and sector on LTE', 'signal-very-poor', 'eNB / Sector 100002 / 1'],
  ['a dash for a missing metric', 'signal-excellent', 'RSSI —'],
  ['the LTE anchor on 5G NSA', {}, /^LTE anchor -\d+ dBm · B3 · PCI 101/],
  ['the interference mark', 'signal-neighbors', /^PCI 202.*Likely interference/],
] as const)('shows %s', async (_description, scenario, expectedLabel) => {
  await renderTool('Signal', scenario);
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('shows the true value below the range of the dial', async () => {
  await renderTool('Signal', { getCellSnapshot: () => buildSnapshot([buildNrCell({ rsrp: -150 })]) });
  expect(screen.getByLabelText('Signal dial: -150 dBm, Very Poor')).toBeVisible();
});

test('shows the age of a measurement older than 10 s', async () => {
  await renderTool('Signal', 'signal-stale');
  expect(screen.getByText('The modem measured this 24 s earlier.')).toBeVisible();
});
