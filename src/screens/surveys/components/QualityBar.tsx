import { clsx } from 'clsx';
import { View } from 'react-native';
import { CardHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TONE_STYLES } from '@/components/ui/theme';
import { useLocalizer } from '@/contexts/useLocalizer';
import { countQualities } from '@/lib/signal/quality';
import type { ComparisonSide } from '@/lib/surveys/compareSurveys';
import { formatPassRate } from '@/lib/surveys/surveyLabels';

/** One survey's pass rate and its share of each signal quality. */
export function QualityBar({ side: { survey, measurements, tally } }: { side: ComparisonSide }) {
  const { t } = useLocalizer();
  const segments = countQualities(measurements)
    .filter(({ count }) => count > 0)
    // Beside Very Poor, no service needs a colour of its own.
    .map(({ quality, count }) => ({
      quality,
      count,
      tone: quality === 'noService' ? ('muted' as const) : quality,
    }));

  return (
    <View className="gap-1">
      <CardHeader
        title={survey.name}
        caption={t('surveys.comparison.passRate', { rate: formatPassRate(tally) })}
      />
      <View aria-hidden className="h-3.5 flex-row gap-0.5">
        {segments.map(({ quality, count, tone }) => (
          <View key={quality} className={clsx('rounded', TONE_STYLES[tone].fill)} style={{ flex: count }} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {segments.map(({ quality, count, tone }) => (
          <Text key={quality} variant="tag" tone={tone}>
            {t(`signal.quality.${quality}`)} {count}
          </Text>
        ))}
      </View>
    </View>
  );
}
