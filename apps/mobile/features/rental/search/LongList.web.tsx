import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** Adds rows as they come near, and keeps them. Those of a covered screen have no height, so recycling would lose the place. */
export function LongList<Item>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...props} disableVirtualization initialNumToRender={2} maxToRenderPerBatch={3} />;
}
