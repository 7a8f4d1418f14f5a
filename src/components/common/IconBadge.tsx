import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppIcon, type IconName } from './AppIcon';

export const MOTOR_ICON: IconName = 'window-open-variant';

/** An icon in a white ring. */
export function IconBadge({ icon = MOTOR_ICON, size }: { icon?: IconName; size: number }) {
  return (
    <View style={[styles.ring, { width: size, height: size, borderRadius: size / 2 }]}>
      <AppIcon name={icon} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.muted,
    backgroundColor: colors.white,
  },
});
