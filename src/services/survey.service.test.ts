import { findCurrentPoint } from '@/lib/surveys/surveyOrder';
import type { Target } from '@/types/target.types';
import { buildPoints, buildSurvey, buildTarget } from '@dev/data/builders';
import { buildLteReading, buildSignalReading } from '@dev/data/sampleReadings';
import { buildLteCell, buildNrCell } from '@dev/signals/cellSnapshots';
import { readStoredRecords, setUpServices } from '@test/openServices';
import { freezeReading } from './freezeReading';

const firstPoint = buildTarget({ floor: '1', location: 'Point 1' });
const secondPoint = buildTarget({ floor: '1', location: 'Point 2' });
const thirdPoint = buildTarget({ floor: '1', location: 'Point 3' });

jest.useFakeTimers();

function setUpSurvey(targets = [firstPoint, secondPoint, thirdPoint]) {
  const survey = buildSurvey(targets);
  const services = setUpServices({ targets, surveys: [survey] });
  return {
    ...services,
    surveyId: survey.id,
    getResult: () => services.surveys.getResult(survey.id),
    measurePoint: (point: Target, rsrp: number | null) => {
      jest.advanceTimersByTime(1000);
      services.surveys.savePoint(survey.id, point.id, freezeReading(buildLteReading(rsrp)));
    },
  };
}

test('a point at the threshold passes and one below it fails', () => {
  const { measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, -95);
  measurePoint(secondPoint, -96);
  measurePoint(thirdPoint, -70);
  expect(getResult().tally).toMatchObject({ passCount: 2, failCount: 1, passPct: 67 });
});

test('one failure among 201 points is not 100%', () => {
  const points = buildPoints('1', 201);
  const { measurePoint, getResult } = setUpSurvey(points);
  points.forEach((point, index) => measurePoint(point, index === 0 ? null : -80));
  expect(getResult().tally.passPct).toBe(99);
});

test('no service is a fail', () => {
  const { measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, null);
  expect(getResult().tally).toMatchObject({ failCount: 1, passPct: 0 });
});

test('a skipped point is neither a pass nor a fail', () => {
  const { surveys, surveyId, measurePoint, getResult } = setUpSurvey();
  surveys.goToNextPoint(surveyId, firstPoint.id);
  measurePoint(secondPoint, -80);
  expect(getResult().tally).toMatchObject({ passPct: 100, unmeasuredCount: 2 });
});

test('the latest reading of a point counts', () => {
  const { measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, -80);
  measurePoint(firstPoint, -110);
  expect(getResult().tally).toMatchObject({ measuredCount: 1, failCount: 1 });
});

test('on 5G NSA the result has the anchor and the record has both', () => {
  const { surveys, surveyId, getResult, device } = setUpSurvey();
  const reading = buildSignalReading([
    buildLteCell({ rsrp: -104 }),
    buildNrCell({ connectionStatus: 'secondary', rsrp: -78 }),
  ]);
  surveys.savePoint(surveyId, firstPoint.id, freezeReading(reading));
  expect(getResult().points[0]?.measurement).toMatchObject({ rsrp: -104, rat: 'LTE', isAnchor: true });
  expect(readStoredRecords(device)).toMatchObject([{ payload: { rsrp: -78, anchor: { rsrp: -104 } } }]);
});

test('a target that is deleted in mid-survey leaves the result', () => {
  const { targets, measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, -110);
  targets.deleteTarget(firstPoint.id, 'unassign');
  expect(getResult().tally).toMatchObject({ measuredCount: 0, unmeasuredCount: 2 });
});

test('the walk continues at the next point when the current target is deleted', () => {
  const { targets, getResult } = setUpSurvey();
  targets.deleteTarget(firstPoint.id, 'delete');
  expect(findCurrentPoint(getResult())?.targetId).toBe(secondPoint.id);
});

test('a target that is moved in mid-survey keeps its reading on the new floor', () => {
  const { targets, measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, -80);
  targets.updateTarget(firstPoint, { ...firstPoint, floor: '5' });
  expect(getResult().points[0]).toMatchObject({ floor: '5', measurement: { rsrp: -80 } });
});

test("moving and deleting targets does not alter a finished survey's result", () => {
  const { surveys, surveyId, targets, measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, -80);
  measurePoint(secondPoint, -110);
  surveys.finishSurvey(surveyId);
  const expectedResult = getResult();
  targets.updateTarget(firstPoint, { ...firstPoint, floor: '5' });
  targets.deleteTarget(secondPoint.id, 'delete');
  expect(getResult()).toEqual(expectedResult);
});

test('undoing the record of a deleted target keeps the current point', () => {
  const { surveys, surveyId, targets, records, measurePoint, getResult } = setUpSurvey();
  measurePoint(firstPoint, -80);
  targets.deleteTarget(firstPoint.id, 'unassign');
  for (const summary of records.store.getState()) surveys.undoSave(surveyId, summary);
  expect(findCurrentPoint(getResult())?.targetId).toBe(secondPoint.id);
});

test('a record from the future is not the last save', () => {
  const { surveys, surveyId, measurePoint } = setUpSurvey();
  measurePoint(firstPoint, -80);
  jest.setSystemTime(Date.now() - 3_600_000);
  expect(surveys.findLastRecord(surveyId)).toBeUndefined();
});

test('deleting a survey keeps its records', () => {
  const { surveys, surveyId, measurePoint, device } = setUpSurvey();
  measurePoint(firstPoint, -80);
  surveys.deleteSurvey(surveyId);
  expect(readStoredRecords(device)).toMatchObject([{ targetId: firstPoint.id }]);
});
