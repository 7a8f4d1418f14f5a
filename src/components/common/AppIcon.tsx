import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { colors } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const AppIcon = memo(function AppIcon({ name, color = colors.text, size = 24 }: Props) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
});
