import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: named, big enough for a glove, visibly pressed, and safe from a double tap. */
export function Touchable({ label, style, onPress, ...rest }: Props) {
  // Stop is known by its name, so that no Stop anywhere can be left without its exemption.
  const takesTap = useTapGuard(`${label} ${rest['aria-checked']}`, label === 'Stop');
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={(event) => takesTap(event) && onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.6 },
});
