import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { listRow } from '../common/listRow';

/** Grey shapes where motors may yet appear. */
export function Skeletons({ count }: { count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} testID="skeleton" aria-hidden style={[listRow.row, listRow.ruled, styles.row]}>
      <View style={[styles.shape, styles.icon]} />
      <View style={styles.lines}>
        <View style={[styles.shape, styles.name]} />
        <View style={[styles.shape, styles.id]} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: 80 },
  lines: { flex: 1, gap: 8, maxWidth: 320 },
  shape: { height: 14, borderRadius: 7, backgroundColor: colors.band },
  icon: { width: 28, height: 28 },
  name: { width: '45%' },
  id: { width: '70%' },
});
