import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useMotorName } from '../../hooks/useMotorName';
import { useSampled } from '../../hooks/useSampled';
import { formatZoned, phoneTime } from '../../motor/protocol/zonedTime';
import { DASH, printable, withUnit } from '../../motor/wording/format';
import { timeOfDay } from '../../motor/wording/timeOfDay';
import type { LoggedMessage } from '../../services/link/LinkLog';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Box, Row, SectionHeader } from '../common/Section';
import { ShareButton } from './ShareButton';

const REDRAW_MS = 1_000;
/** The log scrolls by itself, so it leaves enough of the window to scroll the page by. */
const LOG_SHARE_OF_WINDOW = 0.45;
const KEEP_OFFSET = { disabled: true };

const LogLine = memo(function LogLine({ message }: { message: LoggedMessage }) {
  const { atWallMs, way, channel, text, damage } = message;
  return (
    <AppText variant="code" color={colors.text} selectable style={styles.line} testID={`link-${way}`}>
      <AppText variant="code" color={way === 'sent' ? colors.blue : colors.muted}>
        {`${formatZoned(phoneTime(atWallMs), 'HH:mm:ss.SSS')} ${way} ${channel}\n`}
      </AppText>
      {printable(text)}
      {damage !== null && <AppText variant="code" color={colors.amberText}>{`\nDamaged: ${damage}`}</AppText>}
    </AppText>
  );
});

const renderLine = ({ item }: { item: LoggedMessage }) => <LogLine message={item} />;
const keyOf = ({ serial }: LoggedMessage) => String(serial);

function LinkDetails() {
  const { linkLog } = useServices();
  const { id, firmware } = useMotorName();
  const { height } = useWindowDimensions();
  const [isScrolled, setScrolled] = useState(false);
  const snapshot = useSampled(() => linkLog.snapshot(), REDRAW_MS, !isScrolled);
  const { mtu, lastReply, dropped, messages } = snapshot;
  const facts = {
    ID: id,
    Firmware: firmware ?? DASH,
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
            <AppText variant="number" selectable style={styles.fact}>
              {value}
            </AppText>
          </Row>
        ))}
      </Box>
      <Box>
        <AppText variant="strong">Messages: {messages.length}</AppText>
        <AppText variant="note">{isScrolled ? 'Paused. Scroll to the top to follow.' : 'Newest first.'}</AppText>
        <View style={{ height: Math.round(height * LOG_SHARE_OF_WINDOW) }}>
          <FlashList
            data={messages}
            renderItem={renderLine}
            keyExtractor={keyOf}
            drawDistance={100}
            maintainVisibleContentPosition={KEEP_OFFSET}
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 1)}
            nestedScrollEnabled
            tabIndex={0}
            testID="link-log"
          />
        </View>
        <ButtonRow>
          <ShareButton withLinkLog />
        </ButtonRow>
      </Box>
    </>
  );
}

/** For installers: the state of the link, and its latest messages in one list. */
export function LinkSection() {
  const view = useDiagnosticsView();
  const unfolded = useStore(view, (state) => state.showsLink);
  const verb = unfolded ? 'Hide' : 'Show';
  const toggle = (
    <Button
      title={verb}
      label={`${verb} link details`}
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      onPress={() => view.setState({ showsLink: !unfolded })}
    />
  );
  return (
    <>
      <SectionHeader title="Link" action={toggle} />
      {unfolded && <LinkDetails />}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
  line: { paddingVertical: 4, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
});
