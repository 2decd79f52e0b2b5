import Building2 from 'lucide-react-native/icons/building-2';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Button, IconButton, LinkButton } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/form/SearchField';
import { useSearchQuery } from '@/components/ui/form/useSearchQuery';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useTargets } from '@/contexts/useStoredData';
import { ScrollBody } from '@/layouts/ScrollBody';
import { TabLayout } from '@/layouts/Tab.layout';
import { searchTargets } from '@/lib/targets/findTargets';
import { TargetList } from './components/TargetList';

export function TargetsScreen() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const targets = useTargets();
  const { control, query, clearQuery } = useSearchQuery();
  const deferredQuery = useDeferredValue(query);
  const matchingTargets = useMemo(() => searchTargets(targets, deferredQuery), [targets, deferredQuery]);

  const openTargetForm = () => navigation.navigate('targetForm', { targetId: null });
  const openAddPoints = () => navigation.navigate('addPoints', { building: null, isForNewSurvey: false });

  if (targets.length === 0) {
    return (
      <TabLayout title={t('common.tabs.targets')}>
        <ScrollBody>
          <StateMessage
            icon={Building2}
            title={t('targets.empty.title')}
            message={t('targets.empty.message')}
          >
            <Button label={t('targets.add')} icon={Plus} onPress={openTargetForm} />
            <LinkButton label={t('surveys.addPoints.title')} onPress={openAddPoints} />
          </StateMessage>
        </ScrollBody>
      </TabLayout>
    );
  }

  return (
    <TabLayout
      title={t('common.tabs.targets')}
      headerActions={
        <>
          <IconButton icon={Grid2x2Plus} label={t('surveys.addPoints.title')} onPress={openAddPoints} />
          <IconButton icon={Plus} label={t('targets.add')} variant="primary" onPress={openTargetForm} />
        </>
      }
    >
      <View className="px-4 pt-3 pb-1">
        <SearchField label={t('targets.search')} control={control} />
      </View>
      {matchingTargets.length > 0 ? (
        <TargetList targets={matchingTargets} />
      ) : (
        <ScrollBody>
          <StateMessage
            icon={SearchX}
            tone="muted"
            title={t('targets.noMatch.title')}
            message={t('targets.noMatch.message')}
          >
            <Button label={t('targets.noMatch.action')} variant="secondary" onPress={clearQuery} />
          </StateMessage>
        </ScrollBody>
      )}
    </TabLayout>
  );
}
