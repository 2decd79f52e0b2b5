import { group } from 'd3-array';
import { compareTimestamps } from '@/lib/records/recordTime';
import type { RecordSummary } from '@/types/record.types';
import type { Target } from '@/types/target.types';

/** Each target's records, newest first. */
export type RecordsByTarget = ReadonlyMap<string | null, RecordSummary[]>;

export function groupRecordsByTarget(summaries: readonly RecordSummary[]): RecordsByTarget {
  return group(summaries, (summary) => summary.targetId);
}

/** Most recently measured first. A target without records goes by its creation time. */
export function sortByRecentUse(targets: readonly Target[], recordsByTarget: RecordsByTarget): Target[] {
  const getLastUseTime = (target: Target) => recordsByTarget.get(target.id)?.[0]?.takenAt ?? target.createdAt;
  return [...targets].sort((first, second) =>
    compareTimestamps(getLastUseTime(second), getLastUseTime(first)),
  );
}
