export function containsAllIds(selectedIds: ReadonlySet<string>, ids: readonly string[]): boolean {
  return ids.length > 0 && ids.every((id) => selectedIds.has(id));
}

/** Returns selectedIds with ids added, or with ids removed when all of them were selected. */
export function toggleIds(selectedIds: ReadonlySet<string>, ids: readonly string[]): Set<string> {
  const newIds = new Set(selectedIds);
  const shouldDeselect = containsAllIds(selectedIds, ids);
  for (const id of ids) {
    if (shouldDeselect) newIds.delete(id);
    else newIds.add(id);
  }
  return newIds;
}
