import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {Platform, View, type ViewProps} from 'react-native';

/** FlashList throws if a row's size arrives after the list has shrunk (Shopify/flash-list#2291). */
function Cell({onLayout, index: _, ...view}: ViewProps & {index: number}): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => (latest.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={event => latest.current?.(event)} />;
}

/**
 * A list that draws one screenful. In a browser a hidden screen's rows have no height, so all of
 * them would fit and be drawn. There the list leaves with its screen, and comes back at its place.
 */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement | null {
  const list = useRef<FlashListRef<Item>>(null);
  const firstShown = useRef(0);
  if (!useIsFocused() && Platform.OS === 'web') return null;
  const place = Math.min(firstShown.current, (props.data?.length ?? 0) - 1);
  return (
    <FlashList
      ref={list}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      initialScrollIndex={!list.current && place > 0 ? place : undefined}
      onScroll={() => (firstShown.current = list.current?.getFirstVisibleIndex() ?? 0)}
      {...props}
    />
  );
}
