import Building2 from 'lucide-react-native/icons/building-2';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { TargetPickerSheet } from '@/components/targets/TargetPicker.sheet';
import { Button, IconButton } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useFeedback } from '@/contexts/useFeedback';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import type { Selection } from '../hooks/useSelection';
import { DeleteRecordsDialog } from './DeleteRecordsDialog';

export function SelectionActions({
  selection: { selectedRecordIds, endSelection },
}: {
  selection: Selection;
}) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { records } = useServices();
  const { tryAction } = useFeedback();
  const [pendingAction, setPendingAction] = useState<'assign' | 'delete' | null>(null);
  const isDisabled = selectedRecordIds.length === 0;
  const closeOverlay = () => setPendingAction(null);

  function assignTarget(targetId: string | null) {
    const message = t('records.selection.assigned', { count: selectedRecordIds.length });
    if (tryAction(() => records.updateRecords(selectedRecordIds, { targetId }), message)) endSelection();
  }

  return (
    <View className="px-4 py-3">
      <ButtonRow>
        <IconButton
          icon={Trash2}
          label={t('records.selection.delete')}
          variant="danger"
          isLarge
          isDisabled={isDisabled}
          onPress={() => setPendingAction('delete')}
        />
        <Button
          label={t('records.selection.assign')}
          icon={Building2}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => setPendingAction('assign')}
        />
        <Button
          label={t('export.title')}
          icon={Share2}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('export', { recordIds: selectedRecordIds })}
        />
      </ButtonRow>
      {pendingAction === 'assign' && <TargetPickerSheet onSelect={assignTarget} onClose={closeOverlay} />}
      {pendingAction === 'delete' && (
        <DeleteRecordsDialog recordIds={selectedRecordIds} onDeleted={endSelection} onClose={closeOverlay} />
      )}
    </View>
  );
}
