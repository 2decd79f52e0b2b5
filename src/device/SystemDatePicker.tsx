import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Platform, View } from 'react-native';
import type { DatePickerProps } from '@/types/device.types';

export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

/** Opens the dialog once. The declarative component would reset its date on each render of its parent. */
function AndroidDatePicker({ initialDate, onSelect, onCancel }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** The inline calendar reports each change, even of the month, and has no buttons of its own. */
function IosDatePicker({
  initialDate,
  language,
  confirmLabel,
  cancelLabel,
  onSelect,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  return (
    <View className="pb-2">
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
      <View className="flex-row justify-between">
        <Button title={cancelLabel} onPress={onCancel} />
        <Button title={confirmLabel} onPress={() => onSelect(date)} />
      </View>
    </View>
  );
}
