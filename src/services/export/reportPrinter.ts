import { fromByteArray } from 'base64-js';
import { noop } from 'es-toolkit';
import { AppError } from '@/lib/errors/AppError';
import { buildReportHtml } from '@/lib/export/report/buildReportHtml';
import { renderRecord } from '@/lib/export/report/renderRecord';
import type { Report } from '@/lib/export/report/report.types';
import type { PdfPrinter } from '@/types/export.types';
import type { ImageService } from '../image.service';
import type { Job } from '../jobRunner';

/** Neither platform reports a print renderer that has crashed. */
const PRINT_TIMEOUT_MS = 180_000;

export function createReportPrinter(images: ImageService, pdfPrinter: PdfPrinter) {
  // A native print continues after its job is cancelled, so the next print waits for it.
  let previousPrint: Promise<void> = Promise.resolve();

  async function printReport(report: Report, job: Job): Promise<Uint8Array> {
    const recordBlocks = await job.mapItems('thumbnails', report.records, async (record) => {
      const thumbnailUri = `data:image/jpeg;base64,${fromByteArray(await images.renderThumbnail(record.id))}`;
      return [record.id, renderRecord(record, thumbnailUri, report)] as const;
    });

    await job.reportProgress({ stage: 'printing', doneCount: 0, totalCount: 0 });
    const html = buildReportHtml(report, new Map(recordBlocks));
    const pdf = previousPrint.then(() => pdfPrinter.printHtml(html, report.pageLayout));
    previousPrint = pdf.then(noop, noop);

    const timeoutError = new AppError('printTimeout', `No PDF within ${PRINT_TIMEOUT_MS} ms`);
    try {
      return await job.waitForResult(pdf, PRINT_TIMEOUT_MS, timeoutError);
    } catch (error) {
      if (error === timeoutError) previousPrint = Promise.resolve();
      throw error;
    }
  }

  return { printReport };
}
