import { minBy } from 'es-toolkit';
import { MISSING_VALUE } from '@/lib/format/localizer';
import { joinParts } from '@/lib/format/text';
import { formatDayRange } from '@/lib/records/days';
import { summarizeDays } from '@/lib/records/recordTotals';
import { formatRsrp, listSurveyNotes } from '@/lib/surveys/surveyLabels';
import { getJudgedCell, listMeasurements, type SurveyResult } from '@/lib/surveys/surveyResult';
import { listBuildings } from '@/lib/targets/groupTargets';
import type { MeasurementRecord } from '@/types/record.types';
import { buildMarkup, type Markup } from './markup';
import type { Report, TargetSection } from './report.types';
import {
  renderFields,
  renderNotes,
  renderQualityBar,
  renderRsrp,
  renderStatistics,
  renderTable,
} from './reportParts';

/** The most rows that fit below the cover's summary. A longer table gets its own pages. */
export const MAX_COVER_TARGET_COUNT = 10;

/** targetTable is false when the table does not fit on the cover. */
export function renderCover(
  { records, targets, customer, preparedBy, surveyResults, localizer }: Report,
  targetTable: Markup | false,
): Markup {
  const { t, formatNumber } = localizer;
  const { dayRange } = summarizeDays(records);
  const signals = listSignalCells(records, surveyResults);
  const notes = listSurveyNotes(listMeasurements(surveyResults.flatMap(({ points }) => points)), t);
  const weakestSignal = minBy(signals, ({ rsrp }) => rsrp ?? -Infinity);
  const coverFields = [
    { label: t('export.customer'), value: customer },
    { label: t('export.preparedBy'), value: preparedBy },
  ].filter(({ value }) => value !== '');

  const statistics = renderStatistics([
    { label: t('common.tabs.records'), value: formatNumber(records.length) },
    { label: t('common.tabs.targets'), value: formatNumber(targets.length) },
    { label: t('export.report.signalReadings'), value: formatNumber(signals.length) },
    {
      label: t('export.report.weakest'),
      value: weakestSignal ? formatRsrp(weakestSignal.rsrp, localizer) : MISSING_VALUE,
    },
  ]);

  return buildMarkup`
    <div class="cover">
      <p class="brand">MastMeter</p>
      <h1>${t('export.report.title')}</h1>
      <p class="lead">${listBuildings(targets).join(', ')}</p>
      <p class="lead">${dayRange && formatDayRange(dayRange, localizer)}</p>
      ${coverFields.length > 0 && renderFields(coverFields)}
      ${statistics}
      ${signals.length > 0 && buildMarkup`<h3>${t('export.report.signalQuality')}</h3>${renderQualityBar(signals, t)}`}
      ${renderNotes(notes)}
      ${targetTable}
      <p class="disclaimer">${t('export.report.measuredWithPhone')} ${t('common.referenceNotice')}</p>
    </div>`;
}

export function renderTargetTable(sections: TargetSection[], { surveyResults, localizer }: Report): Markup {
  const { t, formatNumber } = localizer;
  const headers = [
    t('targets.fields.building'),
    t('targets.fields.floor'),
    joinParts(t('targets.fields.location'), t('targets.fields.equipment')),
    t('common.tabs.records'),
    t('export.report.latestRsrp'),
  ];
  const rows = sections.map(({ target, records }) => {
    const latestSignal = listSignalCells(records, surveyResults).at(-1);
    return [
      target?.building ?? t('common.unassigned'),
      target?.floor,
      joinParts(target?.location, target?.equipment),
      formatNumber(records.length),
      latestSignal ? renderRsrp(latestSignal.rsrp, localizer) : MISSING_VALUE,
    ];
  });
  return buildMarkup`<h3>${t('common.tabs.targets')}</h3>${renderTable(headers, rows)}`;
}

/** A survey report summarizes the cells that its surveys judge, so that the cover agrees with their results. */
function listSignalCells(
  records: MeasurementRecord[],
  surveyResults: SurveyResult[],
): { rsrp: number | null }[] {
  const payloads = records.filter((record) => record.kind === 'signal').map((record) => record.payload);
  return surveyResults.length > 0 ? payloads.map((payload) => getJudgedCell(payload)) : payloads;
}
