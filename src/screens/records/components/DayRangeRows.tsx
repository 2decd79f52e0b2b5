import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { DividedList } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDevice } from '@/contexts/useDevice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { formatDay, formatIsoDay, moveRangeEnd, type DayRange } from '@/lib/records/days';

interface DayRangeRowsProps {
  range: DayRange | null;
  today: string;
  onChange: (range: DayRange) => void;
}

/** The two ends of a custom date range, each set with the system date picker. */
export function DayRangeRows({ range, today, onChange }: DayRangeRowsProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { DatePicker } = useDevice();
  const [editedEnd, setEditedEnd] = useState<keyof DayRange | null>(null);
  const currentRange = range ?? { firstDay: today, lastDay: today };

  return (
    <View className="rounded-2xl bg-raised px-3.5">
      <DividedList>
        {(['firstDay', 'lastDay'] as const).map((end) => (
          <Row
            key={end}
            title={t(`records.filter.${end}`)}
            value={range ? formatDay(range[end], localizer) : t('records.filter.chooseDate')}
            hasChevron
            onPress={() => setEditedEnd(end)}
          />
        ))}
      </DividedList>
      {editedEnd && (
        <DatePicker
          key={editedEnd}
          initialDate={parseISO(currentRange[editedEnd])}
          language={localizer.language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setEditedEnd(null)}
          onSelect={(date) => {
            setEditedEnd(null);
            onChange(moveRangeEnd(currentRange, editedEnd, formatIsoDay(date)));
          }}
        />
      )}
    </View>
  );
}
