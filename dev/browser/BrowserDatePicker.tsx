import { formatIsoDay } from '@/lib/records/days';
import type { DatePickerProps } from '@/types/device.types';
import { parseISO } from 'date-fns/parseISO';

export function BrowserDatePicker({ initialDate, onSelect }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      min="2000-01-01"
      required
      autoFocus
      defaultValue={formatIsoDay(initialDate)}
      onChange={({ target }) => {
        if (target.validity.valid) onSelect(parseISO(target.value));
      }}
      className="mb-3 min-h-12 rounded-xl bg-surface px-3 font-sans text-foreground dark:scheme-dark"
    />
  );
}
