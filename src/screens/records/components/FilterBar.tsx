import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { Chip, ChipScroller, OptionChip } from '@/components/ui/Chip';
import { useLocalizer } from '@/contexts/useLocalizer';
import { formatDayRange } from '@/lib/records/days';
import { CATEGORY_FILTERS, EMPTY_FILTER, type RecordFilter } from '@/lib/records/filterRecords';

/** The category chips and, below them, the active date and building filters. */
export function FilterBar({
  filter,
  onChange,
}: {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { dates, building } = filter;

  return (
    <View className="px-4 pt-1.5">
      <ChipScroller>
        {CATEGORY_FILTERS.map((category) => (
          <OptionChip
            key={category}
            label={t(`records.categories.${category}`)}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ChipScroller>
      {(dates !== null || building !== null) && (
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {dates !== null && (
            <ActiveFilterChip
              label={
                typeof dates === 'string' ? t(`records.presets.${dates}`) : formatDayRange(dates, localizer)
              }
              onRemove={() => onChange({ ...filter, dates: null })}
            />
          )}
          {building !== null && (
            <ActiveFilterChip label={building} onRemove={() => onChange({ ...filter, building: null })} />
          )}
          <LinkButton label={t('records.filter.clear')} onPress={() => onChange(EMPTY_FILTER)} />
        </View>
      )}
    </View>
  );
}

function ActiveFilterChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useLocalizer();
  return (
    <Chip
      label={label}
      aria-label={t('records.filter.remove', { name: label })}
      variant="accent"
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}
