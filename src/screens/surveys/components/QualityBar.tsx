import { clsx } from 'clsx';
import { View } from 'react-native';
import { CardHeader } from '@/components/ui/SectionHeader';
import { TONE_STYLES } from '@/components/ui/theme';
import { useLocalizer } from '@/contexts/useLocalizer';
import { countQualities, getQualityTone } from '@/lib/signal/quality';
import type { ComparisonSide } from '@/lib/surveys/compareSurveys';
import { formatPassRate } from '@/lib/surveys/surveyLabels';

/** One survey's pass rate and its share of each signal quality. */
export function QualityBar({ side: { survey, measurements, tally } }: { side: ComparisonSide }) {
  const { t } = useLocalizer();
  const segments = countQualities(measurements).filter(({ count }) => count > 0);
  const description = segments
    .map(({ quality, count }) => `${t(`signal.quality.${quality}`)} ${count}`)
    .join(', ');

  return (
    <View className="gap-1">
      <CardHeader
        title={survey.name}
        caption={t('surveys.comparison.passRate', { rate: formatPassRate(tally) })}
      />
      <View accessible role="img" aria-label={description} className="h-3.5 flex-row gap-0.5">
        {segments.map(({ quality, count }) => (
          <View
            key={quality}
            className={clsx(
              'rounded',
              TONE_STYLES[quality === 'noService' ? 'muted' : getQualityTone(quality)].fill,
            )}
            style={{ flex: count }}
          />
        ))}
      </View>
    </View>
  );
}
