import { compact, uniqBy } from 'es-toolkit';
import type { RecordSummary } from '@/types/record.types';
import type { PointMeasurement, Survey, SurveyPoint } from '@/types/survey.types';
import type { Target } from '@/types/target.types';

type SignalSummary = Extract<RecordSummary, { kind: 'signal' }>;

export interface Tally {
  passCount: number;
  failCount: number;
  measuredCount: number;
  unmeasuredCount: number;
  /** A whole percentage of the measured points. Null when there is none. */
  passPct: number | null;
}

export interface SurveyResult {
  survey: Survey;
  /** In walking order. */
  points: SurveyPoint[];
  tally: Tally;
}

/** No service is a fail. */
export function isPassing(rsrpDbm: number | null, thresholdDbm: number): boolean {
  return rsrpDbm !== null && rsrpDbm >= thresholdDbm;
}

/** On 5G NSA a survey judges the LTE anchor, because NR attaches only while data flows. */
export function getJudgedCell<Cell, Anchor>(cell: Cell & { anchor: Anchor | null }): Cell | Anchor {
  return cell.anchor ?? cell;
}

/** summaries is sorted newest first, and so is the result. */
function filterSurveyRecords(summaries: readonly RecordSummary[], surveyId: string): SignalSummary[] {
  return summaries
    .filter((summary) => summary.kind === 'signal')
    .filter((summary) => summary.surveyId === surveyId);
}

/** Until the survey is finished, its points follow their targets, and a deleted target leaves the survey. */
export function buildSurveyResult(
  survey: Survey,
  summaries: readonly RecordSummary[],
  targets: readonly Target[],
): SurveyResult {
  const points = survey.finalPoints ?? buildPoints(survey, summaries, targets);
  return { survey, points, tally: tallyPoints(points, survey.thresholdDbm) };
}

export function tallyPoints(
  points: readonly Pick<SurveyPoint, 'measurement'>[],
  thresholdDbm: number,
): Tally {
  const measurements = listMeasurements(points);
  const measuredCount = measurements.length;
  const passCount = measurements.filter(({ rsrp }) => isPassing(rsrp, thresholdDbm)).length;
  return {
    passCount,
    failCount: measuredCount - passCount,
    measuredCount,
    unmeasuredCount: points.length - measuredCount,
    passPct: measuredCount === 0 ? null : computePassPct(passCount, measuredCount),
  };
}

export function listMeasurements(points: readonly Pick<SurveyPoint, 'measurement'>[]): PointMeasurement[] {
  return compact(points.map((point) => point.measurement));
}

/** Never rounds up to 100 while a point fails. */
function computePassPct(passCount: number, measuredCount: number): number {
  const passPct = Math.round((passCount / measuredCount) * 100);
  return passCount < measuredCount ? Math.min(99, passPct) : passPct;
}

function buildPoints(
  survey: Survey,
  summaries: readonly RecordSummary[],
  targets: readonly Target[],
): SurveyPoint[] {
  const latestRecords = uniqBy(filterSurveyRecords(summaries, survey.id), (summary) => summary.targetId);
  const measurementsByTargetId = new Map(
    latestRecords.map((summary) => [summary.targetId, buildMeasurement(summary)]),
  );
  const targetsById = new Map(targets.map((target) => [target.id, target]));

  return compact(survey.targetIds.map((targetId) => targetsById.get(targetId))).map(
    ({ id, building, floor, location, equipment }) => ({
      targetId: id,
      building,
      floor,
      location,
      equipment,
      measurement: measurementsByTargetId.get(id) ?? null,
    }),
  );
}

function buildMeasurement({ id, preview, phoneModel }: SignalSummary): PointMeasurement {
  const { rsrp, rat, band } = getJudgedCell(preview);
  return {
    recordId: id,
    rsrp,
    rat,
    band,
    carrier: preview.carrier,
    isAnchor: preview.anchor !== null,
    phoneModel,
  };
}
