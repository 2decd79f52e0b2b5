import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { freezeReading } from '@/services/freezeReading';
import type { ScreenProps } from '@/types/navigation.types';
import type { FrozenReading, Reading, RecordKind } from '@/types/record.types';

export type SaveAction = 'save' | 'share';

type OpenSheet = { name: 'target' } | { name: 'save'; reading: FrozenReading; mainAction: SaveAction };

export type Tool<Value = unknown> = ReturnType<typeof useTool<Value, Reading>>;

/**
 * The state that all tools share: the target, Hold and the open sheet.
 * liveValue is null while there is nothing to save. buildReading also runs during Hold, so units can change.
 */
export function useTool<Value, ToolReading extends Reading>(
  liveValue: Value | null,
  buildReading: (value: Value) => ToolReading,
) {
  const route = useRoute<ScreenProps<RecordKind>['route']>();
  const [targetId, setTargetId] = useState(route.params.targetId);
  const [hold, setHold] = useState<{ value: Value; heldAt: Date } | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  const value = hold ? hold.value : liveValue;
  const reading = value === null ? null : buildReading(value);

  function holdValue() {
    if (liveValue !== null) setHold({ value: liveValue, heldAt: new Date() });
  }

  function openSaveSheet(mainAction: SaveAction) {
    if (reading) setOpenSheet({ name: 'save', reading: freezeReading(reading, hold?.heldAt), mainAction });
  }

  return {
    kind: route.name,
    /** The held value during Hold, otherwise liveValue. */
    value,
    reading,
    isHeld: hold !== null,
    holdValue,
    releaseHold: () => setHold(null),
    targetId,
    setTargetId,
    openSheet,
    openSaveSheet,
    openTargetSheet: () => setOpenSheet({ name: 'target' }),
    closeSheet: useCallback(() => setOpenSheet(null), []),
  };
}
