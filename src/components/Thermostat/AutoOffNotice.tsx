import { memo } from 'react';

import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { isReady, offers } from '../../services/live/state';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

/** Any manual command turns Auto off, and a vent left shut can cook a greenhouse the next day. */
export const AutoOffNotice = memo(function AutoOffNotice() {
  const { motor } = useServices();
  const isOff = useLive((state) => isReady(state) && state.status?.autoMode === false && offers(state, 'auto'));
  const pending = useLive((state) => state.pending.auto);
  if (!isOff) return null;
  return (
    <Callout
      tone="warning"
      title="Auto is off"
      detail="Temperature is being ignored. Open, Close and Stop turn Auto off."
    >
      <Button title="Resume Auto" busy={pending} onPress={() => motor.controls?.motion.move('autoOn')} />
    </Callout>
  );
});
