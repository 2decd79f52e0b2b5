import { useLocalizer } from '@/contexts/useLocalizer';
import { ScrollBody } from '@/layouts/ScrollBody';
import { StackLayout } from '@/layouts/Stack.layout';
import { BackupCard } from './components/BackupCard';
import { ImportCard } from './components/ImportCard';

export function BackupScreen() {
  const { t } = useLocalizer();
  return (
    <StackLayout title={t('backup.title')}>
      <ScrollBody>
        <BackupCard />
        <ImportCard />
      </ScrollBody>
    </StackLayout>
  );
}
