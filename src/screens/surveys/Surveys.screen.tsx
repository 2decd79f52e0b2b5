import Footprints from 'lucide-react-native/icons/footprints';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { HeadlineValue } from '@/components/records/HeadlineValue';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ListSheet } from '@/components/ui/sheet/ListSheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useBuildings, useSurveys } from '@/contexts/useStoredData';
import { useSurveyResult } from '@/contexts/useSurveyResult';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { describeSurvey, describeTally, formatPassRate } from '@/lib/surveys/surveyLabels';
import { filterByBuilding } from '@/lib/targets/findTargets';
import type { ScreenProps } from '@/types/navigation.types';

export function SurveysScreen({ navigation, route }: ScreenProps<'surveys'>) {
  const { building } = route.params;
  const { t } = useLocalizer();
  const allSurveys = useSurveys();
  const allBuildings = useBuildings();
  const [isSelectingBuilding, setIsSelectingBuilding] = useState(false);
  const surveys = building === null ? allSurveys : filterByBuilding(allSurveys, building);
  const buildings = building === null ? allBuildings : [building];

  function openSurveyForm(surveyBuilding: string) {
    setIsSelectingBuilding(false);
    navigation.navigate('surveyForm', { building: surveyBuilding });
  }

  function startNewSurvey() {
    if (buildings.length > 1) setIsSelectingBuilding(true);
    else if (buildings[0]) openSurveyForm(buildings[0]);
  }

  const hasBuildings = buildings.length > 0;
  const actions = (
    <>
      <Button
        label={t('surveys.addPoints.title')}
        icon={Grid2x2Plus}
        variant={hasBuildings ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('addPoints', { building, isForNewSurvey: true })}
      />
      {hasBuildings && <Button label={t('surveys.new')} icon={Plus} onPress={startNewSurvey} />}
    </>
  );

  return (
    <StackLayout title={t('surveys.title')} subtitle={building ?? undefined} actions={actions}>
      <ScrollBody>
        {surveys.length === 0 ? (
          <StateMessage
            icon={Footprints}
            title={t('surveys.empty.title')}
            message={t('surveys.empty.message')}
          />
        ) : (
          <ListCard>
            {surveys.map(({ id }) => (
              <SurveyRow key={id} surveyId={id} />
            ))}
          </ListCard>
        )}
      </ScrollBody>
      {isSelectingBuilding && (
        <ListSheet
          title={t('surveys.chooseBuilding')}
          items={buildings}
          getItemKey={(name) => name}
          renderItem={(name) => <Row title={name} hasChevron onPress={() => openSurveyForm(name)} />}
          onClose={() => setIsSelectingBuilding(false)}
        />
      )}
    </StackLayout>
  );
}

function SurveyRow({ surveyId }: { surveyId: string }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const result = useSurveyResult(surveyId);
  if (!result) return null;

  const { survey, tally } = result;
  const isFinished = survey.finishedAt !== null;
  return (
    <Row
      title={survey.name}
      subtitle={`${describeSurvey(survey, localizer)}\n${describeTally(tally, t)}`}
      value={
        <HeadlineValue
          value={formatPassRate(tally)}
          label={t(isFinished ? 'surveys.finished' : 'surveys.inProgress')}
          tone={isFinished ? 'muted' : 'accent'}
        />
      }
      hasChevron
      onPress={() => navigation.navigate('surveyResult', { surveyId })}
    />
  );
}
