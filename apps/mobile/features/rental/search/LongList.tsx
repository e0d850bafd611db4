import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

export function LongList<Item>(props: FlashListProps<Item> & { ref: Ref<FlashListRef<Item>> }): ReactNode {
  // A new order starts at the top, instead of following the row that was in view.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
