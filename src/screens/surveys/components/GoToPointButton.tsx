import { useState } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { ListSheet } from '@/components/ui/sheet/ListSheet';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { formatPointName, formatRsrp } from '@/lib/surveys/surveyLabels';
import type { SurveyResult } from '@/lib/surveys/surveyResult';

/** Opens a list of all points, measured or not, and makes the selected one current. */
export function GoToPointButton({
  label,
  result: { survey, points },
}: {
  label: string;
  result: SurveyResult;
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { surveys } = useServices();
  const { tryAction } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);

  function goToPoint(targetId: string) {
    setIsOpen(false);
    tryAction(() => surveys.goToPoint(survey.id, targetId));
  }

  return (
    <>
      <LinkButton label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListSheet
          title={t('surveys.walk.goToPoint')}
          items={points}
          getItemKey={({ targetId }) => targetId}
          renderItem={(point) => (
            <OptionRow
              title={formatPointName(point, t)}
              subtitle={
                point.measurement ? formatRsrp(point.measurement.rsrp, localizer) : t('surveys.notMeasured')
              }
              isSelected={point.targetId === survey.currentTargetId}
              onPress={() => goToPoint(point.targetId)}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
