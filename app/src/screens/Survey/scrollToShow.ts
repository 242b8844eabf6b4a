import type {ScrollView, View} from 'react-native';
import {onceMounted} from '@/device/onceMounted';

/** Documented on ScrollView, but missing from its TypeScript declaration. */
type WithContent = ScrollView & {getInnerViewRef(): View | null};

/** Scrolls until `child` is this far from the top or the left. It jumps, so nobody has to watch a long slide. */
export function scrollToShow(
  scroll: ScrollView | null,
  child: View | null,
  margin: {top: number} | {left: number},
): void {
  const content = (scroll as WithContent | null)?.getInnerViewRef();
  if (!scroll || !content) return;
  child?.measureLayout(content, (x, y) => {
    const to =
      'top' in margin ? {y: Math.max(0, y - margin.top)} : {x: Math.max(0, x - margin.left)};
    onceMounted(() => scroll.scrollTo({...to, animated: false}));
  });
}
