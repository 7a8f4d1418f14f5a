import type { StyleProp, ViewStyle } from 'react-native';

import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { isCurrent, isLinkUp, isPending, mayBeMoving, type LiveState } from '../../services/live/state';
import { Button } from './Button';

interface Props {
  look?: 'danger' | 'onRed';
  /** A dialog can open under the finger, where the second half of a double tap would land on this. */
  isInDialog?: boolean;
  style?: StyleProp<ViewStyle>;
}

const isKnownStill = (state: LiveState) => isCurrent(state, 'status') && !mayBeMoving(state) && state.tapped === null;

/** Enabled whenever the link is up, whatever else is going on. */
export function StopButton({ look = 'danger', isInDialog, style }: Props) {
  const actions = useMotorActions();
  const linkUp = useLive(isLinkUp);
  const pending = useLive((state) => isPending(state, 'stop'));
  // A still motor waits for a whole tap, or a scroll that began on Stop would turn its Auto off unnoticed.
  const isUrgent = !useLive(isKnownStill);
  return (
    <Button
      title="Stop"
      look={look}
      icon="stop"
      large
      disabled={!linkUp}
      busy={pending}
      actsOnTouch={isUrgent}
      takesQuickTap={isUrgent || !isInDialog}
      onPress={() => actions.stop()}
      style={style}
    />
  );
}
