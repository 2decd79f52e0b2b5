import { fromByteArray } from 'base64-js';
import { AppError } from '@/lib/errors/AppError';
import { buildReportHtml } from '@/lib/export/report/buildReportHtml';
import { renderRecord } from '@/lib/export/report/renderRecord';
import type { Report } from '@/lib/export/report/report.types';
import type { PdfPrinter } from '@/types/export.types';
import type { ImageService } from '../image.service';
import type { Job } from '../jobRunner';

/** Neither platform reports a print renderer that has died. */
const PRINT_TIMEOUT_MS = 180_000;

export async function printReport(
  report: Report,
  images: ImageService,
  pdfPrinter: PdfPrinter,
  job: Job,
): Promise<Uint8Array> {
  const recordBlocks = await job.mapItems('thumbnails', report.records, async (record) => {
    const thumbnailUri = `data:image/jpeg;base64,${fromByteArray(await images.renderThumbnail(record.id))}`;
    return [record.id, renderRecord(record, thumbnailUri, report)] as const;
  });

  await job.reportProgress({ stage: 'printing', doneCount: 0, totalCount: 0 });
  const html = buildReportHtml(report, new Map(recordBlocks));
  const pdf = pdfPrinter.printHtml(html, report.pageLayout);
  return job.waitForResult(
    pdf,
    PRINT_TIMEOUT_MS,
    new AppError('printTimeout', `No PDF within ${PRINT_TIMEOUT_MS} ms`),
  );
}
