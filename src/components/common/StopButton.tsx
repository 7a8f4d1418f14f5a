import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { isLinkUp } from '../../services/live/state';
import { Button } from './Button';

/** Enabled whenever the link is up, whatever else is going on. */
export function StopButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { motor } = useServices();
  const linkUp = useLive(isLinkUp);
  const pending = useLive((state) => state.pending.stop);
  return (
    <Button
      title="Stop"
      look="danger"
      icon="stop"
      large
      disabled={!linkUp}
      busy={pending}
      onPress={() => motor.controls?.motion.stop()}
      style={style}
    />
  );
}
