import { useMemo, useState } from 'react';
import { containsAllIds, toggleIds } from '@/lib/selection/toggleIds';
import type { RecordSummary } from '@/types/record.types';

export type Selection = ReturnType<typeof useSelection>;

/** A multi-selection that only ever holds ids from visibleSummaries. */
export function useSelection(visibleSummaries: readonly RecordSummary[]) {
  const visibleIds = useMemo(() => visibleSummaries.map(({ id }) => id), [visibleSummaries]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const selectedRecordIds = selectedIds ? visibleIds.filter((id) => selectedIds.has(id)) : [];
  const hasHiddenIds = selectedIds !== null && selectedRecordIds.length < selectedIds.size;
  if (hasHiddenIds) setSelectedIds(new Set(selectedRecordIds));

  return {
    isActive: selectedIds !== null,
    visibleIds,
    selectedRecordIds,
    areAllSelected: (recordIds: string[]) => selectedIds !== null && containsAllIds(selectedIds, recordIds),
    /** Starts the selection if it is not active. */
    toggleRecords: (recordIds: string[]) => setSelectedIds(toggleIds(selectedIds ?? new Set(), recordIds)),
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
