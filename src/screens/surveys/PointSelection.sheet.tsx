import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { ListSheet } from '@/components/ui/sheet/ListSheet';
import { useLocalizer } from '@/contexts/useLocalizer';
import { containsAllIds, toggleIds } from '@/lib/selection/toggleIds';
import { formatPointName } from '@/lib/surveys/surveyLabels';
import { groupByFloor } from '@/lib/targets/groupTargets';
import { formatFloorHeading } from '@/lib/targets/targetLabels';
import type { Target } from '@/types/target.types';

interface PointSelectionSheetProps {
  /** In walking order. */
  targets: Target[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

/** Includes or leaves out single points and whole floors. */
export function PointSelectionSheet({ targets, selectedIds, onChange, onClose }: PointSelectionSheetProps) {
  const { t } = useLocalizer();
  const allIds = targets.map(({ id }) => id);
  const options = groupByFloor(targets).flatMap(({ name, items }) => [
    {
      key: `floor:${name}`,
      title: formatFloorHeading(name, t),
      icon: Layers,
      ids: items.map(({ id }) => id),
    },
    ...items.map((target) => ({
      key: target.id,
      title: formatPointName(target, t),
      icon: undefined,
      ids: [target.id],
    })),
  ]);

  const selectedIdSet = new Set(selectedIds);
  const areAllSelected = (ids: string[]) => containsAllIds(selectedIdSet, ids);

  function togglePoints(ids: string[]) {
    const newIds = toggleIds(selectedIdSet, ids);
    onChange(allIds.filter((id) => newIds.has(id)));
  }

  return (
    <ListSheet
      title={t('surveys.pointCount', { count: selectedIds.length })}
      accessory={
        <LinkButton
          label={t(areAllSelected(allIds) ? 'common.selectNone' : 'common.selectAll')}
          onPress={() => togglePoints(allIds)}
        />
      }
      items={options}
      getItemKey={(option) => option.key}
      renderItem={({ title, icon, ids }) => (
        <View className={icon ? undefined : 'pl-13'}>
          <OptionRow
            role="checkbox"
            title={title}
            icon={icon}
            isSelected={areAllSelected(ids)}
            onPress={() => togglePoints(ids)}
          />
        </View>
      )}
      onClose={onClose}
    />
  );
}
