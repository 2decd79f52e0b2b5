import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/types/device.types';

/** A dialog on Android and an inline calendar on iOS. */
export function SystemDatePicker({ initialDate, onSelect, onCancel }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={initialDate}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onCancel}
    />
  );
}
