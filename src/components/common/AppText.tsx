import { Children, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import { AlertSpeech } from './Announcement';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
}

const NUMBER_AND_UNIT = /(\d) (?=°C|%|(?:mA|A|ms|s|min|h|days?|m|dBm|Hz|bytes|AM|PM)\b)/g;

const isWords = (child: ReactNode) => typeof child === 'string' || typeof child === 'number';

/** Keeps each number on the same line as its unit, also where JSX gives the two as separate children. */
function unbroken(children: ReactNode): ReactNode {
  if (typeof children === 'string') return children.replace(NUMBER_AND_UNIT, '$1\u00a0');
  if (!Array.isArray(children)) return children;
  const parts: ReactNode[] = [];
  for (const child of Children.toArray(children)) {
    parts.push(isWords(child) && isWords(parts.at(-1)) ? `${parts.pop()}${child}` : child);
  }
  return parts.map(unbroken);
}

export function AppText({ variant = 'body', color, style, children, ...rest }: Props) {
  const text = (
    <NativeText style={[styles[variant], color !== undefined && { color }, style]} {...rest}>
      {unbroken(children)}
    </NativeText>
  );
  if (rest.role !== 'alert') return text;
  const words = Children.toArray(children).filter(isWords);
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
