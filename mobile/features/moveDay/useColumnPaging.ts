import { useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../shared/theme';

export const COLUMN_GAP = spacing.md;
const MIN_COLUMN_WIDTH = 252;
/** Above 2/3, so that the maximum scroll offset rounds to the last column's index. */
const COLUMN_WIDTH_RATIO = 0.68;

interface ColumnPaging {
  columnWidth: number;
  visibleIndex: number;
  scrollToColumn: (index: number) => void;
  /** Spread these on the horizontal ScrollView that contains the columns. */
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

export function useColumnPaging(initialIndex: number): ColumnPaging {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const columnWidth = Math.max(Math.round(width * COLUMN_WIDTH_RATIO), MIN_COLUMN_WIDTH);
  const interval = columnWidth + COLUMN_GAP;

  const scrollToIndex = (index: number, animated: boolean): void =>
    scrollViewRef.current?.scrollTo({ x: index * interval, animated });

  return {
    columnWidth,
    visibleIndex,
    scrollToColumn: (index) => scrollToIndex(index, !isMotionReduced),
    scrollViewProps: {
      ref: scrollViewRef,
      snapToInterval: interval,
      decelerationRate: 'fast',
      scrollEventThrottle: 32,
      onContentSizeChange: () => scrollToIndex(visibleIndex, false),
      onScroll: ({ nativeEvent }) =>
        setVisibleIndex(Math.round(nativeEvent.contentOffset.x / interval)),
    },
  };
}
