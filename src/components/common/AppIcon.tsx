import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function AppIcon({ name, color = colors.text, size = 24 }: { name: IconName; color?: string; size?: number }) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
