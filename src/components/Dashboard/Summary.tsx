import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, tones, type Tone } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import type { ZonedTime } from '../../motor/protocol/zonedTime';
import { isBlockedByFault } from '../../motor/wording/faultWords';
import { summarise, type SummaryFacts } from '../../motor/wording/summary';
import { presentAutoMode } from '../../services/factsOf';
import { isReady, offers } from '../../services/live/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { useAskFirst } from '../common/useAskFirst';
import { DisabledReason } from './OpenCloseButtons';

function SyncClockButton({ phoneTime }: { phoneTime: ZonedTime }) {
  const actions = useMotorActions();
  const offered = useLive((state) => offers(state, 'deviceClock'));
  const { askFirst, question } = useAskFirst();
  const [syncing, setSyncing] = useState(false);
  if (!offered) return null;

  const send = async () => {
    setSyncing(true);
    await actions.syncClock();
    setSyncing(false);
  };
  const sync = () => syncing || askFirst({ request: { kind: 'setClock', time: phoneTime }, verb: 'Sync', send });
  return (
    <>
      <Button title="Sync clock" look="light" busy={syncing} onPress={sync} style={styles.sync} />
      {question}
    </>
  );
}

/** What is wrong, and what the motor will do by itself. With a fault it is also the banner that leads to Diagnostics. */
export function Summary({ facts, onShowFaults }: { facts: SummaryFacts; onShowFaults(): void }) {
  const ready = useLive(isReady);
  const autoMode = useLive(presentAutoMode);
  const { fault, warning, outlook } = summarise({ ...facts, autoMode });

  const tone: Tone = !ready ? 'plain' : fault ? 'danger' : warning ? 'warning' : autoMode ? 'active' : 'plain';
  const { ink, tint } = tones[tone];
  const box = (
    <View style={[styles.box, { backgroundColor: tint }]} testID="next-summary">
      <View style={styles.words}>
        {!ready && <DisabledReason />}
        {fault && (
          <AppText
            variant="strong"
            color={ready ? ink : colors.outdated}
            testID={ready && isBlockedByFault(facts) ? 'disabled-reason' : undefined}
          >
            {fault}
          </AppText>
        )}
        {ready && warning && (
          <AppText
            variant="strong"
            color={colors.amberText}
            testID={warning.kind === 'blocked' ? 'disabled-reason' : `warning-${warning.kind}`}
          >
            {warning.text}
          </AppText>
        )}
        {ready && outlook !== '' && <AppText testID="thermostat-outlook">{outlook}</AppText>}
      </View>
      {fault && <AppIcon name="chevron-right" color={ink} />}
      {ready && !fault && warning?.kind === 'clock' && <SyncClockButton phoneTime={facts.phoneTime} />}
    </View>
  );
  if (!fault) return box;
  return (
    <Touchable label={`${fault}. Show faults`} accessibilityHint={outlook} testID="fault-banner" onPress={onShowFaults}>
      {box}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    // Room for two lines, so that the controls below seldom shift.
    minHeight: 58,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: sizes.corner,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190, gap: 2 },
  sync: { paddingHorizontal: 12 },
});
