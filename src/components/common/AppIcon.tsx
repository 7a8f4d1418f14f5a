import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';

import CODE_POINTS from '../../assets/icons.json';
import { colors } from '../../constants/theme';

/** For another icon, copy its line from the library's MaterialCommunityIcons.json into assets/icons.json. */
export type IconName = keyof typeof CODE_POINTS;

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

const fontFamily = MaterialCommunityIcons.getFontFamily();

/**
 * Always beside words or inside a labelled control, so screen readers skip it. The font is loaded before the first
 * screen, so this is plain text, where the library's component would check for the font at every mount.
 */
export function AppIcon({ name, color = colors.text, size = 24 }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={{ fontFamily, fontSize: size, color }}>
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
}
