import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../Card';
import { SheetFrame, type SheetBaseProps } from './SheetFrame';

const SNAP_POINTS = ['88%'];

interface ListSheetProps<Item> extends SheetBaseProps {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Stays below the title while the list scrolls. */
  toolbar?: ReactNode;
  /** Scrolls with the list, above its first item. */
  listHeader?: ReactElement;
}

/** A tall sheet with a virtualised list. */
export function ListSheet<Item>({
  items,
  getItemKey,
  renderItem,
  toolbar,
  listHeader,
  ...frameProps
}: ListSheetProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame
      {...frameProps}
      snapPoints={SNAP_POINTS}
      renderContent={(header) => (
        <>
          <View className="gap-3 px-4 pb-1">
            {header}
            {toolbar}
          </View>
          <BottomSheetFlatList
            data={items}
            keyExtractor={getItemKey}
            renderItem={({ item }: ListRenderItemInfo<Item>) => renderItem(item)}
            ListHeaderComponent={listHeader}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
          />
        </>
      )}
    />
  );
}
