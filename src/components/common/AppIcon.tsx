import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function AppIcon({ name, color = colors.text, size = 24 }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}
