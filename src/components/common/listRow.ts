import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';

/** The shape that a motor's row has in both lists. */
export const listRow = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 72,
    paddingVertical: 10,
    paddingLeft: 16,
  },
  /** Fills its place, which is as tall as the tallest row beside it. */
  cell: { flexGrow: 1 },
  words: { flex: 1, gap: 2 },
  /** The rule on the right shows where rows stand side by side. */
  ruled: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});

const NARROWEST_COLUMN = 400;

/** How many rows fit side by side in a width, given in points at the usual text size. */
export const columnsIn = (width: number) => Math.max(1, Math.floor(width / NARROWEST_COLUMN));
