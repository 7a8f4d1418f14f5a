import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { listRow } from '../common/listRow';

/** The shape of rows to come, while nothing has been heard yet. */
export function Skeletons() {
  return [1, 0.7, 0.4].map((opacity) => (
    <View key={opacity} aria-hidden testID="skeleton" style={[listRow.row, { opacity }]}>
      <View style={[styles.shape, styles.icon]} />
      <View style={[listRow.words, styles.lines]}>
        <View style={[styles.shape, styles.name]} />
        <View style={[styles.shape, styles.id]} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  shape: { backgroundColor: colors.band, borderRadius: 14 },
  icon: { width: 28, height: 28 },
  lines: { gap: 8 },
  name: { width: '45%', height: 16 },
  id: { width: '70%', height: 12 },
});
