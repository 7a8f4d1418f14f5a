import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { colors, fonts } from '../../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...rest }: Props) {
  return <NativeText style={[styles[variant], color !== undefined && { color }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 19, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 16, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  note: { fontFamily: fonts.regular, fontSize: 14, color: colors.muted },
  number: { fontFamily: fonts.mono, fontSize: 16, color: colors.text },
  bigNumber: { fontFamily: fonts.mono, fontSize: 26, color: colors.text },
  code: { fontFamily: fonts.mono, fontSize: 12, color: colors.muted },
});
