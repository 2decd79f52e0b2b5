import { useForm, useWatch } from 'react-hook-form';
import { useLocalizer } from '@/contexts/useLocalizer';
import { createNoteInputSchema } from '@/lib/format/inputSchemas';

/** The state of a note's FormField. note is undefined while the text is too long, and null while it is blank. */
export function useNoteInput(initialNote: string | null) {
  const localizer = useLocalizer();
  const { control } = useForm({ defaultValues: { text: initialNote ?? '' } });
  const text = useWatch({ control, name: 'text' });
  const { data: note, error } = createNoteInputSchema(localizer).safeParse(text);

  const fieldProps = {
    control,
    name: 'text',
    label: localizer.t('common.note'),
    placeholder: localizer.t('common.addNote'),
    isLabelHidden: true,
    multiline: true,
    errorMessage: error?.issues[0]?.message,
  } as const;
  return { note, isChanged: note !== initialNote, fieldProps };
}
