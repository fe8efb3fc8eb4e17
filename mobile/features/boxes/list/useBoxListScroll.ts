import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useStackNavigation } from '../../common/routes';
import type { BoxListItem } from './useBoxListItems';

/**
 * Returns the ref of a list that scrolls to its start when `filterKey` changes, and to its end
 * when the user returns from adding a box, which raises `highestBoxNumber`.
 */
export function useBoxListScroll(
  filterKey: string,
  highestBoxNumber: number,
): RefObject<FlashListRef<BoxListItem> | null> {
  const navigation = useStackNavigation();
  const listRef = useRef<FlashListRef<BoxListItem>>(null);
  const numberAtBlurRef = useRef(highestBoxNumber);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  const handleBlur = useEffectEvent(() => {
    numberAtBlurRef.current = highestBoxNumber;
  });
  const handleFocus = useEffectEvent(() => {
    if (highestBoxNumber > numberAtBlurRef.current)
      listRef.current?.scrollToEnd({ animated: false });
  });
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return listRef;
}
