import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export function EmptyState({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  return (
    <View style={styles.empty}>
      <IconBadge icon={icon} size={96} />
      <AppText style={styles.text}>{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 20, paddingHorizontal: 24, paddingVertical: 56 },
  text: { textAlign: 'center', fontSize: 18 },
});
