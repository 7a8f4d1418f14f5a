import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  /** Acts as the finger lands, so that a slip or a scroll cannot cancel the tap. */
  actsOnTouch?: boolean;
  /** Takes a tap even just after one in the same place. Only a Stop may. */
  takesQuickTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Finger {
  /** What it landed on. Before it lifts, the motor may flip a switch, or a sort give the row to another motor. */
  meant: string;
  hasActed: boolean;
}

/** Anything that can be tapped: named, big enough for a glove, visibly pressed, and safe from a double tap. */
export function Touchable({ label, actsOnTouch, takesQuickTap, style, onPress, ...rest }: Props) {
  const checked = rest['aria-checked'];
  const takesTap = useTapGuard(`${label} ${checked}`, takesQuickTap);
  const act = (event: GestureResponderEvent) => takesTap(event) && onPress?.(event);

  const meaning = `${rest.testID} ${checked}`;
  const finger = useRef<Finger | null>(null);
  const land = (event: GestureResponderEvent) => {
    finger.current = { meant: meaning, hasActed: !!actsOnTouch && !rest.disabled };
    if (finger.current.hasActed) act(event);
  };
  const release = (event: GestureResponderEvent) => {
    // A key or a screen reader presses at no place, so a finger that slipped off earlier has no bearing on it.
    const landed = event?.nativeEvent?.pageY ? finger.current : null;
    finger.current = null;
    if (!landed || (!landed.hasActed && landed.meant === meaning)) act(event);
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onTouchStart={land}
      onPress={release}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.6 },
});
