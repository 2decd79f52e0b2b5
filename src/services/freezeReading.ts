import { v4 as createUuid } from 'uuid';
import { createRecordTime } from '@/lib/records/recordTime';
import type { FrozenReading, Reading } from '@/types/record.types';

/** Gives reading its record id and its time, which is heldAt for a held reading and otherwise now. */
export function freezeReading(reading: Reading, heldAt?: Date): FrozenReading {
  return {
    ...reading,
    ...createRecordTime(heldAt ?? new Date()),
    id: createUuid(),
    held: heldAt !== undefined,
  };
}
