import { useMemo } from 'react';
import { View } from 'react-native';
import { QuickMeasureButton } from '@/components/tools/QuickMeasureButton';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecordSummaries } from '@/contexts/useStoredData';
import { useToday } from '@/contexts/useToday';
import { getRecordDay } from '@/lib/records/recordTime';
import { countTargets, countWeakSignals } from '@/lib/records/recordTotals';

/** Today's counts, or what to do first while there is no record. */
export function OverviewCard() {
  const { t, formatNumber } = useLocalizer();
  const navigation = useAppNavigation();
  const summaries = useRecordSummaries();
  const today = useToday();
  const todaySummaries = useMemo(
    () => summaries.filter((summary) => getRecordDay(summary) === today),
    [summaries, today],
  );

  if (summaries.length === 0) {
    return (
      <Card>
        <Text variant="title" role="heading">
          {t('home.welcome.title')}
        </Text>
        <Text tone="muted" className="-mt-2">
          {t('home.welcome.message')}
        </Text>
        <QuickMeasureButton />
      </Card>
    );
  }

  return (
    <Card>
      <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" role="heading">
          {t('common.today')}
        </Text>
        <LinkButton
          label={t('home.allRecords')}
          onPress={() => navigation.navigate('tabs', { screen: 'records' })}
        />
      </View>
      <StatisticRow
        statistics={[
          { label: t('common.tabs.records'), value: formatNumber(todaySummaries.length) },
          { label: t('common.tabs.targets'), value: formatNumber(countTargets(todaySummaries)) },
          { label: t('home.weakSignals'), value: formatNumber(countWeakSignals(todaySummaries)) },
        ]}
      />
      <QuickMeasureButton />
    </Card>
  );
}
