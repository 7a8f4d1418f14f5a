import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { timePattern } from '../../hooks/timeOfDay';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useSampled } from '../../hooks/useSampled';
import { DASH } from '../../motor/format';
import { clockTrouble, countedOn } from '../../motor/clockDrift';
import { formatZoned, phoneTime, type ZonedTime } from '../../motor/zonedTime';
import { isReady, offers } from '../../services/live/state';
import { Button, ButtonRow } from '../common/Button';
import { Callout } from '../common/Callout';
import { Section } from '../common/Section';
import { AppText } from '../common/AppText';

const TICK_MS = 500;

interface FaceProps {
  name: string;
  time: ZonedTime | null;
  amber?: boolean;
  outdated?: boolean;
}

function Face({ name, time, amber, outdated }: FaceProps) {
  const ink = outdated ? colors.outdated : amber ? colors.amberText : colors.text;
  return (
    <View style={[styles.face, amber && styles.amber]} testID={`${name.toLowerCase()}-clock`}>
      <AppText variant="note">{name}</AppText>
      <AppText variant="number" color={ink} testID={`${name.toLowerCase()}-time`}>
        {time ? formatZoned(time, timePattern({ seconds: true })) : DASH}
      </AppText>
      <AppText variant="note">{time ? formatZoned(time, 'D MMM YYYY[\n][UTC]Z') : ' '}</AppText>
    </View>
  );
}

export function ClockTile() {
  const { clock } = useServices();
  const actions = useMotorActions();
  const offered = useLive((state) => offers(state, 'deviceClock'));
  const ready = useLive(isReady);
  const read = useLive((state) => state.config?.deviceClock);
  const readAtMs = useLive((state) => state.configAtMs);
  const now = useSampled((nowMs) => ({ nowMs, phone: phoneTime(clock.wallMs()) }), TICK_MS);
  const [syncing, setSyncing] = useState(false);
  if (!offered) return null;

  const motorTime = read ? countedOn(read, now.nowMs - readAtMs) : null;
  const unreadable = read === null ? "The motor's clock gave no reading." : null;
  const trouble = motorTime ? clockTrouble(motorTime, now.phone) : unreadable;
  const sync = async () => {
    if (syncing) return;
    setSyncing(true);
    await actions.syncClock();
    setSyncing(false);
  };

  return (
    <Section title="Clock">
      <View style={styles.faces}>
        <Face name="Motor" time={motorTime} amber={trouble !== null} outdated={!ready} />
        <Face name="Phone" time={now.phone} />
      </View>
      {trouble && <Callout tone="warning" title={trouble} testID="clock-trouble" />}
      <ButtonRow>
        <Button title="Sync clock to phone" look="filled" disabled={!ready} busy={syncing} onPress={sync} />
      </ButtonRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  face: { flexGrow: 1, gap: 2, padding: 10, borderRadius: sizes.corner, backgroundColor: colors.band },
  amber: { backgroundColor: colors.amberTint },
});
