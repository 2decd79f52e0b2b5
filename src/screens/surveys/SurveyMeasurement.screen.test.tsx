import { screen } from '@testing-library/react-native';
import type { RawCell } from '@/types/cellSnapshot.types';
import { buildPoints, buildSurvey } from '@dev/data/builders';
import { buildLteCell, buildNrCell, buildSnapshot } from '@dev/signals/cellSnapshots';
import { readStoredRecords } from '@test/openServices';
import {
  advanceTime,
  getControl,
  pressControl,
  renderApp,
  renderAppWithData,
  restartApp,
  typeText,
} from '@test/renderApp';

const points = buildPoints('2', 3);
const survey = buildSurvey(points);

async function continueSurvey(cells: RawCell[] = [buildLteCell({ rsrp: -85 })]) {
  const device = await renderAppWithData(
    { targets: points, surveys: [survey] },
    { getCellSnapshot: () => buildSnapshot(cells) },
  );
  await pressControl('Continue survey');
  return device;
}

function getCurrentPointHeading() {
  return screen.getByRole('heading', { name: /^Floor 2 · Point/ });
}

test('"Save & next" saves and advances in one tap', async () => {
  const device = await continueSurvey();
  await pressControl('Save & next');
  expect(readStoredRecords(device)).toMatchObject([{ surveyId: survey.id, targetId: points[0]?.id }]);
  expect(getCurrentPointHeading()).toHaveTextContent(/Point 2/);
});

test('waits for a measurement that the modem took after the previous save', async () => {
  await continueSurvey([buildLteCell({ ageMs: 2500 })]);
  await pressControl('Save & next');
  await advanceTime(2000);
  expect(getControl('Waiting for a new reading')).toBeDisabled();
  await advanceTime(1000);
  expect(getControl('Save & next')).toBeEnabled();
});

test('with no service, waits 10 s from the previous save', async () => {
  await continueSurvey([]);
  await pressControl('Save & next');
  await advanceTime(9000);
  expect(getControl('New reading in 1 s')).toBeDisabled();
  await advanceTime(1000);
  expect(getControl('Save & next')).toBeEnabled();
});

test("a point's statistics cover only the time since the previous save", async () => {
  const device = await continueSurvey([buildLteCell({ rsrp: -70 })]);
  await advanceTime(5000);
  await pressControl('Save & next');
  device.simulation.getCellSnapshot = () => buildSnapshot([buildLteCell({ rsrp: -100 })]);
  await advanceTime(3000);
  await pressControl('Save & next');
  expect(readStoredRecords(device)[0]).toMatchObject({
    payload: { max: -100, trend: [{ t: -2 }, { t: -1 }, { t: 0 }] },
  });
});

test('on 5G NSA, judges the LTE anchor and says so', async () => {
  await continueSurvey([
    buildLteCell({ rsrp: -104 }),
    buildNrCell({ connectionStatus: 'secondary', rsrp: -78 }),
  ]);
  expect(screen.getByText('Fail')).toBeVisible();
  expect(screen.getByText(/^On 5G NSA the LTE anchor is judged/)).toBeVisible();
});

test("shows the point's value in the previous survey", async () => {
  await renderApp('demo-open-survey');
  await pressControl('Continue survey');
  expect(screen.getByText('-104 dBm')).toBeVisible();
});

test('jumps to any point', async () => {
  await continueSurvey();
  await pressControl('Change');
  await pressControl('Floor 2 · Point 3', 'radio');
  expect(getCurrentPointHeading()).toHaveTextContent(/Point 3/);
});

test('Undo deletes the last record and returns to its point', async () => {
  const device = await continueSurvey();
  await pressControl('Save & next');
  await pressControl('Undo the last save');
  await pressControl('Undo');
  expect(readStoredRecords(device)).toEqual([]);
  expect(getCurrentPointHeading()).toHaveTextContent(/Point 1/);
});

test('resumes where it stopped after a restart', async () => {
  const device = await continueSurvey();
  await pressControl('Save & next');
  await pressControl('Skip');
  await restartApp(device);
  await pressControl('Continue survey');
  expect(getCurrentPointHeading()).toHaveTextContent(/Point 3/);
});

describe('the result', () => {
  beforeEach(async () => {
    await continueSurvey();
    await pressControl('Save & next');
    await pressControl('Show the result');
  });

  test('shows the unmeasured count beside the rate', () => {
    expect(screen.getByLabelText(/^100% of measured points/)).toBeVisible();
    expect(screen.getByLabelText('Not measured 2')).toBeVisible();
  });

  test('opens the record of a point', async () => {
    await pressControl('Floor 2 · Point 1: -85 dBm · Pass');
    expect(screen.getByLabelText('Survey Before install')).toBeVisible();
  });

  test('renames the survey', async () => {
    await pressControl('Rename survey');
    await typeText('Name', 'Baseline');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Baseline' })).toBeVisible();
  });
});
