import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { filterSuggestions } from '@/lib/format/suggestions';
import { Chip, ChipScroller } from '../Chip';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Existing values. Those that match the text are offered below the field. */
  suggestions?: string[];
}

/** A TextField bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions = [],
  ...textFieldProps
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const matchingSuggestions = filterSuggestions(suggestions, field.value);
  return (
    <View>
      <TextField
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        errorMessage={fieldState.error?.message}
        {...textFieldProps}
      />
      {matchingSuggestions.length > 0 && (
        <ChipScroller>
          {matchingSuggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              variant="accent"
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}
