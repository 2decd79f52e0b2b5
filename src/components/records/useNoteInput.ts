import { useState } from 'react';
import type { TextFieldProps } from '@/components/ui/form/TextField';
import { useLocalizer } from '@/contexts/useLocalizer';
import { createNoteInputSchema } from '@/lib/format/inputSchemas';

/** The state of a note field. note is undefined while the text is too long, and null while it is blank. */
export function useNoteInput(initialNote: string | null) {
  const localizer = useLocalizer();
  const [text, setText] = useState(initialNote ?? '');
  const { data: note, error } = createNoteInputSchema(localizer).safeParse(text);

  const fieldProps: TextFieldProps = {
    label: localizer.t('common.note'),
    placeholder: localizer.t('common.addNote'),
    isLabelHidden: true,
    multiline: true,
    value: text,
    onChangeText: setText,
    errorMessage: error?.issues[0]?.message,
  };
  return { note, isChanged: note !== initialNote, fieldProps };
}
