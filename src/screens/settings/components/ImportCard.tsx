import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { JobActions } from '@/components/jobs/JobActions';
import { useJob } from '@/components/jobs/useJob';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useDevice } from '@/contexts/useDevice';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import type { ImportPlan } from '@/services/import.service';
import { ImportSheet } from '../Import.sheet';
import { TopicCard } from './TopicCard';

export function ImportCard() {
  const { t } = useLocalizer();
  const { filePicker } = useDevice();
  const { imports } = useServices();
  const { showSuccess } = useFeedback();
  const job = useJob();
  const [plan, setPlan] = useState<ImportPlan | null>(null);

  function selectFile() {
    job.startJob(async (options) => {
      const file = await filePicker.selectFile();
      if (file) setPlan(await imports.planImport(file, options).finally(file.releaseFile));
    });
  }

  function applyPlan(confirmedPlan: ImportPlan) {
    setPlan(null);
    job.startJob(async (options) => {
      await imports.applyImport(confirmedPlan, options);
      showSuccess(t('backup.import.done'));
    });
  }

  return (
    <TopicCard icon={Download} title={t('backup.import.title')} message={t('backup.import.message')}>
      <ButtonRow>
        <JobActions job={job}>
          <Button
            label={t('backup.import.action')}
            icon={FolderOpen}
            variant="secondary"
            onPress={selectFile}
          />
        </JobActions>
      </ButtonRow>
      {plan && <ImportSheet plan={plan} onConfirm={() => applyPlan(plan)} onClose={() => setPlan(null)} />}
    </TopicCard>
  );
}
