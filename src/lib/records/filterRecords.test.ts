import { summarizeRecord } from '@/services/record.service';
import type { MeasurementRecord } from '@/types/record.types';
import { buildRecord, buildTarget } from '@dev/data/builders';
import { SAMPLE_READINGS } from '@dev/data/sampleReadings';
import { buildTimeline } from './buildTimeline';
import { EMPTY_FILTER, filterRecords, type RecordFilter } from './filterRecords';

const tower = buildTarget({ building: 'harbour tower' });
const depot = buildTarget({ building: 'East Depot' });

function listMatchingNotes(
  records: MeasurementRecord[],
  filter: Partial<RecordFilter>,
  today = '2027-01-08',
) {
  return filterRecords(
    records.map(summarizeRecord),
    { ...EMPTY_FILTER, ...filter },
    [tower, depot],
    today,
  ).map(({ note }) => note);
}

test.each<[Partial<RecordFilter>, string[]]>([
  [{ category: 'signal' }, ['tower']],
  [{ category: 'sensors' }, ['no target', 'missing target']],
  [{ category: 'rfnfc' }, ['depot']],
  [{ category: 'unassigned' }, ['no target', 'missing target']],
  [{ building: 'Harbour Tower' }, ['tower']],
])('%j matches %j', (filter, expectedNotes) => {
  const records = [
    buildRecord({ note: 'tower', targetId: tower.id }),
    buildRecord({ note: 'depot', targetId: depot.id }, SAMPLE_READINGS.nfc),
    buildRecord({ note: 'no target' }, SAMPLE_READINGS.light),
    buildRecord({ note: 'missing target', targetId: buildTarget().id }, SAMPLE_READINGS.sound),
  ];
  expect(listMatchingNotes(records, filter)).toEqual(expectedNotes);
});

test('the 23-hour day of a daylight-saving change in New York includes both of its ends', () => {
  const records = [
    buildRecord({ note: 'day before', takenAt: '2027-03-14T04:59:59.000Z', utcOffsetMinutes: -300 }),
    buildRecord({ note: 'first second', takenAt: '2027-03-14T05:00:00.000Z', utcOffsetMinutes: -300 }),
    buildRecord({ note: 'last second', takenAt: '2027-03-15T03:59:59.000Z', utcOffsetMinutes: -240 }),
    buildRecord({ note: 'day after', takenAt: '2027-03-15T04:00:00.000Z', utcOffsetMinutes: -240 }),
  ];
  expect(listMatchingNotes(records, { dates: 'today' }, '2027-03-14')).toEqual([
    'first second',
    'last second',
  ]);
});

test('the timeline has each day once, latest first, when offsets interleave the days', () => {
  const records = [
    buildRecord({ takenAt: '2027-01-08T20:00:00.000Z', utcOffsetMinutes: -180 }),
    buildRecord({ takenAt: '2027-01-08T19:00:00.000Z', utcOffsetMinutes: 540 }),
    buildRecord({ takenAt: '2027-01-08T18:00:00.000Z', utcOffsetMinutes: -180 }),
  ];
  const dayItems = buildTimeline(records.map(summarizeRecord)).filter(({ type }) => type === 'day');
  expect(dayItems.map(({ key }) => key)).toEqual(['2027-01-09', '2027-01-08']);
});
