import { configureFonts, DefaultTheme } from 'react-native-paper';

/** One light theme, for sunlight. Every text colour has 4.5:1 contrast on white, on the band grey and on its tint. */
export const colors = {
  /** The header; below it, only Stop, faults and limits. */
  red: '#cc0000',
  redTint: '#fdecec',
  teal: '#007c8c',
  tealText: '#006876',
  tealTint: '#d5edf0',
  blue: '#005fc4',
  blueTint: '#dce9fa',
  green: '#1d8a3c',
  greenText: '#17692e',
  greenTint: '#e3f4e7',
  amber: '#e39a00',
  amberText: '#764b00',
  amberTint: '#fff1d1',
  text: '#111111',
  muted: '#5e5e5e',
  outdated: '#6c6c6c',
  faint: '#a9a9a9',
  line: '#dcdcdc',
  band: '#f0f0f0',
  white: '#ffffff',
  slate: '#2b2f33',
  backdrop: 'rgba(0, 0, 0, 0.5)',
} as const;

export const tones = {
  plain: { ink: colors.text, tint: colors.band },
  active: { ink: colors.tealText, tint: colors.tealTint },
  good: { ink: colors.greenText, tint: colors.greenTint },
  warning: { ink: colors.amberText, tint: colors.amberTint },
  danger: { ink: colors.red, tint: colors.redTint },
} as const;

export type Tone = keyof typeof tones;

export const fonts = { regular: 'Roboto_400Regular', bold: 'Roboto_700Bold', mono: 'SpaceMono_700Bold' } as const;

export const sizes = {
  gutter: 12,
  corner: 10,
  target: 48,
  motionTarget: 64,
  /** Lists and forms stop growing here on a tablet. */
  column: 720,
  cramped: 340,
  /** From this window width the side navigation and two panes fit. */
  wide: 720,
  /** Below this window height a phone is on its side, and has no room for two panes or for tabs at the foot. */
  short: 480,
} as const;

// Paper's Babel plugin does not know this theme by its other name, MD3LightTheme, and would bundle all of Paper.
export const paperTheme = {
  ...DefaultTheme,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.teal,
    error: colors.red,
    background: colors.white,
    surface: colors.white,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    onSurfaceDisabled: colors.muted,
    outline: colors.muted,
  },
};
