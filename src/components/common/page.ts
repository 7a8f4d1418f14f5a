import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../constants/theme';

export const page = StyleSheet.create({
  white: { flex: 1, backgroundColor: colors.white },
  grey: { flex: 1, backgroundColor: colors.band },
  /** Keeps lists and forms readable on a tablet. */
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  scrollEnd: { paddingBottom: 24 },
  fill: { flex: 1 },
  gutter: { margin: sizes.gutter },
});
