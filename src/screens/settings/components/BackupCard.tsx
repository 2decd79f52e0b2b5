import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { JobActions } from '@/components/jobs/JobActions';
import { useJob } from '@/components/jobs/useJob';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useStoredCounts } from '../hooks/useStoredCounts';
import { TopicCard } from './TopicCard';

export function BackupCard() {
  const { t } = useLocalizer();
  const { backup } = useServices();
  const storedCounts = useStoredCounts();
  const job = useJob();
  const [skippedCount, setSkippedCount] = useState(0);

  function shareBackup() {
    job.startJob(async (options) => {
      const result = await backup.shareBackup(options);
      setSkippedCount(result.skippedCount);
    });
  }

  return (
    <TopicCard
      icon={DatabaseBackup}
      title={t('backup.create.title')}
      subtitle={storedCounts.description}
      message={t('backup.create.message')}
    >
      {skippedCount > 0 && <Notice tone="warning" message={t('export.skipped', { count: skippedCount })} />}
      <ButtonRow>
        <JobActions job={job}>
          <Button
            label={t('backup.create.action')}
            icon={Share2}
            isDisabled={storedCounts.isEmpty}
            onPress={shareBackup}
          />
        </JobActions>
      </ButtonRow>
    </TopicCard>
  );
}
