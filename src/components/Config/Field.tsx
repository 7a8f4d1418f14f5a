import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, sizes } from '../../constants/theme';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { SETTINGS } from '../../motor/protocol/settings';
import { describeRange, type ConfigField } from '../../motor/rules/configRules';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { DASH } from '../../motor/wording/format';
import { isCurrent, isReady, offers } from '../../services/live/state';
import { AlertSpeech } from '../common/Announcement';
import { AppText } from '../common/AppText';
import { FieldWarning } from './FieldWarning';

/** These two are checked against each other, so a key in one can raise or clear the other's error. */
const CHECKED_WITH: Partial<Record<ConfigField, ConfigField>> = { travelTimeS: 'maxRunS', maxRunS: 'travelTimeS' };

function allowed(field: ConfigField): string {
  if (field === 'name') return `Up to ${SETTINGS.name.max} plain characters`;
  return field === 'maxRunS' ? `From the travel time to ${SETTINGS.maxRunS.max} s` : describeRange(field);
}

export function Field({ field }: { field: ConfigField }) {
  const { control } = useDrafts().configForm;
  const offered = useLive((state) => offers(state, field));
  const current = useLive((state) => state.config !== null && isCurrent(state, 'config'));
  const ready = useLive((state) => state.config !== null && isReady(state));
  const saving = useDraftState((drafts) => drafts.config.isSaving);
  const edited = useDraftState((drafts) => field in drafts.config.edits);
  const [focused, setFocused] = useState(false);
  const { field: input, fieldState } = useController({ name: field, control, rules: { deps: CHECKED_WITH[field] } });
  if (!offered) return null;

  const label = CONTROL_LABELS[field];
  const error = fieldState.error?.message;
  const isName = field === 'name';
  const disabled = !ready || saving;
  return (
    <View style={[styles.field, !isName && styles.ruled]}>
      <View style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={[styles.entry, isName && styles.nameEntry]}>
          <TextInput
            aria-label={label}
            aria-invalid={error !== undefined}
            aria-disabled={disabled}
            accessibilityHint={error ?? `${SETTINGS[field].purpose} ${allowed(field)}`}
            value={input.value}
            placeholder={DASH}
            placeholderTextColor={colors.muted}
            onChangeText={input.onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            editable={!disabled}
            // The ASCII keyboard keeps iOS from curling apostrophes.
            keyboardType={isName ? 'ascii-capable' : 'number-pad'}
            returnKeyType="done"
            autoCorrect={false}
            // In landscape Android would otherwise edit full screen, hiding Stop, the message and Save.
            disableFullscreenUI
            style={[
              styles.input,
              { color: edited ? colors.blue : current ? colors.text : colors.outdated },
              focused && styles.focused,
              error !== undefined && styles.invalid,
              disabled && styles.disabled,
            ]}
          />
          {!isName && <AppText style={styles.unit}>{SETTINGS[field].unit}</AppText>}
        </View>
      </View>
      <AppText variant="note" aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
        {error ? null : `${SETTINGS[field].purpose} `}
        <AppText variant="note" color={error ? colors.red : colors.muted} testID={`${field}-message`}>
          {error ?? allowed(field)}
        </AppText>
      </AppText>
      {edited && !error && <FieldWarning field={field} text={input.value} />}
      {error && <AlertSpeech text={`${label}: ${error}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  ruled: { paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  // The label takes the spare width; an entry pushed to its own line fills that line.
  label: { flexGrow: 1000, flexShrink: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, flexBasis: 116, flexGrow: 1 },
  nameEntry: { flexBasis: 180, flexGrow: 1000 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The border shows the focus; a browser's own ring would hide its red.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderWidth: 2, paddingHorizontal: 9, borderColor: colors.teal },
  invalid: { borderWidth: 2, paddingHorizontal: 9, borderColor: colors.red },
  disabled: { borderColor: colors.line, backgroundColor: colors.band },
  unit: { minWidth: 26 },
});
