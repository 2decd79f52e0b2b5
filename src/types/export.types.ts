import type { MeasurementRecord } from './record.types';
import type { Survey } from './survey.types';
import type { Target } from './target.types';

export const EXPORT_FORMATS = ['pdf', 'csv', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** A PDF is built as one string, and a ZIP holds all of its inputs in memory. */
export const MAX_EXPORT_RECORD_COUNTS: Record<ExportFormat, number> = { pdf: 500, csv: 50_000, zip: 500 };

export interface ExportSelection {
  recordIds: string[];
  /** One survey, or the two surveys of a comparison. */
  surveyIds?: string[];
}

/** The content of records.json, without its header. */
export interface Dataset {
  targets: readonly Target[];
  surveys: readonly Survey[];
  records: readonly MeasurementRecord[];
}

export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /** Has no timeout and cannot be cancelled. */
  printHtml: (html: string, layout: PageLayout) => Promise<Uint8Array>;
  /** Deletes every file that printing left in the cache. */
  clearCache: () => void;
}

export interface SelectedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes any copy that the picker made. */
  releaseFile: () => void;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  selectFile: () => Promise<SelectedFile | null>;
}
