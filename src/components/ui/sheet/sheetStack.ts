import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets, topmost last. */
const useOpenSheetIds = create<string[]>(() => []);

/** Registers the calling sheet while it is mounted. */
export function useIsTopSheet(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useOpenSheetIds.setState((ids) => [...ids, sheetId], true);
    return () => useOpenSheetIds.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [sheetId]);
  return useOpenSheetIds((ids) => ids.at(-1) === sheetId);
}

export function useHasOpenSheet(): boolean {
  return useOpenSheetIds((ids) => ids.length > 0);
}
