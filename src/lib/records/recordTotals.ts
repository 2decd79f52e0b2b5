import { compact, uniq } from 'es-toolkit';
import type { RecordMetadata, RecordSummary } from '@/types/record.types';
import type { SignalQuality } from '@/types/signal.types';
import type { DayRange } from './days';
import { getRecordDay } from './recordTime';

const WEAK_QUALITIES: SignalQuality[] = ['poor', 'veryPoor', 'noService'];

export function countTargets(records: readonly RecordMetadata[]): number {
  return uniq(compact(records.map((record) => record.targetId))).length;
}

export function countWeakSignals(summaries: readonly RecordSummary[]): number {
  return summaries.filter(
    (summary) => summary.kind === 'signal' && WEAK_QUALITIES.includes(summary.preview.qualityBand),
  ).length;
}

/** dayCount counts the days that have a record. dayRange is null when there is none. */
export function summarizeDays(records: readonly RecordMetadata[]): {
  dayCount: number;
  dayRange: DayRange | null;
} {
  const days = uniq(records.map(getRecordDay)).sort();
  const firstDay = days[0];
  const lastDay = days.at(-1);
  return { dayCount: days.length, dayRange: firstDay && lastDay ? { firstDay, lastDay } : null };
}
