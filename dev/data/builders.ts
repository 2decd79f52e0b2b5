import { KIND_DEFINITIONS } from '@/lib/kinds/kindDefinitions';
import { DEFAULT_ANNOTATIONS } from '@/services/record.service';
import type { MeasurementRecord, Reading, RecordMetadata } from '@/types/record.types';
import type { Survey } from '@/types/survey.types';
import type { Target } from '@/types/target.types';
import { v4 as createUuid } from 'uuid';
import { SAMPLE_READINGS } from './sampleReadings';

const DEFAULT_TIME = '2027-01-08T05:32:05.000Z';

export function buildTarget(overrides: Partial<Target> = {}): Target {
  const fields = {
    building: 'Harbour Tower',
    floor: '12',
    location: 'Roof',
    equipment: 'Antenna 1',
    note: null,
  };
  return { id: createUuid(), ...fields, createdAt: DEFAULT_TIME, updatedAt: DEFAULT_TIME, ...overrides };
}

/** The default is a -78 dBm signal record, taken on January 8, 2027 at 14:32:05 UTC+9. */
export function buildRecord(
  overrides: Partial<RecordMetadata> = {},
  reading: Reading = SAMPLE_READINGS.signal,
): MeasurementRecord {
  return {
    ...reading,
    ...DEFAULT_ANNOTATIONS,
    id: createUuid(),
    category: KIND_DEFINITIONS[reading.kind].category,
    takenAt: DEFAULT_TIME,
    utcOffsetMinutes: 540,
    held: false,
    imagePath: null,
    phoneModel: 'Simulator',
    appVersion: '1.0.0',
    ...overrides,
  };
}

/** An unfinished survey of targets that stands at its first point. */
export function buildSurvey(targets: readonly Target[], overrides: Partial<Survey> = {}): Survey {
  return {
    id: createUuid(),
    building: 'Harbour Tower',
    name: 'Before install',
    startedAt: DEFAULT_TIME,
    thresholdDbm: -95,
    targetIds: targets.map(({ id }) => id),
    currentTargetId: targets[0]?.id ?? null,
    finishedAt: null,
    finalPoints: null,
    ...overrides,
  };
}

export function buildPoints(floor: string, pointCount: number, overrides: Partial<Target> = {}): Target[] {
  return Array.from({ length: pointCount }, (_value, index) =>
    buildTarget({ floor, location: `Point ${index + 1}`, equipment: '', ...overrides }),
  );
}
