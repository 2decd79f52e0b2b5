import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listBuildings } from '@/lib/targets/groupTargets';
import { groupRecordsByTarget, sortByRecentUse, type RecordsByTarget } from '@/lib/targets/targetActivity';
import type { RecordSummary } from '@/types/record.types';
import type { Survey } from '@/types/survey.types';
import type { Target } from '@/types/target.types';
import { useServices } from './useServices';

// A list is sorted newest first unless stated. Each hook renders its component again when its result changes.

export function useTargets(): readonly Target[] {
  return useStore(useServices().targets.store);
}

export function useTarget(targetId: string | null): Target | undefined {
  const { targets } = useServices();
  return useStore(targets.store, () => targets.getTarget(targetId));
}

export function useRecordSummaries(): readonly RecordSummary[] {
  return useStore(useServices().records.store);
}

export function useRecordSummary(recordId: string): RecordSummary | undefined {
  const { records } = useServices();
  return useStore(records.store, () => records.getSummary(recordId));
}

export function useRecordsByTarget(): RecordsByTarget {
  const summaries = useRecordSummaries();
  return useMemo(() => groupRecordsByTarget(summaries), [summaries]);
}

/** Most recently used first. */
export function useRecentTargets(): Target[] {
  const targets = useTargets();
  const recordsByTarget = useRecordsByTarget();
  return useMemo(() => sortByRecentUse(targets, recordsByTarget), [targets, recordsByTarget]);
}

/** Sorted by name. */
export function useBuildings(): string[] {
  const targets = useTargets();
  return useMemo(() => listBuildings(targets), [targets]);
}

export function useSurvey(surveyId: string | null): Survey | undefined {
  const { surveys } = useServices();
  return useStore(surveys.store, () => surveys.getSurvey(surveyId));
}

export function useSurveys(): readonly Survey[] {
  return useStore(useServices().surveys.store);
}
