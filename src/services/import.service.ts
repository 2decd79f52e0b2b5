import { chunk, uniqBy } from 'es-toolkit';
import { AppError } from '@/lib/errors/AppError';
import { parseRecordsFile, parseImportedRecord } from '@/lib/export/recordsFile';
import { getCoordinates } from '@/lib/records/coordinates';
import type { Dataset, SelectedFile } from '@/types/export.types';
import type { MeasurementRecord } from '@/types/record.types';
import { readRecordsFile } from './export/readRecordsFile';
import { JobCancelledError, type Job, type JobOptions, type JobRunner } from './jobRunner';
import type { RecordService } from './record.service';
import type { Database } from './storage/database';
import type { Table } from './storage/table';

/** Each batch updates the screens once. */
const IMPORT_BATCH_SIZE = 250;

export interface ImportPlan {
  /** The entities whose id is not stored yet. */
  additions: Dataset;
  /** Records that are stored without the coordinates that the file has. */
  coordinateSources: MeasurementRecord[];
  skippedCount: number;
}

interface Dependencies {
  database: Database;
  records: RecordService;
  jobs: JobRunner;
}

export function createImportService({ database, records, jobs }: Dependencies) {
  /** Validates the whole file and writes nothing. */
  function planImport(file: SelectedFile, options: JobOptions = {}): Promise<ImportPlan> {
    return jobs.runJob(options, async (job) => {
      await job.reportProgress({ stage: 'reading', doneCount: 0, totalCount: 0 });
      const content = parseRecordsFile(await readRecordsFile(file));
      const fileRecords = await job.mapItems('reading', content.records, parseImportedRecord);

      const additions = {
        targets: filterNewRows(content.targets, database.targets),
        surveys: filterNewRows(content.surveys, database.surveys),
        records: filterNewRows(fileRecords, database.summaries),
      };
      const coordinateSources = fileRecords.filter(hasMissingCoordinates);
      return {
        additions,
        coordinateSources,
        skippedCount: countEntities(content) - countEntities(additions) - coordinateSources.length,
      };
    });
  }

  function hasMissingCoordinates(fileRecord: MeasurementRecord): boolean {
    const summary = records.getSummary(fileRecord.id);
    return summary !== undefined && getCoordinates(summary) === null && getCoordinates(fileRecord) !== null;
  }

  /** Targets are stored before the records that refer to them. An interrupted import can be repeated. */
  async function storeAdditions({ additions, coordinateSources }: ImportPlan, job: Job) {
    database.targets.putRows(filterNewRows(additions.targets, database.targets));
    database.surveys.putRows(filterNewRows(additions.surveys, database.surveys));
    for (const [index, batch] of chunk(additions.records, IMPORT_BATCH_SIZE).entries()) {
      await job.reportProgress({
        stage: 'importing',
        doneCount: index * IMPORT_BATCH_SIZE,
        totalCount: additions.records.length,
      });
      records.addRecords(batch);
    }
    await job.mapItems('importing', coordinateSources, ({ id, lat, lon, accuracyM }) =>
      records.updateRecords([id], { lat, lon, accuracyM }),
    );
  }

  async function applyImport(plan: ImportPlan, options: JobOptions = {}) {
    try {
      await jobs.runJob(options, (job) => storeAdditions(plan, job));
    } catch (error) {
      // Unlike a cancelled export, a cancelled import has changed something, which the user must learn.
      throw error instanceof JobCancelledError
        ? new AppError('importCancelled', 'The import was cancelled')
        : error;
    }
  }

  return { planImport, applyImport };
}

function filterNewRows<Row extends { id: string }>(
  rows: readonly Row[],
  table: Pick<Table<unknown>, 'hasStoredRow'>,
): Row[] {
  return uniqBy(rows, ({ id }) => id).filter(({ id }) => !table.hasStoredRow(id));
}

export function countEntities({
  targets,
  surveys,
  records,
}: Record<keyof Dataset, readonly unknown[]>): number {
  return targets.length + surveys.length + records.length;
}
