import { filterByBuilding } from '@/lib/targets/findTargets';
import type { RecordSummary } from '@/types/record.types';
import type { Target } from '@/types/target.types';
import { resolveDatePreset, type DatePreset, type DayRange } from './days';
import { getRecordDay } from './recordTime';

export const CATEGORY_FILTERS = ['all', 'signal', 'sensors', 'rfnfc', 'unassigned'] as const;

export interface RecordFilter {
  category: (typeof CATEGORY_FILTERS)[number];
  dates: DatePreset | DayRange | null;
  building: string | null;
}

export const EMPTY_FILTER: RecordFilter = { category: 'all', dates: null, building: null };

export function resolveDayRange(dates: RecordFilter['dates'], today: string): DayRange | null {
  return typeof dates === 'string' ? resolveDatePreset(dates, today) : dates;
}

/** A record whose target is not in targets counts as unassigned. */
export function filterRecords(
  summaries: readonly RecordSummary[],
  { category, dates, building }: RecordFilter,
  targets: readonly Target[],
  today: string,
): RecordSummary[] {
  const dayRange = resolveDayRange(dates, today);
  const allTargetIds = collectIds(targets);
  const buildingTargetIds = building === null ? null : collectIds(filterByBuilding(targets, building));

  function matchesCategory(summary: RecordSummary): boolean {
    if (category === 'unassigned') return !allTargetIds.has(summary.targetId);
    return category === 'all' || summary.category === category;
  }

  return summaries.filter(
    (summary) =>
      matchesCategory(summary) &&
      (!buildingTargetIds || buildingTargetIds.has(summary.targetId)) &&
      (!dayRange || isDayInRange(getRecordDay(summary), dayRange)),
  );
}

function collectIds(targets: readonly Target[]): Set<string | null> {
  return new Set(targets.map((target) => target.id));
}

function isDayInRange(day: string, { firstDay, lastDay }: DayRange): boolean {
  return day >= firstDay && day <= lastDay;
}
