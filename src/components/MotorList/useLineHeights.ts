import { useRef } from 'react';

import { listRow } from '../common/listRow';

/**
 * Gives a FlatList the place of every line: measured if it has been drawn, and guessed from the first if not. Left to
 * itself the list is only as long as what it has drawn, and a fling stops short of the end.
 */
export function useLineHeights() {
  const heights = useRef<number[]>([]);
  const heightOf = (index: number) => heights.current[index] ?? heights.current[0] ?? listRow.row.minHeight;

  return {
    setLineHeight(index: number, height: number) {
      // A covered screen measures as zero in a browser.
      if (height > 0) heights.current[index] = height;
    },
    getItemLayout(_lines: unknown, index: number) {
      let offset = 0;
      for (let above = 0; above < index; above++) offset += heightOf(above);
      return { index, offset, length: heightOf(index) };
    },
  };
}
