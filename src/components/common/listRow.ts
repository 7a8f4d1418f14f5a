import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';

/** The shape that a motor's row has in both lists. */
export const listRow = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 72, paddingVertical: 10, paddingLeft: 16 },
  words: { flex: 1, gap: 2 },
  /** The rule on the right shows where rows stand side by side. */
  ruled: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});
