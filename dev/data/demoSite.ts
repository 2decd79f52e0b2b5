import { createRecordTime } from '@/lib/records/recordTime';
import { buildSurveyResult } from '@/lib/surveys/surveyResult';
import { summarizeRecord } from '@/services/record.service';
import type { Dataset } from '@/types/export.types';
import type { Reading, RecordMetadata } from '@/types/record.types';
import type { Target } from '@/types/target.types';
import { subMinutes } from 'date-fns/subMinutes';
import { SIMULATED_COORDINATES } from '../fakeLocationProvider';
import { simulateCellSnapshot } from '../signals/cellSnapshots';
import { buildPoints, buildRecord, buildSurvey, buildTarget } from './builders';
import { buildLteReading, buildSignalReading, SAMPLE_READINGS } from './sampleReadings';

const MINUTES_PER_DAY = 1440;

// Floor 1, then floor 2. Null is no service.
const RSRP_BEFORE_DBM = [
  ...[-93, -101, -99, -104, -108, -89, -97, -106],
  null,
  ...[-103, -91, -94, -100, -105, -114, -102, -95, -104, -98, -111],
];
const RSRP_AFTER_DBM = [
  ...[-74, -79, -83, -88, -92, -77, -81, -86],
  null,
  ...[-90, -72, -76, -80, -85, -103, -89, -82, -78, -84, -91],
];

function getPastTime(minutesAgo: number) {
  return createRecordTime(subMinutes(new Date(), minutesAgo));
}

function buildVisitRecord(
  target: Target | null,
  minutesAgo: number,
  reading: Reading,
  overrides: Partial<RecordMetadata> = {},
) {
  return buildRecord({ targetId: target?.id ?? null, ...getPastTime(minutesAgo), ...overrides }, reading);
}

function buildFinishedSurvey(name: string, points: Target[], rsrpValues: (number | null)[], daysAgo: number) {
  const minutesAgo = daysAgo * MINUTES_PER_DAY;
  const survey = buildSurvey(points, {
    name,
    startedAt: getPastTime(minutesAgo).takenAt,
    currentTargetId: null,
  });
  const records = points.map((point, index) =>
    buildVisitRecord(point, minutesAgo - index, buildLteReading(rsrpValues[index] ?? null), {
      surveyId: survey.id,
    }),
  );
  const finalPoints = buildSurveyResult(survey, records.map(summarizeRecord), points).points;
  return {
    survey: { ...survey, finalPoints, finishedAt: getPastTime(minutesAgo - points.length).takenAt },
    records,
  };
}

/** Two buildings, a visit with every tool, and a survey before and after a repeater install. */
export function buildDemoSite(): Dataset {
  const createdAt = getPastTime(10 * MINUTES_PER_DAY).takenAt;
  const antenna = buildTarget({ createdAt, note: 'North-east corner. Key at reception.' });
  const spareAntenna = buildTarget({ createdAt, equipment: 'Antenna 2' });
  const rack = buildTarget({ createdAt, floor: 'B1', location: 'Plant room', equipment: 'Rack 4' });
  const repeater = buildTarget({ createdAt, floor: 'B1', location: 'Car park', equipment: 'Repeater' });
  const doorReader = buildTarget({
    createdAt,
    building: 'East Depot',
    floor: '1',
    location: 'Lobby',
    equipment: 'Door reader',
  });
  const points = [...buildPoints('1', 10, { createdAt }), ...buildPoints('2', 10, { createdAt })];
  const before = buildFinishedSurvey('Before install', points, RSRP_BEFORE_DBM, 6);
  const after = buildFinishedSurvey('After install', points, RSRP_AFTER_DBM, 3);

  const visitRecords = [
    buildVisitRecord(antenna, 1, buildSignalReading(simulateCellSnapshot(2).cells), {
      ...SIMULATED_COORDINATES,
      includeCoordinates: true,
      held: true,
      note: 'Donor antenna realigned to 40°.',
    }),
    buildVisitRecord(antenna, 3, SAMPLE_READINGS.level),
    buildVisitRecord(antenna, 4, SAMPLE_READINGS.barometer),
    buildVisitRecord(rack, 15, SAMPLE_READINGS.sound, {
      note: 'Fan tray 2 rattles. Replace at the next visit.',
    }),
    buildVisitRecord(rack, 17, SAMPLE_READINGS.vibration),
    buildVisitRecord(rack, 19, buildLteReading(-112)),
    buildVisitRecord(repeater, 26, buildLteReading(-96)),
    buildVisitRecord(doorReader, MINUTES_PER_DAY, SAMPLE_READINGS.nfc),
    buildVisitRecord(null, MINUTES_PER_DAY + 25, SAMPLE_READINGS.light),
  ];

  return {
    targets: [antenna, spareAntenna, rack, repeater, doorReader, ...points],
    surveys: [before.survey, after.survey],
    records: [...visitRecords, ...before.records, ...after.records],
  };
}

/** The demo site with the last three points of its second survey still to measure. */
export function buildSiteWithOpenSurvey(): Dataset {
  const { targets, surveys, records } = buildDemoSite();
  const openSurvey = { finishedAt: null, finalPoints: null, currentTargetId: targets.at(-3)?.id ?? null };
  return {
    targets,
    records: records.slice(0, -3),
    surveys: surveys.map((survey, index) => (index === 0 ? survey : { ...survey, ...openSurvey })),
  };
}
