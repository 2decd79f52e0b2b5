import type { Localizer } from '@/lib/format/localizer';
import { appendUnit, joinParts } from '@/lib/format/text';
import { classifyRsrp } from '@/lib/signal/quality';
import { compareSurveys, type SurveyComparison } from '@/lib/surveys/compareSurveys';
import {
  describeDifferingConditions,
  describeSurvey,
  describeTally,
  formatBandChange,
  formatChangeDb,
  formatPassRate,
  formatPointName,
  formatPointNumber,
  getVerdict,
  listComparisonNotes,
  listSurveyNotes,
  listTallyCounts,
} from '@/lib/surveys/surveyLabels';
import { isPassing, listMeasurements, tallyPoints, type SurveyResult } from '@/lib/surveys/surveyResult';
import { groupByFloor } from '@/lib/targets/groupTargets';
import { formatFloorHeading } from '@/lib/targets/targetLabels';
import type { SurveyPoint } from '@/types/survey.types';
import { buildMarkup, type Markup } from './markup';
import { renderNotes, renderQualityBar, renderRsrp, renderStatistics, renderTable } from './reportParts';

/** The comparison, when there are two results, and then each survey. */
export function renderSurveys(results: SurveyResult[], localizer: Localizer): Markup {
  const [first, second] = results;
  const comparison = first && second && renderComparison(compareSurveys(first, second), localizer);
  return buildMarkup`${comparison}${results.map((result) => renderSurvey(result, localizer))}`;
}

function renderComparison(comparison: SurveyComparison, localizer: Localizer): Markup {
  const { t, formatNumber } = localizer;
  const { before, after, changes } = comparison;
  const subtitle = joinParts(
    after.survey.building,
    t('surveys.comparison.pointsInBoth', { count: changes.length }),
    t('surveys.walk.threshold', { threshold: formatNumber(comparison.thresholdDbm) }),
  );
  const statistics = renderStatistics([
    ...[before, after].map(({ survey, tally }) => ({
      label: joinParts(survey.name, describeTally(tally, t)),
      value: formatPassRate(tally),
    })),
    {
      label: t('surveys.comparison.medianChange'),
      value: formatChangeDb(comparison.medianChangeDb, localizer),
    },
  ]);
  const rows = changes.map((change) => {
    const verdict = getVerdict(change.isPass, t);
    return [
      formatPointName(change.point, t),
      renderRsrp(change.before.rsrp, localizer),
      renderRsrp(change.after.rsrp, localizer),
      joinParts(appendUnit(formatChangeDb(change.changeDb, localizer), 'dB'), formatBandChange(change)),
      buildMarkup`<b class="${verdict.tone}">${verdict.label}</b>`,
    ];
  });

  return buildMarkup`
    <div class="chapter">
      <h2>${t('surveys.comparison.title')}</h2>
      <p class="muted">${subtitle}</p>
      ${statistics}
      ${renderNotes([describeDifferingConditions(comparison, t), ...listComparisonNotes(comparison, t)])}
      ${[before, after].map(({ survey, measurements }) => buildMarkup`<h3>${survey.name}</h3>${renderQualityBar(measurements, t)}`)}
      <h3>${t('surveys.points')}</h3>
      ${renderTable([t('targets.fields.location'), before.survey.name, after.survey.name, t('surveys.comparison.change'), t('surveys.result')], rows)}
    </div>`;
}

function renderSurvey({ survey, points, tally }: SurveyResult, localizer: Localizer): Markup {
  const { t, formatNumber } = localizer;
  const { thresholdDbm } = survey;
  const subtitle = joinParts(
    describeSurvey(survey, localizer),
    t('surveys.walk.threshold', { threshold: formatNumber(thresholdDbm) }),
  );
  const passRate = { label: t('surveys.passRate'), value: formatPassRate(tally) };
  const floors = groupByFloor(points).map(({ name, items }) => {
    const floorTally = tallyPoints(items, thresholdDbm);
    return buildMarkup`
      <div class="block">
        <h3>${formatFloorHeading(name, t)} <span class="muted">${joinParts(formatPassRate(floorTally), describeTally(floorTally, t))}</span></h3>
        <div class="grid">${items.map((point) => renderPoint(point, thresholdDbm, localizer))}</div>
      </div>`;
  });

  return buildMarkup`
    <div class="chapter">
      <div class="block">
        <h2>${survey.name}</h2>
        <p class="muted">${subtitle}</p>
        ${renderStatistics([passRate, ...listTallyCounts(tally, t)])}
        ${renderNotes([t('export.report.gridLegend'), ...listSurveyNotes(listMeasurements(points), t)])}
        ${floors[0]}
      </div>
      ${floors.slice(1)}
    </div>`;
}

function renderPoint(point: SurveyPoint, thresholdDbm: number, { formatNumber }: Localizer): Markup {
  if (!point.measurement) return buildMarkup`<div><span>${formatPointNumber(point)}</span><b>·</b></div>`;

  const { rsrp } = point.measurement;
  const isFailure = !isPassing(rsrp, thresholdDbm);
  return buildMarkup`
    <div class="${classifyRsrp(rsrp)} ${isFailure && 'failure'}">
      <span>${formatPointNumber(point)} ${isFailure && '×'}</span><b>${formatNumber(rsrp)}</b>
    </div>`;
}
