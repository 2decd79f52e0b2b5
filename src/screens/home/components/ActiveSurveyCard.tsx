import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { joinParts } from '@/lib/format/text';

export function ActiveSurveyCard({ surveyId }: { surveyId: string }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const result = useSurveyResult(surveyId);
  if (!result) return null;

  const { survey, points, tally } = result;
  return (
    <Card className="border border-accent">
      <View>
        <Text variant="tag" tone="accent">
          {t('home.activeSurvey')}
        </Text>
        <Text variant="title" role="heading">
          {survey.name}
        </Text>
        <Text variant="caption" tone="muted">
          {joinParts(
            survey.building,
            t('surveys.measuredCount', { done: tally.measuredCount, total: points.length }),
          )}
        </Text>
      </View>
      <ProgressBar fraction={tally.measuredCount / Math.max(1, points.length)} />
      <Button
        label={t('home.continueSurvey')}
        icon={Play}
        onPress={() => navigation.navigate('surveyMeasurement', { surveyId })}
      />
    </Card>
  );
}
