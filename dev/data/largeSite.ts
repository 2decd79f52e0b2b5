import { createRecordTime } from '@/lib/records/recordTime';
import type { Dataset } from '@/types/export.types';
import { range } from 'es-toolkit';
import { getNoise } from '../signals/noise';
import { buildRecord, buildTarget } from './builders';
import { buildLteReading, SAMPLE_READINGS } from './sampleReadings';

/** 10,000 records span about a year. */
const RECORD_INTERVAL_MS = 50 * 60_000;

/** One target per 10 records, 50 targets per building. 70% of the records are signal readings. */
export function buildLargeSite(recordCount: number): Dataset {
  const targets = range(Math.ceil(recordCount / 10)).map((index) =>
    buildTarget({
      building: `Site ${Math.floor(index / 50) + 1}`,
      floor: String((index % 10) + 1),
      location: `Room ${index % 50}`,
      equipment: `Rack ${index % 7}`,
    }),
  );
  const readings = [
    ...Object.values(SAMPLE_READINGS),
    ...range(13).map((index) => buildLteReading(Math.round(-94 + 22 * getNoise(index)))),
  ];
  const records = range(recordCount).map((index) =>
    buildRecord(
      {
        ...createRecordTime(new Date(Date.now() - index * RECORD_INTERVAL_MS)),
        targetId: targets[Math.floor(index / 3) % targets.length]?.id,
      },
      readings[(index * 7) % readings.length],
    ),
  );
  return { targets, records, surveys: [] };
}
