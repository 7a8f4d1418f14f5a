import { Children } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import { AlertSpeech } from './Announcement';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...rest }: Props) {
  const text = <NativeText style={[styles[variant], color !== undefined && { color }, style]} {...rest} />;
  if (rest.role !== 'alert') return text;
  const words = Children.toArray(rest.children).filter((child) => typeof child !== 'object');
  return (
    <>
      {text}
      <AlertSpeech text={words.join('')} />
    </>
  );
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
