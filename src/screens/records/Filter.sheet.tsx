import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { OptionChip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useBuildings } from '@/contexts/useStoredData';
import { DATE_PRESETS } from '@/lib/records/days';
import { resolveDayRange, type RecordFilter } from '@/lib/records/filterRecords';
import { DayRangeRows } from './components/DayRangeRows';

interface FilterSheetProps {
  filter: RecordFilter;
  today: string;
  matchCount: number;
  onChange: (filter: RecordFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, today, matchCount, onChange, onClose }: FilterSheetProps) {
  const { t } = useLocalizer();
  const buildings = useBuildings();

  return (
    <Sheet
      title={t('records.filter.title')}
      onClose={onClose}
      actions={<Button label={t('records.filter.show', { count: matchCount })} onPress={onClose} />}
    >
      <ChipGroup title={t('records.filter.date')}>
        {[null, ...DATE_PRESETS].map((dates) => (
          <OptionChip
            key={dates}
            label={t(`records.presets.${dates ?? 'any'}`)}
            isSelected={dates === filter.dates}
            onPress={() => onChange({ ...filter, dates })}
          />
        ))}
      </ChipGroup>
      <DayRangeRows
        range={resolveDayRange(filter.dates, today)}
        today={today}
        onChange={(dates) => onChange({ ...filter, dates })}
      />
      {buildings.length > 0 && (
        <ChipGroup title={t('targets.fields.building')}>
          {[null, ...buildings].map((building) => (
            <OptionChip
              key={building ?? ''}
              label={building ?? t('records.filter.allBuildings')}
              isSelected={building === filter.building}
              onPress={() => onChange({ ...filter, building })}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}

function ChipGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="tag" tone="muted" role="heading">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-1.5">
        {children}
      </View>
    </View>
  );
}
