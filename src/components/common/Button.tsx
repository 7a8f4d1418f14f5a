import type { ComponentProps } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: { fill: colors.teal, ink: colors.white },
  danger: { fill: colors.red, ink: colors.white },
  onRed: { fill: colors.white, ink: colors.red },
  tinted: { fill: colors.tealTint, ink: colors.tealText },
  light: { fill: colors.white, ink: colors.text },
  text: { fill: 'transparent', ink: colors.blue },
  textOnDark: { fill: 'transparent', ink: colors.white },
};

interface Props extends Pick<ComponentProps<typeof Touchable>, 'actsOnTouch' | 'takesQuickTap'> {
  title: string;
  /** For when the title alone would not tell it from another button. */
  label?: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For the buttons that move or stop the motor. */
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button keeps its title to one line, which clips at large font sizes. This one wraps. */
export function Button(props: Props) {
  const { title, label = title, look = 'text', icon, large, disabled, busy, onPress, style, ...touch } = props;
  const { fill, ink } = LOOKS[look];
  const color = disabled ? colors.muted : ink;
  const backgroundColor = disabled && fill !== 'transparent' ? colors.line : fill;
  return (
    <Touchable
      label={label}
      disabled={disabled}
      aria-busy={busy}
      {...touch}
      onPress={() => onPress()}
      style={[styles.button, large && styles.large, { backgroundColor }, style]}
    >
      {busy ? <ActivityIndicator color={color} size={24} aria-hidden /> : icon && <AppIcon name={icon} color={color} />}
      <AppText variant={large ? 'title' : 'strong'} color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** Buttons at the end of a box or dialog. */
export function ButtonRow({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    maxWidth: '100%',
    borderRadius: sizes.corner,
  },
  large: { minHeight: sizes.motionTarget, flexWrap: 'wrap', alignContent: 'center', paddingHorizontal: 12 },
  title: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
