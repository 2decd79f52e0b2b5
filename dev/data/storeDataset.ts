import { createRecordService } from '@/services/record.service';
import { openDatabase } from '@/services/storage/database';
import type { Device } from '@/types/device.types';
import type { Dataset } from '@/types/export.types';

/** Writes dataset through the production storage code. */
export function storeDataset(device: Device, { targets = [], surveys = [], records = [] }: Partial<Dataset>) {
  const database = openDatabase(device.keyValueStore);
  database.targets.putRows(targets);
  database.surveys.putRows(surveys);
  createRecordService(database, device).addRecords(records);
}
