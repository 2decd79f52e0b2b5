import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/components/ui/form/FormField';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useBuildings } from '@/contexts/useStoredData';

/** Suggests the existing buildings. */
export function BuildingField<Values extends FieldValues, Output>(
  props: Pick<FormFieldProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useLocalizer();
  const buildings = useBuildings();
  return (
    <FormField
      {...props}
      label={t('targets.fields.building')}
      placeholder={t('targets.form.required')}
      autoCapitalize="words"
      suggestions={buildings}
    />
  );
}
