import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LongListHandle {
  scrollToOffset(to: { offset: number; animated?: boolean }): void;
}

export interface LongListProps<Item> {
  listRef?: Ref<LongListHandle>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** Rows of one type are reused for each other. */
  getItemType?: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  onEndReached?: () => void;
  contentContainerStyle?: StyleProp<ViewStyle>;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
}

export const LONG_LIST_HABITS = {
  keyboardShouldPersistTaps: 'handled',
  onEndReachedThreshold: 1.5,
} as const;
