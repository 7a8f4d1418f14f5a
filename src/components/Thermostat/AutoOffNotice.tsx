import { memo } from 'react';

import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { isPending, isReady, offers } from '../../services/live/state';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

/** Any manual command turns Auto off, and a vent left shut can cook a greenhouse the next day. */
export const AutoOffNotice = memo(function AutoOffNotice() {
  const actions = useMotorActions();
  const isOff = useLive((state) => isReady(state) && state.status?.autoMode === false && offers(state, 'auto'));
  const pending = useLive((state) => isPending(state, 'auto'));
  if (!isOff) return null;
  return (
    <Callout
      tone="warning"
      title="Auto is off"
      detail="Temperature is being ignored. Open, Close and Stop turn Auto off."
    >
      <Button title="Resume Auto" busy={pending} onPress={() => actions.move('autoOn')} />
    </Callout>
  );
});
