import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from './Emblem';
import type { IconName } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  return (
    <View style={styles.empty}>
      <Emblem icon={icon} size={96} />
      <Text style={styles.text}>{text}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 20, paddingHorizontal: 24, paddingVertical: 56 },
  text: { textAlign: 'center', fontSize: 18 },
});
