import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { SETTINGS, type Range, type ThermostatSettings } from '../../motor/protocol/settings';
import { clamp } from '../../motor/rules/limits';
import { stepSetting } from '../../motor/rules/thermostat';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { exactCelsius } from '../../motor/wording/format';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const HOLD_MS = 350;
const REPEAT_MS = 100;

const MEANINGS = { setpointC: 'The temperature Auto aims for', hysteresisC: 'Gap from closing to opening' };

interface StepButtonProps {
  label: string;
  icon: 'plus' | 'minus';
  disabled: boolean;
  onStep(): void;
}

function StepButton({ label, icon, disabled, onStep }: StepButtonProps) {
  const [repeating, setRepeating] = useState(false);
  // A disabled button is never told that the finger has lifted.
  if (repeating && disabled) setRepeating(false);
  const step = useEffectEvent(onStep);
  useEffect(() => {
    if (!repeating) return;
    const timer = setInterval(() => step(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [repeating]);

  const hold = () => {
    onStep();
    setRepeating(true);
  };
  return (
    <Touchable
      label={label}
      disabled={disabled}
      delayLongPress={HOLD_MS}
      onPress={onStep}
      onLongPress={hold}
      onPressOut={() => setRepeating(false)}
      style={[styles.button, disabled && styles.disabled]}
    >
      <AppIcon name={icon} color={disabled ? colors.faint : colors.tealText} />
    </Touchable>
  );
}

/** The phones take only whole numbers as a range, so it is given in hundredths, with the real value as text. */
const adjustable = (label: string, value: number, { min, max }: Range) =>
  ({
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min * 100,
    'aria-valuemax': max * 100,
    'aria-valuenow': Math.round(clamp(value, { min, max }) * 100),
    'aria-valuetext': exactCelsius(value),
  }) as const;

interface Props {
  setting: keyof ThermostatSettings;
  value: number | null;
  color: string;
  disabled: boolean;
  onChange(value: number): void;
}

export function Stepper({ setting, value, color, disabled, onChange }: Props) {
  const label = CONTROL_LABELS[setting];
  const { min, max } = SETTINGS[setting];
  const canStep = (direction: 1 | -1) => !disabled && (value === null || (direction > 0 ? value < max : value > min));
  const step = (direction: 1 | -1) => {
    if (canStep(direction)) onChange(stepSetting(setting, value, direction));
  };
  const name = label.toLowerCase();

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText>{label}</AppText>
        <AppText variant="note">{MEANINGS[setting]}</AppText>
      </View>
      <View style={styles.stepper}>
        <StepButton label={`Decrease ${name}`} icon="minus" disabled={!canStep(-1)} onStep={() => step(-1)} />
        <View
          accessible
          {...(value !== null && adjustable(label, value, SETTINGS[setting]))}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
          style={styles.value}
        >
          <AppText variant="number" color={color} testID={`${name}-value`}>
            {exactCelsius(value)}
          </AppText>
        </View>
        <StepButton label={`Increase ${name}`} icon="plus" disabled={!canStep(1)} onStep={() => step(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: 4 },
  words: { flexGrow: 1, minWidth: 100, flexBasis: 100 },
  stepper: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.corner,
    backgroundColor: colors.tealTint,
  },
  disabled: { backgroundColor: colors.band },
  value: { alignItems: 'center', flexShrink: 1, minWidth: 88, paddingHorizontal: 4 },
});
