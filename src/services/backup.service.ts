import { compact } from 'es-toolkit';
import { AppError } from '@/lib/errors/AppError';
import { MAX_IMPORT_BYTES, RECORDS_FILE_NAME, serializeDataset } from '@/lib/export/recordsFile';
import type { JobOptions, JobRunner } from './jobRunner';
import type { RecordService } from './record.service';
import type { ShareService } from './share.service';
import type { Database } from './storage/database';

interface Dependencies {
  database: Database;
  records: RecordService;
  sharing: ShareService;
  jobs: JobRunner;
}

export function createBackupService({ database, records, sharing, jobs }: Dependencies) {
  /** Shares one records.json with everything, hidden coordinates included. Unreadable records are counted. */
  function shareBackup(options: JobOptions = {}): Promise<{ skippedCount: number }> {
    return jobs.runJob(options, async (job) => {
      const summaries = records.store.getState();
      const dataset = {
        targets: database.targets.store.getState(),
        surveys: database.surveys.store.getState(),
        records: compact(await job.mapItems('reading', summaries, ({ id }) => records.loadRecord(id))),
      };

      await sharing.shareExport(RECORDS_FILE_NAME, 'application/json', async (writeChunk) => {
        let sizeBytes = 0;
        for (const text of serializeDataset(dataset)) {
          const bytes = new TextEncoder().encode(text);
          sizeBytes += bytes.length;
          if (sizeBytes > MAX_IMPORT_BYTES)
            throw new AppError('backupTooLarge', `The backup exceeds ${MAX_IMPORT_BYTES} bytes`);
          writeChunk(bytes);
          await job.reportProgress({ stage: 'writing', doneCount: 0, totalCount: 0 });
        }
      });
      return { skippedCount: summaries.length - dataset.records.length };
    });
  }

  return { shareBackup };
}
