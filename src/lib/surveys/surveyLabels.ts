import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { getLocalizer, MISSING_VALUE, type Localizer } from '@/lib/format/localizer';
import { joinParts } from '@/lib/format/text';
import type { Headline } from '@/lib/kinds/kind.types';
import { formatFloor } from '@/lib/targets/targetLabels';
import type { MeasurementRecord } from '@/types/record.types';
import { LANGUAGES } from '@/types/settings.types';
import type { PointMeasurement, Survey, SurveyPoint } from '@/types/survey.types';
import type { TargetName } from '@/types/target.types';
import type { PointChange, SurveyComparison } from './compareSurveys';
import { getJudgedCell, isPassing, type Tally } from './surveyResult';

/** Example: "Floor 2 · Point 8". */
export function formatPointName({ building, floor, location, equipment }: TargetName, t: TFunction): string {
  return joinParts(formatFloor(floor, t), location, equipment) || building;
}

/** Shortens a generated name such as "Point 8", in any language, to its number. Other names stay whole. */
export function formatPointNumber({ location, equipment }: SurveyPoint): string {
  const name = joinParts(location, equipment);
  const number = name.replace(/\D/g, '');
  const isGenerated = LANGUAGES.some(
    (language) => name === getLocalizer(language).t('surveys.pointName', { number }),
  );
  return isGenerated ? number : name;
}

export function formatRsrp(rsrpDbm: number | null, { t, formatNumber }: Localizer): string {
  return rsrpDbm === null ? t('signal.quality.noService') : `${formatNumber(rsrpDbm)} dBm`;
}

export function formatPassRate({ passPct }: Tally): string {
  return passPct === null ? MISSING_VALUE : `${passPct}%`;
}

/** Example: "6 of 7 pass · 3 not measured". */
export function describeTally({ passCount, measuredCount, unmeasuredCount }: Tally, t: TFunction): string {
  return joinParts(
    measuredCount > 0 && t('surveys.passCount', { passCount, measuredCount }),
    unmeasuredCount > 0 && t('surveys.unmeasuredCount', { count: unmeasuredCount }),
  );
}

export function listTallyCounts(
  { passCount, failCount, unmeasuredCount }: Tally,
  t: TFunction,
): { label: string; value: string }[] {
  return [
    { label: t('surveys.pass'), value: String(passCount) },
    { label: t('surveys.fail'), value: String(failCount) },
    { label: t('surveys.notMeasured'), value: String(unmeasuredCount) },
  ];
}

/** Example: "Harbour Tower · Jan 8, 2027". */
export function describeSurvey({ building, startedAt }: Survey, { formatDate }: Localizer): string {
  return joinParts(building, formatDate(parseISO(startedAt)));
}

export function getVerdict(isPass: boolean, t: TFunction): Pick<Headline, 'label' | 'tone'> {
  return isPass
    ? { label: t('surveys.pass'), tone: 'success' }
    : { label: t('surveys.fail'), tone: 'danger' };
}

/** Example: label "Fail", description "Before install · LTE anchor · -104 dBm". Null outside a survey. */
export function describeSurveyOutcome(
  record: MeasurementRecord,
  survey: Survey | undefined,
  localizer: Localizer,
) {
  if (!survey || record.kind !== 'signal') return null;
  const { t } = localizer;
  const { rsrp } = getJudgedCell(record.payload);
  return {
    ...getVerdict(isPassing(rsrp, survey.thresholdDbm), t),
    description: joinParts(
      survey.name,
      record.payload.anchor && t('signal.anchor'),
      formatRsrp(rsrp, localizer),
    ),
  };
}

export function formatChangeDb(changeDb: number | null, { formatSignedNumber }: Localizer): string {
  return changeDb === null ? MISSING_VALUE : formatSignedNumber(changeDb, Number.isInteger(changeDb) ? 0 : 1);
}

/** Example: "B3 → n78". Empty when the band is the same or unknown. */
export function formatBandChange({ before, after }: PointChange): string {
  return before.band && after.band && before.band !== after.band ? `${before.band} → ${after.band}` : '';
}

/** Returns what a reader must know to interpret a survey with these measurements. */
export function listSurveyNotes(measurements: PointMeasurement[], t: TFunction): string[] {
  return measurements.some(({ isAnchor }) => isAnchor) ? [t('surveys.anchorNote')] : [];
}

export function listComparisonNotes(
  { before, after, changes, excludedCount }: SurveyComparison,
  t: TFunction,
): string[] {
  const noServiceCount = changes.filter(({ changeDb }) => changeDb === null).length;
  return compact([
    noServiceCount > 0 && t('surveys.comparison.noServiceNote', { count: noServiceCount }),
    excludedCount > 0 && t('surveys.comparison.excludedNote', { count: excludedCount }),
    ...listSurveyNotes([...before.measurements, ...after.measurements], t),
  ]);
}

/** Returns null when both surveys were measured under the same conditions. */
export function describeDifferingConditions(
  { differingConditions }: SurveyComparison,
  t: TFunction,
): string | null {
  if (differingConditions.length === 0) return null;
  const conditions = differingConditions
    .map((condition) => t(`surveys.comparison.conditions.${condition}`))
    .join(', ');
  return t('surveys.comparison.conditionsNote', { conditions });
}
