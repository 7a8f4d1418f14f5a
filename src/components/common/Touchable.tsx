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
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: named, big enough for a glove, visibly pressed, and safe from a double tap. */
export function Touchable({ label, actsOnTouch, style, onPress, ...rest }: Props) {
  // Stop is known by its name, so that no Stop anywhere can be left without its exemption.
  const takesTap = useTapGuard(`${label} ${rest['aria-checked']}`, label === 'Stop');
  const act = (event: GestureResponderEvent) => takesTap(event) && onPress?.(event);

  const hasTouchActed = useRef(false);
  const touch = (event: GestureResponderEvent) => {
    hasTouchActed.current = !!actsOnTouch && !rest.disabled;
    if (hasTouchActed.current) act(event);
  };
  const press = (event: GestureResponderEvent) => {
    // A key or a screen reader presses with no touch, perhaps after a touch that slipped and never became a press.
    const endsThatTouch = hasTouchActed.current && !!event?.nativeEvent?.pageY;
    hasTouchActed.current = false;
    if (!endsThatTouch) act(event);
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onTouchStart={touch}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.6 },
});
