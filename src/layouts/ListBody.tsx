import { FlashList, type FlashListProps } from '@shopify/flash-list';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

/** By default FlashList keeps the visible rows in place, which would hide a new record above the viewport. */
const POSITION_OPTIONS = { disabled: true };

/** The virtualised content of a screen. */
export function ListBody<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
