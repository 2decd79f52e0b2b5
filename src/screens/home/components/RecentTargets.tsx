import Plus from 'lucide-react-native/icons/plus';
import { TargetRow } from '@/components/targets/TargetRow';
import { LinkButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecentTargets, useRecordsByTarget } from '@/contexts/useStoredData';

const RECENT_TARGET_COUNT = 3;

export function RecentTargets() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const targets = useRecentTargets().slice(0, RECENT_TARGET_COUNT);
  const recordsByTarget = useRecordsByTarget();

  if (targets.length === 0) {
    return (
      <ListCard>
        <Row
          icon={Plus}
          title={t('home.firstTarget.title')}
          subtitle={t('home.firstTarget.hint')}
          hasChevron
          onPress={() => navigation.navigate('targetForm', { targetId: null })}
        />
      </ListCard>
    );
  }

  return (
    <Section
      title={t('home.recentTargets')}
      action={
        <LinkButton
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('tabs', { screen: 'targets' })}
        />
      }
    >
      <ListCard>
        {targets.map((target) => (
          <TargetRow key={target.id} target={target} summaries={recordsByTarget.get(target.id) ?? []} />
        ))}
      </ListCard>
    </Section>
  );
}
