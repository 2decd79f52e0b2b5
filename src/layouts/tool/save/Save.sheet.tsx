import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { HeadlineValue } from '@/components/records/HeadlineValue';
import { SignalImageSwitches } from '@/components/records/SignalImageSwitches';
import { useNoteInput } from '@/components/records/useNoteInput';
import { TargetSelector } from '@/components/targets/TargetSelector';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { FormField } from '@/components/ui/form/FormField';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useFeedback } from '@/contexts/useFeedback';
import { useInlineError } from '@/contexts/useInlineError';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useServices } from '@/contexts/useServices';
import { getHeadline } from '@/lib/kinds/kindDefinitions';
import type { FrozenReading } from '@/types/record.types';
import type { SaveAction } from '../useTool';
import { CoordinatesRow } from './CoordinatesRow';
import { useCoordinates } from './useCoordinates';

const ACTION_BUTTONS = {
  save: { labelKey: 'common.save', icon: Check },
  share: { labelKey: 'save.saveAndShare', icon: Share2 },
} as const;

interface SaveSheetProps {
  reading: FrozenReading;
  mainAction: SaveAction;
  targetId: string | null;
  onChangeTarget: (targetId: string | null) => void;
  onClose: () => void;
}

/** Memoized, because the tool behind it renders with every sample. */
export const SaveSheet = memo(function SaveSheet({
  reading,
  mainAction,
  targetId,
  onChangeTarget,
  onClose,
}: SaveSheetProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { records, images } = useServices();
  const { showError, showSuccess } = useFeedback();
  const { note, isChanged, fieldProps } = useNoteInput(null);
  const coordinatesRequest = useCoordinates();
  const [options, setOptions] = useState({
    includeChart: true,
    includeNeighbors: true,
    includeCoordinates: true,
  });
  const { errorMessage, tryAction } = useInlineError();
  // The buttons stay tappable while the sheet slides out.
  const isSavedRef = useRef(false);

  function saveRecord(action: SaveAction) {
    if (note === undefined || isSavedRef.current) return;
    const { coordinates } = coordinatesRequest;
    const includeCoordinates = coordinates !== null && options.includeCoordinates;
    const annotations = { ...options, ...coordinates, includeCoordinates, targetId, note };
    if (!tryAction(() => records.saveReading(reading, annotations))) return;
    isSavedRef.current = true;
    showSuccess(t('save.saved'));
    onClose();
    if (action === 'share') images.shareImage(reading.id).catch(showError);
  }

  const orderedActions: SaveAction[] = mainAction === 'save' ? ['share', 'save'] : ['save', 'share'];
  return (
    <Sheet
      title={t('save.title')}
      accessory={<HeadlineValue {...getHeadline(reading.kind, reading.payload, localizer)} />}
      hasUnsavedText={isChanged}
      errorMessage={errorMessage}
      onClose={onClose}
      actions={orderedActions.map((action) => (
        <Button
          key={action}
          label={t(ACTION_BUTTONS[action].labelKey)}
          icon={ACTION_BUTTONS[action].icon}
          variant={action === mainAction ? 'primary' : 'secondary'}
          isDisabled={note === undefined}
          onPress={() => saveRecord(action)}
        />
      ))}
    >
      <View className="rounded-2xl bg-raised px-3.5">
        <TargetSelector targetId={targetId} onSelect={onChangeTarget} />
      </View>
      <FormField {...fieldProps} />
      <DividedList>
        {reading.kind === 'signal' && (
          <SignalImageSwitches
            options={options}
            onChange={(changes) => setOptions({ ...options, ...changes })}
          />
        )}
        <CoordinatesRow
          request={coordinatesRequest}
          isIncluded={options.includeCoordinates}
          onChangeIncluded={(includeCoordinates) => setOptions({ ...options, includeCoordinates })}
        />
      </DividedList>
    </Sheet>
  );
});
