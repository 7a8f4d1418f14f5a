import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, tones } from '../../constants/theme';
import { scheduleTime } from '../../hooks/timeOfDay';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useMotorClock } from '../../hooks/useMotorClock';
import { useSituation } from '../../hooks/useSituation';
import { mayUndoSchedule, resumeEffect, summarise, type Warning } from '../../motor/rules/nextMove';
import { isPending, isReady, offers } from '../../services/live/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DisabledReason } from './OpenCloseButtons';

/** What would put a warning right, and what that will do. */
function Remedy({ note, isCaution, children }: { note: string | null; isCaution?: boolean; children?: ReactNode }) {
  return (
    <View style={styles.remedy}>
      <AppText
        variant="note"
        color={isCaution ? colors.amberText : colors.text}
        style={[styles.note, isCaution && styles.caution]}
      >
        {note}
      </AppText>
      {children}
    </View>
  );
}

function AutoRemedy({
  command,
  ...remedy
}: {
  command: 'autoOn' | 'autoOff';
  note: string | null;
  isCaution?: boolean;
}) {
  const actions = useMotorActions();
  const offered = useLive((state) => offers(state, 'auto'));
  const pending = useLive((state) => isPending(state, 'auto'));
  if (!offered) return null;
  const title = command === 'autoOn' ? 'Resume Auto' : 'Turn Auto off';
  return (
    <Remedy {...remedy}>
      <Button title={title} look="light" busy={pending} onPress={() => actions.move(command)} />
    </Remedy>
  );
}

function ClockRemedy() {
  const actions = useMotorActions();
  const offered = useLive((state) => offers(state, 'deviceClock'));
  const [syncing, setSyncing] = useState(false);
  if (!offered) return null;
  const sync = async () => {
    if (syncing) return;
    setSyncing(true);
    await actions.syncClock();
    setSyncing(false);
  };
  return (
    <Remedy note="Sets it to this phone's time.">
      <Button title="Sync clock" look="light" busy={syncing} onPress={sync} />
    </Remedy>
  );
}

/** A fault's remedy is the banner above the summary. A low battery has none but the sun. */
function BatteryRemedy() {
  const hasFault = useLive((state) => !!state.faults?.some((fault) => !fault.acknowledged));
  return hasFault ? null : <Remedy note="It needs sun. Check that its panel is clear." />;
}

function WarningText({ kind, text, block }: Warning & { block: string | null }) {
  return (
    <AppText variant="strong" color={colors.amberText} testID={`warning-${kind}`}>
      {text}
      {kind === 'blocked' && ': '}
      {kind === 'blocked' && (
        <AppText variant="strong" color={colors.amberText} testID="disabled-reason">
          {block}
        </AppText>
      )}
    </AppText>
  );
}

/** What the motor will do next by itself, from the values that it holds. Amber if that is likely not what is wanted. */
export function Summary() {
  const situation = useSituation();
  const ready = useLive(isReady);
  const clock = useMotorClock(situation.enabled === true);
  const { state, block, autoMode } = situation;

  if (!ready || state === null) {
    return (
      <View style={[styles.summary, styles.unknown]} testID="next-summary">
        <DisabledReason />
        <AppText variant="note">What happens next is not known until the motor reports.</AppText>
      </View>
    );
  }

  const { auto, schedule, warnings } = summarise(situation, clock, scheduleTime);
  const isAmber = warnings.length > 0;
  const { ink, tint } = tones[isAmber ? 'warning' : autoMode ? 'active' : 'plain'];
  const lines = [auto, schedule].filter(Boolean).join('\n');
  return (
    <View style={[styles.summary, styles.known, { backgroundColor: tint }]} testID="next-summary">
      <AppIcon name={isAmber ? 'alert-outline' : 'clock-outline'} size={22} color={ink} />
      <View style={styles.words}>
        {warnings.map((warning) => (
          <View key={warning.kind}>
            <WarningText {...warning} block={block} />
            {warning.kind === 'blocked' && <BatteryRemedy />}
            {warning.kind === 'clock' && <ClockRemedy />}
            {warning.kind === 'conflict' && <AutoRemedy command="autoOff" note="The schedule then rules alone." />}
          </View>
        ))}
        {lines !== '' && (
          <AppText
            variant={isAmber ? 'body' : 'strong'}
            color={isAmber ? colors.text : ink}
            testID="thermostat-outlook"
          >
            {lines}
          </AppText>
        )}
        {autoMode === false && (
          <AutoRemedy
            command="autoOn"
            note={block ? null : resumeEffect(situation, scheduleTime)}
            isCaution={!block && mayUndoSchedule({ ...situation, autoMode: true })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, padding: 10, borderRadius: sizes.corner },
  known: { flexDirection: 'row' },
  unknown: { gap: 2, backgroundColor: colors.band },
  words: { flex: 1, gap: 4, paddingTop: 1 },
  remedy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 2,
  },
  caution: { flexBasis: 260 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
