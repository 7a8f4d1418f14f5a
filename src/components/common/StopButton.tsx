import type { StyleProp, ViewStyle } from 'react-native';

import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { isLinkUp, isPending } from '../../services/live/state';
import { Button } from './Button';

/** Enabled whenever the link is up, whatever else is going on. */
export function StopButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const actions = useMotorActions();
  const linkUp = useLive(isLinkUp);
  const pending = useLive((state) => isPending(state, 'stop'));
  return (
    <Button
      title="Stop"
      look="danger"
      icon="stop"
      large
      disabled={!linkUp}
      busy={pending}
      onPress={() => actions.stop()}
      style={style}
    />
  );
}
