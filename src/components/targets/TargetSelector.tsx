import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { Row } from '@/components/ui/Row';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useTarget } from '@/contexts/useStoredData';
import { getTargetLabel } from '@/lib/targets/targetLabels';
import { TargetPickerSheet } from './TargetPicker.sheet';

interface TargetSelectorProps {
  targetId: string | null;
  onSelect: (targetId: string | null) => void;
}

/** A row that shows the target and opens the picker. */
export function TargetSelector({ targetId, onSelect }: TargetSelectorProps) {
  const { t } = useLocalizer();
  const target = useTarget(targetId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, subtitle } = getTargetLabel(target, t);

  return (
    <>
      <Row
        icon={Building2}
        title={title}
        subtitle={target ? subtitle : t('targets.picker.title')}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TargetPickerSheet
          selectedTargetId={targetId}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
