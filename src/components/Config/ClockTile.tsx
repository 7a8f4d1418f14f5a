import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useFreshClock } from '../../hooks/useFreshClock';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useSampled } from '../../hooks/useSampled';
import { formatZoned, phoneTime, type ZonedTime } from '../../motor/protocol/zonedTime';
import { clockTrouble, countedOn } from '../../motor/rules/clockDrift';
import { DASH } from '../../motor/wording/format';
import { timePattern } from '../../motor/wording/timeOfDay';
import { isCurrent, isReady, offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Callout } from '../common/Callout';
import { Section } from '../common/Section';
import { useAskFirst } from '../common/useAskFirst';

const TICK_MS = 1_000;

interface FaceProps {
  name: string;
  time: ZonedTime | null;
  amber?: boolean;
  outdated?: boolean;
}

function Face({ name, time, amber, outdated }: FaceProps) {
  const ink = outdated ? colors.outdated : amber ? colors.amberText : colors.text;
  const offset = time?.offsetAssumed ? '[No offset given]' : '[UTC]Z';
  return (
    <View style={[styles.face, amber && styles.amber]} testID={`${name.toLowerCase()}-clock`}>
      <AppText variant="note">{name}</AppText>
      <AppText variant="number" color={ink} testID={`${name.toLowerCase()}-time`}>
        {time ? formatZoned(time, timePattern({ seconds: true })) : DASH}
      </AppText>
      <AppText variant="note">{time ? formatZoned(time, `D MMM YYYY[\n]${offset}`) : ' '}</AppText>
    </View>
  );
}

type SyncStep = 'idle' | 'syncing' | 'readBack' | 'synced' | 'notTaken';

function SyncButton({ step, onStep }: { step: SyncStep; onStep(step: SyncStep): void }) {
  const { clock } = useServices();
  const actions = useMotorActions();
  const { askFirst, question } = useAskFirst();
  const ready = useLive(isReady);
  const sync = async () => {
    onStep('syncing');
    onStep((await actions.syncClock()) ? 'readBack' : 'idle');
  };
  const press = () => {
    if (step === 'syncing') return;
    askFirst({ request: { kind: 'setClock', time: phoneTime(clock.wallMs()) }, verb: 'Sync', send: sync });
  };
  return (
    <>
      <ButtonRow>
        <Button title="Sync clock to phone" look="filled" disabled={!ready} busy={step === 'syncing'} onPress={press} />
      </ButtonRow>
      {step === 'synced' && (
        <Callout role="alert" tone="good" title="Synced: the motor's clock matches the phone's" testID="clock-result" />
      )}
      {step === 'notTaken' && (
        <Callout role="alert" tone="warning" title="The motor did not take the phone's time" testID="clock-result" />
      )}
      {question}
    </>
  );
}

export function ClockTile() {
  const { clock } = useServices();
  const canSet = useLive((state) => offers(state, 'deviceClock'));
  const current = useLive((state) => isCurrent(state, 'config'));
  const read = useLive((state) => state.config?.deviceClock);
  const readAtMs = useLive((state) => state.configAtMs);
  const now = useSampled((nowMs) => ({ nowMs, phone: phoneTime(clock.wallMs()) }), TICK_MS);
  const [step, setStep] = useState<SyncStep>('idle');
  useFreshClock();
  if (!canSet && read === undefined) return null;

  const motorTime = read ? countedOn(read, now.nowMs - readAtMs) : null;
  const unreadable = read === null ? "The motor's clock gave no reading." : null;
  const trouble = motorTime ? clockTrouble(motorTime, now.phone) : unreadable;

  // A Sync is judged by the reading that follows it, and its message goes once it stops being true.
  const agrees = current && motorTime !== null && trouble === null;
  if (step === 'readBack') setStep(agrees ? 'synced' : 'notTaken');
  else if (step === (agrees ? 'notTaken' : 'synced')) setStep('idle');

  return (
    <Section title="Clock">
      <View style={styles.faces}>
        <Face name="Motor" time={motorTime} amber={trouble !== null} outdated={!current} />
        <Face name="Phone" time={now.phone} />
      </View>
      {/* What comes and goes is below the button, so that it never shifts under a finger. */}
      {canSet ? (
        <SyncButton step={step} onStep={setStep} />
      ) : (
        <AppText variant="note">{"This motor's clock cannot be set from the app."}</AppText>
      )}
      {trouble && <Callout tone="warning" title={trouble} testID="clock-trouble" />}
      {read?.offsetAssumed && (
        <AppText variant="note">
          {"The motor gives no UTC offset, so it is compared with the phone's local time."}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  face: { flexGrow: 1, gap: 2, padding: 10, borderRadius: sizes.corner, backgroundColor: colors.band },
  amber: { backgroundColor: colors.amberTint },
});
