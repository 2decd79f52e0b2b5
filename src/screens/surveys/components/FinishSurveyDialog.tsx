import { Dialog } from '@/components/ui/Dialog';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';

interface FinishSurveyDialogProps {
  surveyId: string;
  onFinished?: () => void;
  onClose: () => void;
}

export function FinishSurveyDialog({ surveyId, onFinished, onClose }: FinishSurveyDialogProps) {
  const { t } = useLocalizer();
  const { surveys } = useServices();
  const { tryAction } = useFeedback();

  function finishSurvey() {
    onClose();
    if (tryAction(() => surveys.finishSurvey(surveyId))) onFinished?.();
  }

  return (
    <Dialog
      title={t('surveys.finish.action')}
      message={t('surveys.finish.message')}
      actions={[{ label: t('surveys.finish.confirm'), onPress: finishSurvey }]}
      onCancel={onClose}
    />
  );
}
