import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { TargetRow } from '@/components/targets/TargetRow';
import { LinkButton } from '@/components/ui/Button';
import { ListCardSegment } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { useRecordsByTarget } from '@/contexts/useStoredData';
import { ListBody } from '@/layouts/ListBody';
import { groupTargets } from '@/lib/targets/groupTargets';
import { formatFloorHeading } from '@/lib/targets/targetLabels';
import type { Target } from '@/types/target.types';
import { DeleteTargetDialog } from './DeleteTargetDialog';
import { SwipeToDelete } from './SwipeToDelete';

type ListItem =
  | { type: 'building' | 'floor'; key: string; name: string }
  | { type: 'target'; key: string; target: Target; isFirst: boolean; isLast: boolean };

function buildListItems(targets: readonly Target[]): ListItem[] {
  const listItems: ListItem[] = [];
  for (const building of groupTargets(targets)) {
    listItems.push({ type: 'building', key: building.name, name: building.name });
    for (const { name, items } of building.floors) {
      listItems.push({ type: 'floor', key: `${building.name}\n${name}`, name });
      for (const [index, target] of items.entries()) {
        listItems.push({
          type: 'target',
          key: target.id,
          target,
          isFirst: index === 0,
          isLast: index === items.length - 1,
        });
      }
    }
  }
  return listItems;
}

export function TargetList({ targets }: { targets: readonly Target[] }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const recordsByTarget = useRecordsByTarget();
  const listItems = useMemo(() => buildListItems(targets), [targets]);
  const [targetToDelete, setTargetToDelete] = useState<Target | null>(null);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'target') {
      const summaries = recordsByTarget.get(item.target.id) ?? [];
      const subtitle =
        summaries.length > 0
          ? t('common.recordCount', { count: summaries.length })
          : t('targets.notMeasured');
      return (
        <View className={item.isLast ? 'pb-3' : undefined}>
          <ListCardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SwipeToDelete onSwipe={() => setTargetToDelete(item.target)}>
              <TargetRow target={item.target} summaries={summaries} subtitle={subtitle} />
            </SwipeToDelete>
          </ListCardSegment>
        </View>
      );
    }
    if (item.type === 'floor') {
      return (
        <Text variant="tag" tone="muted" role="heading" className="px-1 pb-2">
          {formatFloorHeading(item.name, t)}
        </Text>
      );
    }
    return (
      <SectionHeader title={item.name}>
        <LinkButton
          label={t('surveys.title')}
          accessibleName={`${t('surveys.title')}: ${item.name}`}
          onPress={() => navigation.navigate('surveys', { building: item.name })}
        />
      </SectionHeader>
    );
  }

  return (
    <>
      <ListBody
        data={listItems}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
      />
      {targetToDelete && (
        <DeleteTargetDialog target={targetToDelete} onClose={() => setTargetToDelete(null)} />
      )}
    </>
  );
}
