import { useForm, useWatch } from 'react-hook-form';

/** The state of a SearchField. */
export function useSearchQuery() {
  const { control, setValue } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' });
  return { control, query, clearQuery: () => setValue('query', '') };
}
