import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useTargets } from '@/contexts/useStoredData';
import { getTargetKey } from '@/lib/targets/findTargets';
import { createTargetFormSchema } from '@/lib/targets/targetFormSchema';
import type { Target } from '@/types/target.types';

export type TargetForm = ReturnType<typeof useTargetForm>;

function buildFormValues({
  building = '',
  floor = '',
  location = '',
  equipment = '',
  note,
}: Partial<Target>) {
  return { building, floor, location, equipment, note: note ?? '' };
}

/** initialTarget has an id when it is being edited. */
export function useTargetForm(initialTarget: Partial<Target>) {
  const localizer = useLocalizer();
  const targets = useTargets();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createTargetFormSchema(localizer)),
    defaultValues: buildFormValues(initialTarget),
  });
  const [building, floor, location, equipment] = useWatch({
    control,
    name: ['building', 'floor', 'location', 'equipment'],
  });
  const targetsByKey = useMemo(
    () => new Map(targets.map((target) => [getTargetKey(target), target])),
    [targets],
  );

  const key = getTargetKey({ building, floor, location, equipment });
  const isOwnName = initialTarget.id !== undefined && key === getTargetKey(buildFormValues(initialTarget));

  return {
    control,
    handleSubmit,
    building,
    isDirty: formState.isDirty,

    /** Another target with the same four names. */
    duplicate: isOwnName ? undefined : targetsByKey.get(key),
    resetFields: (fields: Partial<Target>) => reset(buildFormValues(fields)),
  };
}
