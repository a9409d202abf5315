import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';

import { LONG_LIST_HABITS, type LongListProps } from './longListProps';

/** FlashList reuses rows out of order, and a browser's Tab key and screen readers would follow. */
export function LongList<Item>({
  listRef,
  getItemType: _getItemType,
  ...props
}: LongListProps<Item>): ReactElement {
  return (
    <FlatList
      ref={listRef as Ref<FlatList<Item>>}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={5}
      {...LONG_LIST_HABITS}
      {...props}
    />
  );
}
