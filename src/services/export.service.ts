import { compact, uniq } from 'es-toolkit';
import { AppError } from '@/lib/errors/AppError';
import { createCsvFormatter } from '@/lib/export/createCsvFormatter';
import { assignImagePaths, buildExportBaseName } from '@/lib/export/exportFileNames';
import { RECORDS_FILE_NAME, serializeDataset } from '@/lib/export/recordsFile';
import type { Report } from '@/lib/export/report/report.types';
import { listMeasurements } from '@/lib/surveys/surveyResult';
import {
  MAX_EXPORT_RECORD_COUNTS,
  type Dataset,
  type ExportFormat,
  type ExportSelection,
  type PdfPrinter,
} from '@/types/export.types';
import type { ChunkWriter } from '@/types/storage.types';
import { loadReport, type ReportSources } from './export/loadReport';
import { createReportPrinter } from './export/reportPrinter';
import { writeZip } from './export/zipArchive';
import type { ImageService } from './image.service';
import type { Job, JobOptions, JobRunner } from './jobRunner';
import type { ShareService } from './share.service';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  zip: 'application/zip',
};

interface Dependencies extends ReportSources {
  pdfPrinter: PdfPrinter;
  images: ImageService;
  sharing: ShareService;
  jobs: JobRunner;
}

export function createExportService({ pdfPrinter, images, sharing, jobs, ...sources }: Dependencies) {
  const { records, targets, surveys } = sources;
  const { printReport } = createReportPrinter(images, pdfPrinter);
  const textEncoder = new TextEncoder();

  /** The stored records that the points of a survey show. */
  function listSurveyRecordIds(surveyId: string): string[] {
    return listMeasurements(surveys.getResult(surveyId).points)
      .map(({ recordId }) => recordId)
      .filter((recordId) => records.getSummary(recordId) !== undefined);
  }

  /** A survey holds the values of its points, so it is included only when all of its records are. */
  function buildDataset(report: Report): Dataset {
    const exportedIds = new Set(report.records.map(({ id }) => id));
    const wholeSurveys = report.surveys.filter(({ id }) =>
      listSurveyRecordIds(id).every((recordId) => exportedIds.has(recordId)),
    );
    const surveyTargets = compact(wholeSurveys.flatMap(({ targetIds }) => targetIds.map(targets.getTarget)));
    return {
      records: report.records,
      targets: uniq([...report.targets, ...surveyTargets]),
      surveys: wholeSurveys,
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
    const dataset = buildDataset(report);
    const entries = [
      { path: `${baseName}.pdf`, bytes: await printReport(report, job) },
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

      const report = await loadReport(format, selection, sources, job);
      await sharing.shareExport(
        `${buildExportBaseName(report)}.${format}`,
        MIME_TYPES[format],
        async (writeChunk) => {
          if (format === 'pdf') writeChunk(await printReport(report, job));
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
