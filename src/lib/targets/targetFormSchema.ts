import { z } from 'zod';
import { createNoteInputSchema, createTextInputSchema } from '@/lib/format/inputSchemas';
import type { Localizer } from '@/lib/format/localizer';
import { TARGET_FIELD_MAX_LENGTH } from '@/types/target.types';

export function createTargetFormSchema(localizer: Localizer) {
  const fieldSchema = createTextInputSchema(TARGET_FIELD_MAX_LENGTH, localizer);
  return z.object({
    building: fieldSchema.min(1, localizer.t('targets.form.buildingRequired')),
    floor: fieldSchema,
    location: fieldSchema,
    equipment: fieldSchema,
    note: createNoteInputSchema(localizer),
  });
}
