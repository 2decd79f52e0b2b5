import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSetting } from '@/contexts/useSetting';
import { createTextInputSchema } from '@/lib/format/inputSchemas';

const COVER_FIELD_MAX_LENGTH = 100;

/** The optional fields of the PDF cover, starting with the values of the previous export. */
export function useCoverForm() {
  const [customer] = useSetting('reportCustomer');
  const [preparedBy] = useSetting('reportPreparedBy');
  const fieldSchema = createTextInputSchema(COVER_FIELD_MAX_LENGTH, useLocalizer());
  return useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ customer: fieldSchema, preparedBy: fieldSchema })),
    values: { customer, preparedBy },
  });
}
