import type { Device } from '@/types/device.types';
import type { RecordImageRenderer } from '@/types/image.types';
import { createBackupService } from './backup.service';
import { createDataService } from './data.service';
import { createExportService } from './export.service';
import { createImageService } from './image.service';
import { createImportService } from './import.service';
import { createJobRunner } from './jobRunner';
import { createRecordService } from './record.service';
import { createSettingsService } from './settings.service';
import { createShareService } from './share.service';
import { openDatabase } from './storage/database';
import { createSurveyService } from './survey.service';
import { createTargetService } from './target.service';

export type Services = ReturnType<typeof createServices>;

export function createServices(device: Device, imageRenderer: RecordImageRenderer) {
  const { fileStore, pdfPrinter, phoneInfo } = device;
  const database = openDatabase(device.keyValueStore);
  const jobs = createJobRunner();
  const sharing = createShareService(device);
  const settings = createSettingsService(database.jsonStore, device);
  const records = createRecordService(database, device);
  const targets = createTargetService(database, records);
  const surveys = createSurveyService(database, records);
  const images = createImageService({ fileStore, imageRenderer, records, targets, settings, sharing });

  return {
    sharing,
    settings,
    records,
    targets,
    surveys,
    images,
    exports: createExportService({
      pdfPrinter,
      phoneInfo,
      records,
      targets,
      surveys,
      images,
      settings,
      sharing,
      jobs,
    }),
    backup: createBackupService({ database, records, sharing, jobs }),
    imports: createImportService({ database, records, jobs }),
    data: createDataService(database, settings, device),
  };
}
