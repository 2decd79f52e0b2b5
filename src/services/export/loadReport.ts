import { compact, uniq } from 'es-toolkit';
import { getPageLayout } from '@/lib/export/report/getPageLayout';
import type { Report } from '@/lib/export/report/report.types';
import { getLocalizer } from '@/lib/format/localizer';
import { removeHiddenCoordinates } from '@/lib/records/coordinates';
import { compareTimestamps } from '@/lib/records/recordTime';
import type { PhoneInfo } from '@/types/device.types';
import type { ExportFormat, ExportSelection } from '@/types/export.types';
import type { MeasurementRecord } from '@/types/record.types';
import type { Job } from '../jobRunner';
import type { RecordService } from '../record.service';
import type { SettingsService } from '../settings.service';
import type { SurveyService } from '../survey.service';
import type { TargetService } from '../target.service';

export interface ReportSources {
  records: RecordService;
  targets: TargetService;
  surveys: SurveyService;
  settings: SettingsService;
  phoneInfo: PhoneInfo;
}

/** Leaves out unreadable records and hidden coordinates. */
export async function loadReport(
  format: ExportFormat,
  { recordIds, surveyIds = [] }: ExportSelection,
  { records, targets, surveys, settings, phoneInfo }: ReportSources,
  job: Job,
): Promise<Report> {
  function loadRecord(recordId: string): MeasurementRecord | undefined {
    const record = records.loadRecord(recordId);
    return record && removeHiddenCoordinates(format === 'csv' ? removeTrend(record) : record);
  }

  const readableRecords = compact(await job.mapItems('reading', recordIds, loadRecord));
  const { reportCustomer, reportPreparedBy } = settings.store.getState();
  return {
    records: readableRecords.sort((first, second) => compareTimestamps(first.takenAt, second.takenAt)),
    targets: compact(uniq(readableRecords.map(({ targetId }) => targetId)).map(targets.getTarget)),
    surveys: compact(uniq(readableRecords.map(({ surveyId }) => surveyId)).map(surveys.getSurvey)),
    surveyResults: surveyIds
      .map(surveys.getResult)
      .sort((first, second) => compareTimestamps(first.survey.startedAt, second.survey.startedAt)),
    customer: reportCustomer,
    preparedBy: reportPreparedBy,
    pageLayout: getPageLayout(phoneInfo.getRegionCode()),
    localizer: getLocalizer(settings.getLanguage()),
  };
}

/** A CSV has no trend column, and trends are most of the memory that 50,000 records take. */
function removeTrend(record: MeasurementRecord): MeasurementRecord {
  return record.kind === 'signal' ? { ...record, payload: { ...record.payload, trend: [] } } : record;
}
