import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import type { Channel } from '../../motor/profile';
import { isReady } from '../../services/live/state';
import { Button } from './Button';
import { Callout } from './Callout';

/** Says so when a reading failed to load, with a way to ask again. */
export function ReadProblemNotice({ channel, subject }: { channel: Channel; subject: string }) {
  const { motor } = useServices();
  const failed = useLive((state) => isReady(state) && state.unloaded.includes(channel));
  const busy = useLive((state) => state.refreshing);
  if (!failed) return null;
  return (
    <Callout tone="warning" title={`Could not read the ${subject}`}>
      <Button
        title="Read again"
        label={`Read the ${subject} again`}
        busy={busy}
        onPress={() => motor.controls?.reports.refresh()}
      />
    </Callout>
  );
}
