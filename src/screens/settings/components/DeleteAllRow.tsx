import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { useStoredCounts } from '../hooks/useStoredCounts';

export function DeleteAllRow() {
  const { t } = useLocalizer();
  const { data } = useServices();
  const { tryAction } = useFeedback();
  const storedCounts = useStoredCounts();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllData() {
    setIsConfirming(false);
    tryAction(data.deleteAllData, t('settings.deleteAll.done'));
  }

  return (
    <>
      <Row
        icon={Trash2}
        title={t('settings.deleteAll.action')}
        subtitle={storedCounts.description}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('settings.deleteAll.title')}
          message={`${storedCounts.description}\n\n${t('settings.deleteAll.message')}`}
          actions={[{ label: t('settings.deleteAll.confirm'), variant: 'danger', onPress: deleteAllData }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
