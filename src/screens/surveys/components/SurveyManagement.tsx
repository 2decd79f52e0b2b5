import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ListCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import type { Survey } from '@/types/survey.types';
import { RenameSurveySheet } from '../RenameSurvey.sheet';
import { FinishSurveyDialog } from './FinishSurveyDialog';

/** Rename, finish and delete. */
export function SurveyManagement({ survey }: { survey: Survey }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { surveys } = useServices();
  const { tryAction } = useFeedback();
  const [overlay, setOverlay] = useState<'rename' | 'finish' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  function deleteSurvey() {
    closeOverlay();
    if (tryAction(() => surveys.deleteSurvey(survey.id), t('surveys.delete.done'))) navigation.goBack();
  }

  return (
    <>
      <ListCard>
        <Row icon={Pencil} title={t('surveys.rename')} onPress={() => setOverlay('rename')} />
        {survey.finishedAt === null && (
          <Row icon={Flag} title={t('surveys.finish.action')} onPress={() => setOverlay('finish')} />
        )}
        <Row
          icon={Trash2}
          title={t('surveys.delete.action')}
          isDestructive
          onPress={() => setOverlay('delete')}
        />
      </ListCard>
      {overlay === 'rename' && <RenameSurveySheet survey={survey} onClose={closeOverlay} />}
      {overlay === 'finish' && <FinishSurveyDialog surveyId={survey.id} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <Dialog
          title={t('common.deleteQuestion', { name: survey.name })}
          message={t('surveys.delete.message')}
          actions={[{ label: t('common.delete'), variant: 'danger', onPress: deleteSurvey }]}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
