import type { Localizer } from '@/lib/format/localizer';
import type { SurveyResult } from '@/lib/surveys/surveyResult';
import type { PageLayout } from '@/types/export.types';
import type { MeasurementRecord } from '@/types/record.types';
import type { Survey } from '@/types/survey.types';
import type { Target } from '@/types/target.types';

/** Everything that an export contains. */
export interface Report {
  /** Oldest first, without hidden coordinates. */
  records: MeasurementRecord[];
  /** The targets and the surveys that records refer to. */
  targets: Target[];
  surveys: Survey[];
  /** The surveys to summarize, oldest first. Two results are a comparison. */
  surveyResults: SurveyResult[];
  customer: string;
  preparedBy: string;
  pageLayout: PageLayout;
  localizer: Localizer;
}

/** An undefined target is Unassigned. */
export interface TargetSection {
  target: Target | undefined;
  records: MeasurementRecord[];
}
