import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { DASH } from '../../motor/wording/format';
import { isCurrent, isPending, isReady, offers, presentStatus } from '../../services/live/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { motionRow } from './OpenCloseButtons';

const SWITCH_SIZE = 36;

interface Props {
  /** What turning Auto on would start. A screen reader has not reached the summary yet, so it is told here. */
  warning: string | null;
}

/** A switch cannot be flipped from a state that is not known, so each state gets a half of it. */
function OnOrOff({ warning }: Props) {
  const actions = useMotorActions();
  const tapped = useLive((state) => state.tapped);
  const face = (word: string, isBusy: boolean) => (
    <>
      <AppText variant="note">Auto</AppText>
      {isBusy ? (
        <ActivityIndicator color={colors.text} size={22} aria-hidden />
      ) : (
        <AppText variant="title">{word}</AppText>
      )}
    </>
  );
  return (
    <View style={[styles.outline, styles.halves]}>
      <Touchable
        label="Auto"
        role="switch"
        aria-checked={false}
        accessibilityHint={`The motor has not said whether it is on. ${warning ?? 'Turns it on.'}`}
        onPress={() => actions.move('autoOn')}
        style={styles.half}
      >
        {face('On', tapped === 'autoOn')}
      </Touchable>
      <View style={styles.divider} />
      <Touchable label="Turn Auto off" onPress={() => actions.move('autoOff')} style={styles.half}>
        {face('Off', tapped === 'autoOff')}
      </Touchable>
    </View>
  );
}

/**
 * Drawn as a switch in an outline, because it is a mode where its neighbours are commands.
 * It takes one tap: the summary, just below, has said what turning it on will start.
 */
export function AutoSwitch({ warning }: Props) {
  const actions = useMotorActions();
  const autoMode = useLive((state) => state.status?.autoMode ?? null);
  const isKnown = useLive((state) => presentStatus(state)?.autoMode != null);
  const ready = useLive(isReady);
  const current = useLive((state) => isCurrent(state, 'status')) && ready;
  const offered = useLive((state) => offers(state, 'auto'));
  const pending = useLive((state) => isPending(state, 'auto'));
  const word = autoMode === null ? DASH : autoMode ? 'on' : 'off';
  const isLit = autoMode && current;
  const ink = isLit ? colors.tealText : current ? colors.text : colors.muted;

  if (!offered) {
    return (
      <View accessible style={[motionRow.button, styles.half]} testID="auto-state">
        <AppText variant="strong" color={ink}>
          Auto {word}
        </AppText>
        <AppText variant="note">Cannot be changed</AppText>
      </View>
    );
  }
  if (ready && !isKnown) return <OnOrOff warning={warning} />;
  return (
    <Touchable
      label="Auto"
      role="switch"
      aria-checked={autoMode === true}
      aria-busy={pending}
      accessibilityHint={warning ?? undefined}
      disabled={!ready}
      onPress={() => actions.move(autoMode ? 'autoOff' : 'autoOn')}
      style={[motionRow.button, styles.outline, styles.whole, isLit && styles.lit, !ready && styles.disabled]}
    >
      {pending ? (
        <ActivityIndicator color={ink} size={24} style={styles.spinner} aria-hidden />
      ) : (
        <AppIcon name={autoMode ? 'toggle-switch' : 'toggle-switch-off-outline'} size={SWITCH_SIZE} color={ink} />
      )}
      <AppText variant="title" color={ink}>
        Auto
      </AppText>
      <AppText color={ink}>{word}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: { flexDirection: 'row', borderWidth: 2, borderColor: colors.muted, borderRadius: sizes.corner },
  whole: { flexWrap: 'wrap', alignContent: 'center', alignItems: 'center', justifyContent: 'center', columnGap: 6 },
  halves: { flex: 1 },
  half: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  divider: { width: 2, backgroundColor: colors.muted },
  lit: { borderColor: colors.teal, backgroundColor: colors.tealTint },
  disabled: { borderColor: colors.line, backgroundColor: colors.line },
  spinner: { width: SWITCH_SIZE },
});
