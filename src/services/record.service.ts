import { KIND_DEFINITIONS } from '@/lib/kinds/kindDefinitions';
import type { Device } from '@/types/device.types';
import {
  recordSchema,
  recordSummarySchema,
  type FrozenReading,
  type MeasurementRecord,
  type RecordAnnotations,
  type RecordSummary,
} from '@/types/record.types';
import type { Database } from './storage/database';
import { IMAGES_DIRECTORY } from './storage/directories';

const PAYLOAD_KEY_PREFIX = 'payload:';

export const DEFAULT_ANNOTATIONS: RecordAnnotations = {
  targetId: null,
  surveyId: null,
  note: null,
  lat: null,
  lon: null,
  accuracyM: null,
  includeChart: true,
  includeNeighbors: true,
  includeCoordinates: false,
};

export type RecordService = ReturnType<typeof createRecordService>;

/** A record is two keys. Its summary makes it exist, so the summary is written last and deleted first. */
export function createRecordService(
  { jsonStore, summaries }: Database,
  { fileStore, phoneInfo }: Pick<Device, 'fileStore' | 'phoneInfo'>,
) {
  /** Returns undefined when the record does not exist or its payload is unreadable. */
  function loadRecord(recordId: string): MeasurementRecord | undefined {
    const summary = summaries.getRow(recordId);
    if (!summary) return undefined;
    return jsonStore.readValue(PAYLOAD_KEY_PREFIX + recordId, (payload) =>
      recordSchema.parse({ ...summary, payload }),
    );
  }

  /** Skips each record whose id is already stored. */
  function addRecords(records: readonly MeasurementRecord[]) {
    const newRecords = records
      .filter(({ id }) => !summaries.hasStoredRow(id))
      .map((record) => recordSchema.parse(record));
    try {
      for (const { id, payload } of newRecords) jsonStore.writeValue(PAYLOAD_KEY_PREFIX + id, payload);
      summaries.putRows(newRecords.map(summarizeRecord));
    } catch (error) {
      // A payload without a summary is unreachable and would only take up space.
      for (const { id } of newRecords) {
        if (!summaries.hasStoredRow(id)) jsonStore.deleteValue(PAYLOAD_KEY_PREFIX + id);
      }
      throw error;
    }
  }

  function saveReading(reading: FrozenReading, annotations: Partial<RecordAnnotations>) {
    addRecords([
      {
        ...reading,
        ...DEFAULT_ANNOTATIONS,
        ...annotations,
        category: KIND_DEFINITIONS[reading.kind].category,
        imagePath: null,
        phoneModel: phoneInfo.model,
        appVersion: phoneInfo.appVersion,
      },
    ]);
  }

  function updateRecords(recordIds: readonly string[], changes: Partial<RecordAnnotations>) {
    deleteImages(recordIds);
    summaries.putRows(
      getSummaries(recordIds).map((summary) => ({ ...summary, ...changes, imagePath: null })),
    );
  }

  function replaceImagePath(recordId: string, imagePath: string) {
    deleteImages([recordId]);
    summaries.putRows(getSummaries([recordId]).map((summary) => ({ ...summary, imagePath })));
  }

  function deleteRecords(recordIds: readonly string[]) {
    deleteImages(recordIds);
    summaries.deleteRows(recordIds);
    for (const recordId of recordIds) jsonStore.deleteValue(PAYLOAD_KEY_PREFIX + recordId);
  }

  function deleteImages(recordIds: readonly string[]) {
    for (const { id, imagePath } of getSummaries(recordIds)) {
      if (imagePath !== null) fileStore.deleteDirectory(`${IMAGES_DIRECTORY}/${id}`);
    }
  }

  function getSummaries(recordIds: readonly string[]): RecordSummary[] {
    return recordIds.map(summaries.getRow).filter((summary) => summary !== undefined);
  }

  return {
    /** Summaries, newest first. */
    store: summaries.store,
    getSummary: summaries.getRow,
    getSummaries,
    loadRecord,
    addRecords,
    saveReading,
    updateRecords,
    replaceImagePath,
    deleteRecords,
    deleteImages,
  };
}

/** The schema reduces preview to the listed fields. A new record has no image on this phone. */
export function summarizeRecord(record: MeasurementRecord): RecordSummary {
  return recordSummarySchema.parse({ ...record, preview: record.payload, imagePath: null });
}
