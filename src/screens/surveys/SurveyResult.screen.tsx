import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { LargeValue } from '@/components/readings/LargeValue';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Notice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { describeSurvey, formatPassRate, listSurveyNotes, listTallyCounts } from '@/lib/surveys/surveyLabels';
import { listMeasurements } from '@/lib/surveys/surveyResult';
import { groupByFloor } from '@/lib/targets/groupTargets';
import type { ScreenProps } from '@/types/navigation.types';
import type { SurveyPoint } from '@/types/survey.types';
import { CompareButton } from './components/CompareButton';
import { ExportSurveysButton } from './components/ExportSurveysButton';
import { FloorCard } from './components/FloorCard';
import { SurveyManagement } from './components/SurveyManagement';

export function SurveyResultScreen({ navigation, route }: ScreenProps<'surveyResult'>) {
  const { surveyId } = route.params;
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const { surveys, records } = useServices();
  const { tryAction } = useFeedback();
  const result = useSurveyResult(surveyId);
  if (!result) return null;

  const { survey, points, tally } = result;
  const isFinished = survey.finishedAt !== null;
  const continueSurvey = () => navigation.replace('surveyMeasurement', { surveyId });

  /** A measured point opens its record. In an unfinished survey, an unmeasured point is measured next. */
  function getPointAction({ targetId, measurement }: SurveyPoint) {
    if (measurement && records.getSummary(measurement.recordId)) {
      return () => navigation.navigate('recordDetail', { recordId: measurement.recordId });
    }
    if (isFinished) return undefined;
    return () => {
      if (tryAction(() => surveys.goToPoint(surveyId, targetId))) continueSurvey();
    };
  }

  return (
    <StackLayout
      title={survey.name}
      subtitle={describeSurvey(survey, localizer)}
      headerActions={<ExportSurveysButton results={[result]} />}
      actions={
        <>
          <CompareButton survey={survey} />
          {isFinished ? (
            <Button
              label={t('surveys.repeat')}
              icon={Repeat}
              onPress={() => navigation.replace('surveyForm', { building: survey.building })}
            />
          ) : (
            <Button label={t('surveys.continue')} icon={Play} onPress={continueSurvey} />
          )}
        </>
      }
    >
      <ScrollBody>
        <Card>
          <LargeValue
            value={formatPassRate(tally)}
            caption={t('surveys.passRateCaption', { threshold: formatNumber(survey.thresholdDbm) })}
          />
          <StatisticRow statistics={listTallyCounts(tally, t)} />
        </Card>
        {groupByFloor(points).map(({ name, items }) => (
          <FloorCard
            key={name}
            floor={name}
            points={items}
            thresholdDbm={survey.thresholdDbm}
            getPointAction={getPointAction}
          />
        ))}
        {listSurveyNotes(listMeasurements(points), t).map((note) => (
          <Footnote key={note}>{note}</Footnote>
        ))}
        <SurveyManagement survey={survey} />
      </ScrollBody>
    </StackLayout>
  );
}
