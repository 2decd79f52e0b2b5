import { summarizeRecord } from '@/services/record.service';
import type { Reading } from '@/types/record.types';
import type { Survey } from '@/types/survey.types';
import { buildPoints, buildRecord, buildSurvey } from '@dev/data/builders';
import { buildLteReading, buildSignalReading } from '@dev/data/sampleReadings';
import { buildNrCell } from '@dev/signals/cellSnapshots';
import { compareSurveys } from './compareSurveys';
import { buildSurveyResult } from './surveyResult';

const points = buildPoints('1', 4);
const LATER = { startedAt: '2027-02-01T00:00:00.000Z' };

function buildResult(readings: Reading[], overrides: Partial<Survey> = {}, phoneModel = 'Model A') {
  const survey = buildSurvey(points, overrides);
  const records = readings.map((reading, index) =>
    buildRecord({ surveyId: survey.id, targetId: points[index]?.id, phoneModel }, reading),
  );
  return buildSurveyResult(survey, records.map(summarizeRecord), points);
}

function compareRsrp(beforeDbm: (number | null)[], afterDbm: (number | null)[]) {
  return compareSurveys(
    buildResult(afterDbm.map(buildLteReading), LATER),
    buildResult(beforeDbm.map(buildLteReading), { thresholdDbm: -110 }),
  );
}

test('the median of +2, +10, +13 and +30 dB is +11.5 dB', () => {
  expect(compareRsrp([-100, -100, -100, -100], [-70, -98, -87, -90]).medianChangeDb).toBe(11.5);
});

test("both pass rates use the later survey's threshold", () => {
  const { before, after } = compareRsrp([-100, -90], [-95, -80]);
  expect([before.tally.passPct, after.tally.passPct]).toEqual([50, 100]);
});

test('a point without service has no dB change and is not in the median', () => {
  expect(compareRsrp([null, -100], [-80, -90])).toMatchObject({
    changes: [{ changeDb: null }, { changeDb: 10 }],
    medianChangeDb: 10,
  });
});

test('there is no median when no point had service in both surveys', () => {
  expect(compareRsrp([null], [-80]).medianChangeDb).toBeNull();
});

test('covers only the points that were measured in both surveys', () => {
  expect(compareRsrp([-100, -100, -80], [-90, -90])).toMatchObject({
    changes: { length: 2 },
    excludedCount: 2,
    before: { tally: { passPct: 0 } },
  });
});

test('lists failures first', () => {
  const { changes } = compareRsrp([-100, -100, -100], [-80, null, -99]);
  expect(changes.map(({ point }) => point.location)).toEqual(['Point 2', 'Point 3', 'Point 1']);
});

test('names each condition that differs', () => {
  const nrPayload = { ...buildSignalReading([buildNrCell()]).payload, carrier: 'Other Mobile' };
  const comparison = compareSurveys(
    buildResult([buildLteReading(-90)]),
    buildResult([{ kind: 'signal', payload: nrPayload }], LATER, 'Model B'),
  );
  expect(comparison.differingConditions).toEqual(['carrier', 'rat', 'band', 'phoneModel']);
});

test('losing service is not a differing condition', () => {
  expect(compareRsrp([-90], [null]).differingConditions).toEqual([]);
});
