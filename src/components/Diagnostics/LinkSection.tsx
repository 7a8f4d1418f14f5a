import { memo, useState } from 'react';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { timeOfDay } from '../../hooks/timeOfDay';
import { useSampled } from '../../hooks/useSampled';
import { DASH, withUnit } from '../../motor/format';
import type { LoggedMessage } from '../../services/link/LinkLog';
import { Button } from '../common/Button';
import { SectionHeader, Box, Row } from '../common/Section';
import { AppText } from '../common/AppText';

const REDRAW_MS = 1_000;

const Line = memo(function Line({ message }: { message: LoggedMessage }) {
  return (
    <AppText variant="code" selectable>
      {timeOfDay(message.atWallMs, { seconds: true })} {message.channel}{' '}
      <AppText variant="code" color={colors.text}>
        {message.text}
      </AppText>
    </AppText>
  );
});

function Messages({ title, messages }: { title: string; messages: LoggedMessage[] }) {
  return (
    <Box testID={`link-${title.toLowerCase()}`}>
      <AppText variant="strong">
        {title}: {messages.length}
      </AppText>
      {messages.map((message) => (
        <Line key={message.serial} message={message} />
      ))}
    </Box>
  );
}

function LinkDetails() {
  const { linkLog } = useServices();
  const { mtu, lastReply, dropped, messages } = useSampled(() => linkLog.snapshot(), REDRAW_MS);
  const facts = {
    MTU: withUnit(mtu, 'bytes'),
    'Last reply': lastReply ? timeOfDay(lastReply.atWallMs, { seconds: true }) : DASH,
    'It took': withUnit(lastReply?.tookMs, 'ms'),
    'Dropped messages': String(dropped),
  };
  return (
    <>
      <Box testID="link-facts">
        {Object.entries(facts).map(([label, value]) => (
          <Row key={label} label={label}>
            <AppText variant="number">{value}</AppText>
          </Row>
        ))}
      </Box>
      <Messages title="Sent" messages={messages.filter(({ way }) => way === 'sent')} />
      <Messages title="Received" messages={messages.filter(({ way, damage }) => way === 'received' && !damage)} />
    </>
  );
}

/** For installers: the state of the link and its latest messages, newest first. */
export function LinkSection() {
  const [unfolded, setUnfolded] = useState(false);
  const verb = unfolded ? 'Hide' : 'Show';
  const toggle = (
    <Button
      title={verb}
      label={`${verb} link details`}
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setUnfolded(!unfolded)}
    />
  );
  return (
    <>
      <SectionHeader title="Link" action={toggle} />
      {unfolded && <LinkDetails />}
    </>
  );
}
