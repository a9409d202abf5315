import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { LONG_LIST_HABITS, type LongListProps } from './longListProps';

/** A list that draws only the rows near the view. */
export function LongList<Item>({ listRef, ...props }: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      ref={listRef as Ref<FlashListRef<Item>>}
      // Otherwise a new row at the top would push the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...LONG_LIST_HABITS}
      {...props}
    />
  );
}
