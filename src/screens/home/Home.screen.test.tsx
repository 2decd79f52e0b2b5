import { screen } from '@testing-library/react-native';
import { buildRecord } from '@dev/data/builders';
import { buildLteReading } from '@dev/data/sampleReadings';
import { getControl, pressControl, renderApp, renderAppWithData } from '@test/renderApp';

test('says what to do first on a fresh install', async () => {
  await renderApp('default');
  expect(screen.getByText('Take your first reading')).toBeVisible();
});

test("counts only today's Poor, Very Poor and no-service records as weak", async () => {
  const todayRecords = [-100, -101, -110, null].map((rsrp) => buildRecord({}, buildLteReading(rsrp)));
  const earlierRecord = buildRecord({ takenAt: '2027-01-07T05:00:00.000Z' }, buildLteReading(-120));
  await renderAppWithData({ records: [...todayRecords, earlierRecord] });
  expect(screen.getByLabelText('Weak spots 3')).toBeVisible();
});

test.each(['Signal', 'Barometer'])('greys %s when its hardware is missing', async (toolName) => {
  await renderApp('sensors-missing');
  expect(getControl(toolName)).toBeDisabled();
  expect(getControl(toolName)).toHaveTextContent(/Not available on this device/);
});

test.each([
  ['default', 'Signal'],
  ['sensors-missing', 'Sound'],
] as const)('Quick Measure in %s opens %s', async (scenario, expectedTitle) => {
  await renderApp(scenario);
  await pressControl('Quick Measure');
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});
