import { useIsFocused } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { QuickMeasureButton } from '@/components/tools/QuickMeasureButton';
import { Button, IconButton, LinkButton } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useBackButton } from '@/contexts/useBackButton';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecordSummaries, useTargets } from '@/contexts/useStoredData';
import { useToday } from '@/contexts/useToday';
import { ScrollBody } from '@/layouts/ScrollBody';
import { TabLayout } from '@/layouts/Tab.layout';
import { EMPTY_FILTER, filterRecords } from '@/lib/records/filterRecords';
import { FilterBar } from './components/FilterBar';
import { SelectionActions } from './components/SelectionActions';
import { Timeline } from './components/Timeline';
import { FilterSheet } from './Filter.sheet';
import { useSelection } from './hooks/useSelection';

export function RecordsScreen() {
  const { t } = useLocalizer();
  if (useRecordSummaries().length > 0) return <RecordBrowser />;
  return (
    <TabLayout title={t('common.tabs.records')}>
      <ScrollBody>
        <StateMessage
          icon={ClipboardList}
          title={t('records.empty.title')}
          message={t('records.empty.message')}
        >
          <QuickMeasureButton />
        </StateMessage>
      </ScrollBody>
    </TabLayout>
  );
}

function RecordBrowser() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const summaries = useRecordSummaries();
  const targets = useTargets();
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const matches = useMemo(
    () => filterRecords(summaries, filter, targets, today),
    [summaries, filter, targets, today],
  );
  const selection = useSelection(matches);
  const { visibleIds } = selection;
  useBackButton(useIsFocused() && selection.isActive, selection.endSelection);

  const headerActions = selection.isActive ? (
    <>
      <LinkButton
        label={t(selection.areAllSelected(visibleIds) ? 'common.selectNone' : 'common.selectAll')}
        onPress={() => selection.toggleRecords(visibleIds)}
      />
      <IconButton icon={X} label={t('records.selection.end')} onPress={selection.endSelection} />
    </>
  ) : (
    <>
      <IconButton icon={ListFilter} label={t('records.filter.title')} onPress={() => setIsFilterOpen(true)} />
      <IconButton icon={ListChecks} label={t('records.selection.start')} onPress={selection.startSelection} />
      <IconButton
        icon={Share2}
        label={t('export.title')}
        variant="primary"
        isDisabled={matches.length === 0}
        onPress={() => navigation.navigate('export', { recordIds: visibleIds })}
      />
    </>
  );

  return (
    <TabLayout
      title={
        selection.isActive
          ? t('records.selection.count', { count: selection.selectedRecordIds.length })
          : t('common.tabs.records')
      }
      hasSmallTitle={selection.isActive}
      headerActions={headerActions}
    >
      <FilterBar filter={filter} onChange={setFilter} />
      {matches.length > 0 ? (
        // The key returns the list to its top when the filter changes.
        <Timeline key={JSON.stringify(filter)} summaries={matches} selection={selection} today={today} />
      ) : (
        <ScrollBody>
          <StateMessage
            icon={SearchX}
            tone="muted"
            title={t('records.noMatch.title')}
            message={t('records.noMatch.message')}
          >
            <Button
              label={t('records.noMatch.action')}
              variant="secondary"
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </StateMessage>
        </ScrollBody>
      )}
      {selection.isActive && <SelectionActions selection={selection} />}
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          today={today}
          matchCount={matches.length}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </TabLayout>
  );
}
