import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState, type UIEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import { ROW_HEIGHT } from './columns';

const OVERSCAN_ROW_COUNT = 15;

/** The rows to render and the row that the keyboard is on. Both return to the top when orderKey changes. */
export function useVirtualRows(rowCount: number, orderKey: string) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const windowRowCount = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const [topIndex, setTopIndex] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);

  const [previousOrderKey, setPreviousOrderKey] = useState(orderKey);
  if (orderKey !== previousOrderKey) {
    setPreviousOrderKey(orderKey);
    setTopIndex(0);
    setActiveIndex(0);
    setHasScrolled(false);
  }
  useEffect(() => void scrollerRef.current?.scrollTo({ top: 0 }), [orderKey]);

  function handleScroll({ currentTarget: { scrollTop } }: UIEvent) {
    setTopIndex(Math.floor(scrollTop / ROW_HEIGHT));
    if (scrollTop > 0) setHasScrolled(true);
  }

  function activateRow(requestedIndex: number) {
    const index = clamp(requestedIndex, 0, rowCount - 1);
    const scroller = scrollerRef.current!;
    // The header covers the height of one row.
    const minScrollTop = (index + 2) * ROW_HEIGHT - scroller.clientHeight;
    scroller.scrollTo({ top: clamp(scroller.scrollTop, minScrollTop, index * ROW_HEIGHT) });
    setActiveIndex(index);
  }

  return {
    scrollerRef,
    handleScroll,
    hasScrolled,
    startIndex: clamp(topIndex - OVERSCAN_ROW_COUNT, 0, rowCount),
    endIndex: Math.min(topIndex + windowRowCount + OVERSCAN_ROW_COUNT, rowCount),
    activeIndex: Math.min(activeIndex, rowCount - 1),
    activateRow,
  };
}
