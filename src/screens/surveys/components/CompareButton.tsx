import { parseISO } from 'date-fns/parseISO';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSurveys } from '@/contexts/useStoredData';
import { listComparableSurveys } from '@/lib/surveys/surveyOrder';
import type { Survey } from '@/types/survey.types';

/** Absent while the building has no other survey. Asks which one only when there are several. */
export function CompareButton({ survey }: { survey: Survey }) {
  const { t, formatDate } = useLocalizer();
  const navigation = useAppNavigation();
  const otherSurveys = listComparableSurveys(survey, useSurveys());
  const [isSelecting, setIsSelecting] = useState(false);
  const latestOtherSurvey = otherSurveys[0];
  if (!latestOtherSurvey) return null;

  function openComparison(otherSurveyId: string) {
    setIsSelecting(false);
    navigation.navigate('surveyComparison', { surveyIds: [otherSurveyId, survey.id] });
  }

  return (
    <>
      <Button
        label={t('surveys.compare')}
        icon={GitCompareArrows}
        variant="secondary"
        onPress={() =>
          otherSurveys.length > 1 ? setIsSelecting(true) : openComparison(latestOtherSurvey.id)
        }
      />
      {isSelecting && (
        <Sheet title={t('surveys.compareWith')} onClose={() => setIsSelecting(false)}>
          <DividedList>
            {otherSurveys.map(({ id, name, startedAt }) => (
              <Row
                key={id}
                title={name}
                subtitle={formatDate(parseISO(startedAt))}
                hasChevron
                onPress={() => openComparison(id)}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}
