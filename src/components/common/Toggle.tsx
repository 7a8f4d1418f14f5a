import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch. A switch alone is too small for a glove, so the whole row works it. */
export function Toggle({ label, value, disabled, onChange }: Props) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <Touchable
        label={label}
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch aria-label={label} value={value} disabled={disabled} onValueChange={onChange} color={colors.green} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.target },
  label: { flex: 1 },
});
