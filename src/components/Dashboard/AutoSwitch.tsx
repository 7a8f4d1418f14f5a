import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useFactsAtTap } from '../../hooks/useMotorFacts';
import { startAfter } from '../../motor/rules/startAfter';
import { DASH } from '../../motor/wording/format';
import { describeStart } from '../../motor/wording/startWords';
import { presentAutoMode } from '../../services/factsOf';
import { isPending, isReady, offers } from '../../services/live/state';
import { AppDialog } from '../common/AppDialog';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { motionRow } from './OpenCloseButtons';

const SWITCH_SIZE = 36;

/** A switch cannot be flipped from a state that is not known, so the person chooses. */
function OnOrOffQuestion({ onClose }: { onClose(): void }) {
  const actions = useMotorActions();
  const factsNow = useFactsAtTap();
  const ready = useLive(isReady);
  const [start] = useState(() => startAfter({ kind: 'autoOn' }, factsNow()));
  const choose = (command: 'autoOn' | 'autoOff') => {
    onClose();
    void actions.move(command);
  };
  const detail = `The motor has not said which. ${start ? describeStart('Auto', start, 'would') : ''}`;
  return (
    <AppDialog title="Auto on or off?" detail={detail.trim()} stacked onDismiss={onClose}>
      <Button title="Turn Auto on" look="tinted" disabled={!ready} onPress={() => choose('autoOn')} />
      <Button title="Turn Auto off" look="tinted" disabled={!ready} onPress={() => choose('autoOff')} />
      <Button title="Cancel" onPress={onClose} />
    </AppDialog>
  );
}

/** Drawn as a switch in an outline, because it is a mode where its neighbours are commands. */
export function AutoSwitch() {
  const actions = useMotorActions();
  const lastReported = useLive((state) => state.status?.autoMode ?? null);
  const autoMode = useLive(presentAutoMode);
  const ready = useLive(isReady);
  const offered = useLive((state) => offers(state, 'auto'));
  const pending = useLive((state) => isPending(state, 'auto'));
  const [isAsking, setAsking] = useState(false);
  const word = lastReported === null ? DASH : lastReported ? 'on' : 'off';
  const isLit = ready && autoMode;
  const ink = isLit ? colors.tealText : ready && autoMode !== null ? colors.text : colors.muted;

  if (!offered) {
    return (
      <View accessible style={[motionRow.button, styles.fixed]} testID="auto-state">
        <AppText variant="strong" color={ink}>
          Auto {word}
        </AppText>
        <AppText variant="note">Cannot be changed</AppText>
      </View>
    );
  }

  // The summary, just below, has said what turning Auto on will start.
  const flip = () => (autoMode === null ? setAsking(true) : actions.move(autoMode ? 'autoOff' : 'autoOn'));
  const icon = lastReported ? 'toggle-switch' : 'toggle-switch-off-outline';
  return (
    <>
      <Touchable
        label="Auto"
        role="switch"
        aria-checked={lastReported === true}
        aria-busy={pending}
        disabled={!ready}
        onPress={() => pending || flip()}
        style={[motionRow.button, styles.auto, isLit && styles.lit, !ready && styles.disabled]}
      >
        {pending ? (
          <ActivityIndicator color={ink} size={24} style={styles.spinner} aria-hidden />
        ) : (
          lastReported !== null && <AppIcon name={icon} size={SWITCH_SIZE} color={ink} />
        )}
        <AppText variant="title" color={ink}>
          Auto
        </AppText>
        <AppText color={ink}>{word}</AppText>
      </Touchable>
      {isAsking && <OnOrOffQuestion onClose={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  auto: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
  },
  lit: { borderColor: colors.teal, backgroundColor: colors.tealTint },
  disabled: { borderColor: colors.line, backgroundColor: colors.line },
  fixed: { alignItems: 'center', justifyContent: 'center' },
  spinner: { width: SWITCH_SIZE },
});
