import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { describeRange, type ConfigField, type ConfigTexts } from '../../motor/configRules';
import { CONTROL_LABELS } from '../../motor/controls';
import { DASH } from '../../motor/format';
import { LIMITS, NAME_LENGTH } from '../../motor/limits';
import type { Config } from '../../motor/messages';
import { offers } from '../../services/live/state';
import { AppText } from '../common/AppText';

interface Props {
  field: ConfigField;
  control: Control<ConfigTexts, { held: Config | null }>;
  disabled: boolean;
  onEdit(): void;
}

const CHECKED_WITH: Partial<Record<ConfigField, ConfigField>> = { travelTimeS: 'maxRunS', maxRunS: 'travelTimeS' };

function hint(field: ConfigField): string {
  if (field === 'name') return `Up to ${NAME_LENGTH.max} plain letters, digits and signs`;
  return field === 'maxRunS' ? `From the travel time to ${LIMITS.maxRunS.max} s` : describeRange(field);
}

export const Field = memo(function Field({ field, control, disabled, onEdit }: Props) {
  const offered = useLive((state) => offers(state, field));
  const { field: input, fieldState } = useController({ name: field, control, rules: { deps: CHECKED_WITH[field] } });
  if (!offered) return null;

  const label = CONTROL_LABELS[field];
  const error = fieldState.error?.message;
  const isName = field === 'name';
  const change = (text: string) => {
    input.onChange(text);
    onEdit();
  };
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={[styles.entry, isName && styles.nameEntry]}>
          <TextInput
            mode="outlined"
            aria-label={label}
            aria-invalid={error !== undefined}
            value={input.value}
            placeholder={DASH}
            onChangeText={change}
            onBlur={input.onBlur}
            error={error !== undefined}
            disabled={disabled}
            // The ASCII keyboard keeps iOS from curling apostrophes.
            keyboardType={isName ? 'ascii-capable' : 'number-pad'}
            returnKeyType="done"
            autoCorrect={false}
            dense
            style={styles.input}
            contentStyle={styles.typed}
          />
          {!isName && <AppText style={styles.unit}>{LIMITS[field].unit}</AppText>}
        </View>
      </View>
      <AppText variant="note" color={error ? colors.red : colors.muted} aria-live="polite" testID={`${field}-message`}>
        {error ?? hint(field)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: 2, paddingBottom: 10, borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  // The label takes the spare width; an entry pushed to its own line fills that line.
  label: { flexGrow: 1000, flexShrink: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, flexBasis: 120, flexGrow: 1 },
  nameEntry: { flexBasis: 180, flexGrow: 1000 },
  input: { flex: 1, minHeight: sizes.target, justifyContent: 'center', backgroundColor: colors.white },
  typed: { paddingLeft: 10, paddingRight: 4 },
  unit: { minWidth: 26 },
});
