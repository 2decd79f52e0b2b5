import { compareTimestamps } from '@/lib/records/recordTime';
import { recordSummarySchema } from '@/types/record.types';
import type { KeyValueStore } from '@/types/storage.types';
import { surveySchema } from '@/types/survey.types';
import { targetSchema } from '@/types/target.types';
import { openJsonStore } from './jsonStore';
import { openTable } from './table';

export type Database = ReturnType<typeof openDatabase>;

/** Loads what lists need. Every table is sorted newest first. */
export function openDatabase(keyValueStore: KeyValueStore) {
  const jsonStore = openJsonStore(keyValueStore);
  return {
    jsonStore,
    targets: openTable(jsonStore, {
      keyPrefix: 'target:',
      schema: targetSchema,
      compareRows: (first, second) => compareTimestamps(second.createdAt, first.createdAt),
    }),
    summaries: openTable(jsonStore, {
      keyPrefix: 'record:',
      schema: recordSummarySchema,
      compareRows: (first, second) => compareTimestamps(second.takenAt, first.takenAt),
    }),
    surveys: openTable(jsonStore, {
      keyPrefix: 'survey:',
      schema: surveySchema,
      compareRows: (first, second) => compareTimestamps(second.startedAt, first.startedAt),
    }),
  };
}
