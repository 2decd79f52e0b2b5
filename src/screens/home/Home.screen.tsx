import Footprints from 'lucide-react-native/icons/footprints';
import { useStore } from 'zustand';
import { ToolGrid } from '@/components/tools/ToolGrid';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useSurveys } from '@/contexts/useStoredData';
import { ScrollBody } from '@/layouts/ScrollBody';
import { TabLayout } from '@/layouts/Tab.layout';
import { RECORD_KINDS } from '@/types/record.types';
import { ActiveSurveyCard } from './components/ActiveSurveyCard';
import { OverviewCard } from './components/OverviewCard';
import { RecentTargets } from './components/RecentTargets';
import { SignalTile } from './components/SignalTile';

const GRID_TOOLS = RECORD_KINDS.filter((kind) => kind !== 'signal');

export function HomeScreen() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const unreadableCount = useStore(useServices().data.unreadableCountStore);
  const activeSurvey = useSurveys().find((survey) => survey.finishedAt === null);

  return (
    <TabLayout title="MastMeter">
      <ScrollBody>
        {unreadableCount > 0 && (
          <Notice tone="warning" message={t('home.unreadableValues', { count: unreadableCount })} />
        )}
        {activeSurvey && <ActiveSurveyCard surveyId={activeSurvey.id} />}
        <OverviewCard />
        <ListCard>
          <SignalTile />
          <Row
            icon={Footprints}
            title={t('home.surveys.title')}
            subtitle={t('home.surveys.hint')}
            hasChevron
            onPress={() => navigation.navigate('surveys', { building: null })}
          />
        </ListCard>
        <ToolGrid kinds={GRID_TOOLS} targetId={null} columnCount={3} />
        <RecentTargets />
      </ScrollBody>
    </TabLayout>
  );
}
