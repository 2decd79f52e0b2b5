import { compact, uniq } from 'es-toolkit';
import { AppError } from '@/lib/errors/AppError';
import { createCsvFormatter } from '@/lib/export/createCsvFormatter';
import { assignImagePaths, buildExportBaseName } from '@/lib/export/exportFileNames';
import { RECORDS_FILE_NAME, serializeDataset } from '@/lib/export/recordsFile';
import { getPageLayout } from '@/lib/export/report/getPageLayout';
import type { Report } from '@/lib/export/report/report.types';
import { getLocalizer } from '@/lib/format/localizer';
import { removeHiddenCoordinates } from '@/lib/records/coordinates';
import { compareTimestamps } from '@/lib/records/recordTime';
import type { Device } from '@/types/device.types';
import { MAX_EXPORT_RECORD_COUNTS, type ExportFormat, type ExportSelection } from '@/types/export.types';
import type { ChunkWriter } from '@/types/storage.types';
import { printReport } from './export/printReport';
import { writeZip } from './export/zipArchive';
import type { ImageService } from './image.service';
import type { Job, JobOptions, JobRunner } from './jobRunner';
import type { RecordService } from './record.service';
import type { SettingsService } from './settings.service';
import type { ShareService } from './share.service';
import type { SurveyService } from './survey.service';
import type { TargetService } from './target.service';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  zip: 'application/zip',
};

interface Dependencies extends Pick<Device, 'pdfPrinter' | 'phoneInfo'> {
  records: RecordService;
  targets: TargetService;
  surveys: SurveyService;
  images: ImageService;
  settings: SettingsService;
  sharing: ShareService;
  jobs: JobRunner;
}

export function createExportService({
  pdfPrinter,
  phoneInfo,
  records,
  targets,
  surveys,
  images,
  settings,
  sharing,
  jobs,
}: Dependencies) {
  const textEncoder = new TextEncoder();

  /** Hidden coordinates are removed here, so that no format can show them. */
  async function loadReport({ recordIds, surveyIds = [] }: ExportSelection, job: Job): Promise<Report> {
    const readableRecords = compact(await job.mapItems('reading', recordIds, records.loadRecord));
    const surveyResults = surveyIds.map(surveys.getResult);
    const targetIds = [
      ...readableRecords.map(({ targetId }) => targetId),
      ...surveyResults.flatMap(({ survey }) => survey.targetIds),
    ];
    const { reportCustomer, reportPreparedBy } = settings.store.getState();
    return {
      records: readableRecords
        .map(removeHiddenCoordinates)
        .sort((first, second) => compareTimestamps(first.takenAt, second.takenAt)),
      targets: compact(uniq(targetIds).map(targets.getTarget)),
      surveyResults: surveyResults.sort((first, second) =>
        compareTimestamps(first.survey.startedAt, second.survey.startedAt),
      ),
      customer: reportCustomer,
      preparedBy: reportPreparedBy,
      pageLayout: getPageLayout(phoneInfo.getRegionCode()),
      localizer: getLocalizer(settings.getLanguage()),
    };
  }

  async function buildCsv(report: Report, job: Job, imagePaths?: Map<string, string>): Promise<Uint8Array> {
    const { header, formatRow } = createCsvFormatter(report.localizer);
    const rows = await job.mapItems('writing', report.records, (record) =>
      formatRow({
        record,
        target: targets.getTarget(record.targetId),
        survey: surveys.getSurvey(record.surveyId),
        imagePath: imagePaths?.get(record.id),
      }),
    );
    return textEncoder.encode(header + rows.join(''));
  }

  async function writeEvidenceZip(report: Report, writeChunk: ChunkWriter, job: Job) {
    const baseName = buildExportBaseName(report);
    const imagePaths = assignImagePaths(report);
    const dataset = {
      records: report.records,
      targets: report.targets,
      surveys: report.surveyResults.map(({ survey }) => survey),
    };
    const entries = [
      { path: `${baseName}.pdf`, bytes: await printReport(report, images, pdfPrinter, job) },
      { path: `${baseName}.csv`, bytes: await buildCsv(report, job, imagePaths) },
      { path: RECORDS_FILE_NAME, bytes: textEncoder.encode([...serializeDataset(dataset)].join('')) },
      ...(await job.mapItems('images', [...imagePaths], async ([recordId, path]) => ({
        path,
        bytes: await images.loadImage(recordId),
      }))),
    ];
    await writeZip(entries, writeChunk, job);
  }

  /** Builds the file and opens the share sheet. Records that cannot be read are left out and counted. */
  function exportRecords(
    format: ExportFormat,
    selection: ExportSelection,
    options: JobOptions = {},
  ): Promise<{ skippedCount: number }> {
    return jobs.runJob(options, async (job) => {
      const recordCount = selection.recordIds.length;
      if (recordCount > MAX_EXPORT_RECORD_COUNTS[format]) {
        throw new AppError('tooManyRecords', `${recordCount} records exceed the limit of format ${format}`);
      }

      const report = await loadReport(selection, job);
      await sharing.shareExport(
        `${buildExportBaseName(report)}.${format}`,
        MIME_TYPES[format],
        async (writeChunk) => {
          if (format === 'pdf') writeChunk(await printReport(report, images, pdfPrinter, job));
          if (format === 'csv') writeChunk(await buildCsv(report, job));
          if (format === 'zip') await writeEvidenceZip(report, writeChunk, job);
          job.throwIfCancelled();
        },
      );
      return { skippedCount: recordCount - report.records.length };
    });
  }

  return { exportRecords };
}
