import { partition } from 'es-toolkit';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { LargeValue } from '@/components/readings/LargeValue';
import { Card } from '@/components/ui/Card';
import { Footnote, Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { joinParts } from '@/lib/format/text';
import { compareSurveys, type SurveyComparison } from '@/lib/surveys/compareSurveys';
import { describeDifferingConditions, formatChangeDb, listComparisonNotes } from '@/lib/surveys/surveyLabels';
import type { ScreenProps } from '@/types/navigation.types';
import { ChangeSection } from './components/ChangeSection';
import { ExportSurveysButton } from './components/ExportSurveysButton';
import { QualityBar } from './components/QualityBar';

export function SurveyComparisonScreen({ route }: ScreenProps<'surveyComparison'>) {
  const { t } = useLocalizer();
  const firstResult = useSurveyResult(route.params.surveyIds[0]);
  const secondResult = useSurveyResult(route.params.surveyIds[1]);
  if (!firstResult || !secondResult) return null;

  const comparison = compareSurveys(firstResult, secondResult);
  const pointCount = comparison.changes.length;
  return (
    <StackLayout
      title={t('surveys.comparison.title')}
      subtitle={joinParts(
        firstResult.survey.building,
        t('surveys.comparison.pointsInBoth', { count: pointCount }),
      )}
      headerActions={<ExportSurveysButton results={[firstResult, secondResult]} />}
    >
      <ScrollBody>
        {pointCount > 0 ? (
          <ComparisonContent comparison={comparison} />
        ) : (
          <StateMessage
            icon={GitCompareArrows}
            title={t('surveys.comparison.empty.title')}
            message={t('surveys.comparison.empty.message')}
          />
        )}
      </ScrollBody>
    </StackLayout>
  );
}

function ComparisonContent({ comparison }: { comparison: SurveyComparison }) {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const [passes, failures] = partition(comparison.changes, (change) => change.isPass);
  const conditionsWarning = describeDifferingConditions(comparison, t);
  const notes = listComparisonNotes(comparison, t);

  return (
    <>
      <Card>
        <LargeValue
          value={formatChangeDb(comparison.medianChangeDb, localizer)}
          caption={t('surveys.comparison.medianChange')}
        />
        <QualityBar side={comparison.before} />
        <QualityBar side={comparison.after} />
        <Footnote>
          {t('surveys.walk.threshold', { threshold: formatNumber(comparison.thresholdDbm) })}
        </Footnote>
      </Card>
      {conditionsWarning !== null && <Notice tone="warning" message={conditionsWarning} />}
      {notes.length > 0 && <Notice tone="accent" message={notes.join(' ')} />}
      <ChangeSection title={t('surveys.comparison.failing')} changes={failures} />
      <ChangeSection title={t('surveys.comparison.passing')} changes={passes} />
    </>
  );
}
