import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState } from 'react';
import { Divider } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/form/SearchField';
import { useSearchQuery } from '@/components/ui/form/useSearchQuery';
import { Footnote } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { ListSheet } from '@/components/ui/sheet/ListSheet';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecentTargets } from '@/contexts/useStoredData';
import { searchTargets } from '@/lib/targets/findTargets';
import { getTargetLabel } from '@/lib/targets/targetLabels';
import { NewTargetSheet } from './NewTarget.sheet';

interface TargetPickerSheetProps {
  /** Null marks Unassigned; undefined marks nothing. */
  selectedTargetId?: string | null;
  onSelect: (targetId: string | null) => void;
  onClose: () => void;
}

/** Memoized, because a tool behind it renders with every sample. */
export const TargetPickerSheet = memo(function TargetPickerSheet({
  selectedTargetId,
  onSelect,
  onClose,
}: TargetPickerSheetProps) {
  const { t } = useLocalizer();
  const targets = useRecentTargets();
  const { control, query } = useSearchQuery();
  const [isAdding, setIsAdding] = useState(false);
  // The undefined entry is Unassigned.
  const options = useMemo(
    () => (query === '' ? [undefined, ...targets] : searchTargets(targets, query)),
    [targets, query],
  );

  function selectTarget(targetId: string | null) {
    onSelect(targetId);
    onClose();
  }

  if (isAdding) return <NewTargetSheet recentTarget={targets[0]} onSelect={selectTarget} onClose={onClose} />;
  return (
    <ListSheet
      title={t('targets.picker.title')}
      onClose={onClose}
      toolbar={targets.length > 0 && <SearchField label={t('targets.search')} control={control} />}
      listHeader={
        <>
          <Row icon={Plus} title={t('targets.new')} onPress={() => setIsAdding(true)} />
          {options.length > 0 ? <Divider /> : <Footnote>{t('targets.noMatch.title')}</Footnote>}
        </>
      }
      items={options}
      getItemKey={(target) => target?.id ?? 'unassigned'}
      renderItem={(target) => (
        <OptionRow
          {...getTargetLabel(target, t)}
          isSelected={(target?.id ?? null) === selectedTargetId}
          onPress={() => selectTarget(target?.id ?? null)}
        />
      )}
    />
  );
});
