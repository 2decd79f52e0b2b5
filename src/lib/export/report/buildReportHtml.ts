import { group } from 'd3-array';
import type { TFunction } from 'i18next';
import { sortTargets } from '@/lib/targets/groupTargets';
import { getFullTargetLabel } from '@/lib/targets/targetLabels';
import { buildReportStyles } from './buildReportStyles';
import { buildMarkup, type Markup } from './markup';
import { MAX_COVER_TARGET_COUNT, renderCover, renderTargetTable } from './renderCover';
import { renderSurveys } from './renderSurveys';
import type { Report, TargetSection } from './report.types';

/** recordBlocks holds the result of renderRecord by record id. The document refers to no external resource. */
export function buildReportHtml(report: Report, recordBlocks: Map<string, Markup>): string {
  const { localizer } = report;
  const { t } = localizer;
  const sections = buildTargetSections(report);
  const targetTable = renderTargetTable(sections, report);
  const fitsOnCover = sections.length <= MAX_COVER_TARGET_COUNT;

  return buildMarkup`<!DOCTYPE html>
    <html lang="${localizer.language}">
      <head>
        <meta charset="utf-8">
        <title>${t('export.report.title')}</title>
        <style>${{ source: buildReportStyles(report.pageLayout) }}</style>
      </head>
      <body>
        ${renderCover(report, fitsOnCover && targetTable)}
        <div class="page">
          ${renderSurveys(report.surveyResults, localizer)}
          ${!fitsOnCover && targetTable}
          ${sections.map((section) => renderSection(section, recordBlocks, t))}
        </div>
      </body>
    </html>`.source;
}

/** In building and floor order, with Unassigned last. */
function buildTargetSections({ records, targets }: Report): TargetSection[] {
  const targetsById = new Map<string | null, (typeof targets)[number]>(
    targets.map((target) => [target.id, target]),
  );
  const recordsByTarget = group(records, (record) => targetsById.get(record.targetId));
  return [...sortTargets(targets), undefined]
    .map((target) => ({ target, records: recordsByTarget.get(target) ?? [] }))
    .filter((section) => section.records.length > 0);
}

/** The heading shares a block with the first record, so it never stands alone at the foot of a page. */
function renderSection(
  { target, records }: TargetSection,
  recordBlocks: Map<string, Markup>,
  t: TFunction,
): Markup[] {
  const { title, subtitle } = getFullTargetLabel(target, t);
  const heading = buildMarkup`<div class="heading"><h2>${title}</h2><p class="muted">${subtitle}</p></div>`;
  return records.map(
    (record, index) =>
      buildMarkup`<div class="block">${index === 0 && heading}${recordBlocks.get(record.id)}</div>`,
  );
}
