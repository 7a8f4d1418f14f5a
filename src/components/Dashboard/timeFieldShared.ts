import { colors, sizes } from '../../constants/theme';

export interface TimeFieldProps {
  label: string;
  /** "HH:mm". */
  value: string | null;
  disabled: boolean;
  onChange(time: string): void;
}

export interface TimePickerProps {
  date: Date;
  onPick(date: Date): void;
  onCancel(): void;
}

export const TIME_FIELD_STYLE = {
  minHeight: sizes.target,
  paddingLeft: 14,
  paddingRight: 14,
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: colors.muted,
  borderRadius: sizes.corner,
  backgroundColor: colors.white,
} as const;
