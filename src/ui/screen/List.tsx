import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactElement, type Ref } from 'react';
import { KeyboardScrollView } from './KeyboardScrollView';
import { ScreenContext, useContentPadding } from './screen-context';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle' | 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
}

// By default FlashList scrolls to follow the first visible item, which hides rows that are added above it.
const FIXED_SCROLL_POSITION = { disabled: true };
// How far beyond the viewport rows are rendered, in points. FlashList's default varies by platform.
const DRAW_DISTANCE = 250;

/** The virtualized content of a `Screen`, with its margins. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { onScroll } = use(ScreenContext);
  const padding = useContentPadding();
  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      drawDistance={DRAW_DISTANCE}
      {...props}
      renderScrollComponent={KeyboardScrollView}
      onScroll={onScroll}
      contentContainerStyle={padding}
    />
  );
}
