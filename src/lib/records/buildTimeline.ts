import { groupBy } from 'es-toolkit';
import type { RecordSummary } from '@/types/record.types';
import { compareTimestamps, getRecordDay } from './recordTime';

export type TimelineItem =
  | { type: 'day'; key: string; day: string; recordIds: string[] }
  | { type: 'record'; key: string; summary: RecordSummary; isFirst: boolean; isLast: boolean };

/** Returns the rows of the timeline, latest day first. Within a day, summaries keep their order. */
export function buildTimeline(summaries: readonly RecordSummary[]): TimelineItem[] {
  return Object.entries(groupBy(summaries, getRecordDay))
    .sort(([firstDay], [secondDay]) => compareTimestamps(secondDay, firstDay))
    .flatMap(([day, daySummaries]): TimelineItem[] => [
      { type: 'day', key: day, day, recordIds: daySummaries.map(({ id }) => id) },
      ...daySummaries.map((summary, index) => ({
        type: 'record' as const,
        key: summary.id,
        summary,
        isFirst: index === 0,
        isLast: index === daySummaries.length - 1,
      })),
    ]);
}
