import { colors, fonts } from '../../constants/theme';
import { TIME_FIELD_STYLE, type TimeFieldProps } from './timeFieldShared';

/** The phone's picker draws nothing in a browser, which has a time input of its own. */
export function TimeField({ label, value, disabled, onChange }: TimeFieldProps) {
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value ?? ''}
      disabled={disabled}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...TIME_FIELD_STYLE,
        boxSizing: 'border-box',
        maxWidth: '100%',
        fontFamily: fonts.mono,
        fontSize: 16,
        color: disabled ? colors.outdated : colors.blue,
      }}
    />
  );
}
