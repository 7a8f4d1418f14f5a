import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import type { ReadingChannel } from '../../motor/profile';
import { hasReadProblem, type LiveState } from '../../services/live/state';
import { AppText } from './AppText';
import { Button } from './Button';
import { Callout } from './Callout';

interface Props {
  channel: ReadingChannel;
  /** What the channel holds, in words that follow "the". */
  subject: string;
}

const COMMAND_LABELS = { open: 'Open', close: 'Close', stop: 'Stop', autoOn: 'Auto on', autoOff: 'Auto off' };

/** One line does for both reports that only the motor can send. */
const repeatsStatus = ({ freshness }: LiveState, channel: ReadingChannel) =>
  channel === 'environment' &&
  freshness.status.kind === freshness.environment.kind &&
  (freshness.status.kind === 'waiting' || freshness.status.kind === 'overdue');

function Notice({ channel, subject }: Props) {
  const actions = useMotorActions();
  const freshness = useLive((state) => state.freshness[channel]);
  const unread = useLive((state) => state.unreadValues[channel]);
  const sent = useLive((state) => state.sentUnreported);
  const busy = useLive((state) => state.refreshing);

  if (freshness.kind === 'waiting') {
    if (channel === 'status' && sent)
      return <AppText variant="note">{`${COMMAND_LABELS[sent]} sent. The motor has not reported yet`}</AppText>;
    const ofWhat = channel === 'status' ? '' : ` of the ${subject}`;
    return <AppText variant="note">{`Waiting for the motor's first report${ofWhat}`}</AppText>;
  }
  if (freshness.kind !== 'overdue' && freshness.kind !== 'unreadable') {
    return <Callout tone="plain" title="A value has no reading" detail={unread} />;
  }
  const words =
    freshness.kind === 'unreadable'
      ? { title: `Reports of the ${subject} cannot be read`, detail: `The latest is damaged: ${freshness.cause}.` }
      : { title: `Could not read the ${subject}` };
  return (
    <Callout tone="warning" {...words}>
      <Button title="Read again" label={`Read the ${subject} again`} busy={busy} onPress={() => actions.refresh()} />
    </Callout>
  );
}

/** Says why a channel's values are missing or grey, with a way to ask again. */
export function ReadProblemNotice(props: Props) {
  const { channel } = props;
  return useLive((state) => hasReadProblem(state, channel) && !repeatsStatus(state, channel)) ? (
    <Notice {...props} />
  ) : null;
}
