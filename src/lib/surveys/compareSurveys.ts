import { median } from 'd3-array';
import { partition } from 'es-toolkit';
import type { PointMeasurement, Survey, SurveyPoint } from '@/types/survey.types';
import { isPassing, tallyPoints, type SurveyResult, type Tally } from './surveyResult';

const COMPARED_CONDITIONS = ['carrier', 'rat', 'band', 'phoneModel'] as const;

export interface PointChange {
  point: SurveyPoint;
  before: PointMeasurement;
  after: PointMeasurement;
  /** Null when either measurement is no service. */
  changeDb: number | null;
  isPass: boolean;
}

export interface ComparisonSide {
  survey: Survey;
  measurements: PointMeasurement[];
  tally: Tally;
}

/** Every figure covers only the points that were measured in both surveys. */
export interface SurveyComparison {
  before: ComparisonSide;
  after: ComparisonSide;
  /** The later survey's threshold, applied to both. */
  thresholdDbm: number;
  /** Failures first, then in walking order. */
  changes: PointChange[];
  /** Over the points that have a changeDb. */
  medianChangeDb: number | null;
  /** The points of either survey that were not measured in both. */
  excludedCount: number;
  differingConditions: (typeof COMPARED_CONDITIONS)[number][];
}

/** The order of the arguments does not matter: the survey that started first is "before". */
export function compareSurveys(first: SurveyResult, second: SurveyResult): SurveyComparison {
  const [earlier, later] =
    first.survey.startedAt <= second.survey.startedAt ? [first, second] : [second, first];
  const { thresholdDbm } = later.survey;
  const [passes, failures] = partition(
    pairPoints(earlier.points, later.points, thresholdDbm),
    (change) => change.isPass,
  );
  const changes = [...failures, ...passes];
  const allTargetIds = new Set([...earlier.points, ...later.points].map((point) => point.targetId));

  function buildSide(survey: Survey, side: 'before' | 'after'): ComparisonSide {
    const measurements = changes.map((change) => change[side]);
    return {
      survey,
      measurements,
      tally: tallyPoints(
        measurements.map((measurement) => ({ measurement })),
        thresholdDbm,
      ),
    };
  }

  return {
    before: buildSide(earlier.survey, 'before'),
    after: buildSide(later.survey, 'after'),
    thresholdDbm,
    changes,
    medianChangeDb: median(changes, (change) => change.changeDb) ?? null,
    excludedCount: allTargetIds.size - changes.length,
    differingConditions: COMPARED_CONDITIONS.filter((key) =>
      changes.some(({ before, after }) => before[key] && after[key] && before[key] !== after[key]),
    ),
  };
}

export function computeChangeDb(beforeDbm: number | null, afterDbm: number | null): number | null {
  return beforeDbm === null || afterDbm === null ? null : afterDbm - beforeDbm;
}

function pairPoints(
  earlierPoints: SurveyPoint[],
  laterPoints: SurveyPoint[],
  thresholdDbm: number,
): PointChange[] {
  const earlierMeasurements = new Map(earlierPoints.map((point) => [point.targetId, point.measurement]));
  return laterPoints.flatMap((point) => {
    const before = earlierMeasurements.get(point.targetId);
    const after = point.measurement;
    if (!before || !after) return [];
    return [
      {
        point,
        before,
        after,
        changeDb: computeChangeDb(before.rsrp, after.rsrp),
        isPass: isPassing(after.rsrp, thresholdDbm),
      },
    ];
  });
}
