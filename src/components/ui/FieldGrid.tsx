import { View } from 'react-native';
import type { FormattedField } from '@/lib/kinds/kindDefinitions';
import { LabeledValue } from './LabeledValue';

/** Two columns. A field that needs more than half of the width takes a whole line. */
export function FieldGrid({ fields }: { fields: FormattedField[] }) {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {fields.map((field, index) => (
        <LabeledValue key={index} {...field} className="max-w-full min-w-[50%] pr-2" />
      ))}
    </View>
  );
}
