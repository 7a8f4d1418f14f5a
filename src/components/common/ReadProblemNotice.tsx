import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import type { Channel } from '../../motor/profile';
import { hasReadProblem } from '../../services/live/state';
import { Button } from './Button';
import { Callout } from './Callout';

/** Says so when a reading failed to load, with a way to ask again. */
export function ReadProblemNotice({ channel, subject }: { channel: Channel; subject: string }) {
  const actions = useMotorActions();
  const failed = useLive((state) => hasReadProblem(state, channel));
  const busy = useLive((state) => state.refreshing);
  if (!failed) return null;
  return (
    <Callout tone="warning" title={`Could not read the ${subject}`}>
      <Button title="Read again" label={`Read the ${subject} again`} busy={busy} onPress={() => actions.refresh()} />
    </Callout>
  );
}
