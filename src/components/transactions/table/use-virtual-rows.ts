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
  const [active, setActive] = useState({ orderKey, index: 0 });

  useEffect(() => void scrollerRef.current?.scrollTo({ top: 0 }), [orderKey]);

  function activateRow(requestedIndex: number) {
    const index = clamp(requestedIndex, 0, rowCount - 1);
    const scroller = scrollerRef.current!;
    // The header covers the height of one row.
    const minScrollTop = (index + 2) * ROW_HEIGHT - scroller.clientHeight;
    scroller.scrollTo({ top: clamp(scroller.scrollTop, minScrollTop, index * ROW_HEIGHT) });
    setActive({ orderKey, index });
  }

  return {
    scrollerRef,
    handleScroll: (event: UIEvent) => setTopIndex(Math.floor(event.currentTarget.scrollTop / ROW_HEIGHT)),
    startIndex: clamp(topIndex - OVERSCAN_ROW_COUNT, 0, rowCount),
    endIndex: Math.min(topIndex + windowRowCount + OVERSCAN_ROW_COUNT, rowCount),
    activeIndex: active.orderKey === orderKey ? Math.min(active.index, rowCount - 1) : 0,
    activateRow,
  };
}
