import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { CONTROL_LABELS } from '../../motor/controls';
import { DASH } from '../../motor/format';
import { blockOf, isDown, isPending, isReady, offers, type LiveState } from '../../services/live/state';
import { Button } from '../common/Button';
import { AppIcon } from '../common/AppIcon';
import { StopButton } from '../common/StopButton';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

function whyDisabled(state: LiveState): string | null {
  if (isReady(state)) return blockOf(state);
  return isDown(state) ? 'Not connected' : 'Waiting for the motor';
}

function MoveButton({ cmd, disabled }: { cmd: 'open' | 'close'; disabled: boolean }) {
  const actions = useMotorActions();
  const offered = useLive((state) => offers(state, cmd));
  const pending = useLive((state) => isPending(state, cmd));
  if (!offered) return null;
  return (
    <Button
      title={CONTROL_LABELS[cmd]}
      look="filled"
      icon={cmd === 'open' ? 'arrow-up-bold' : 'arrow-down-bold'}
      large
      disabled={disabled}
      busy={pending}
      onPress={() => actions.move(cmd)}
      style={styles.button}
    />
  );
}

function AutoButton() {
  const actions = useMotorActions();
  const autoMode = useLive((state) => state.status?.autoMode ?? null);
  const ready = useLive(isReady);
  const offered = useLive((state) => offers(state, 'auto'));
  const pending = useLive((state) => isPending(state, 'auto'));
  if (!offered) return null;

  const ink = !ready ? colors.muted : autoMode ? colors.white : colors.tealText;
  return (
    <Touchable
      label="Auto"
      role="switch"
      aria-checked={autoMode === true}
      aria-busy={pending}
      disabled={!ready}
      onPress={() => actions.move(autoMode ? 'autoOff' : 'autoOn')}
      style={[styles.button, styles.auto, autoMode && styles.autoOn, !ready && styles.autoDisabled]}
    >
      {pending ? (
        <ActivityIndicator color={ink} size={24} aria-hidden />
      ) : (
        <AppIcon name="thermometer-auto" color={ink} />
      )}
      <AppText variant="title" color={ink}>
        Auto
      </AppText>
      <AppText color={ink}>{autoMode === null ? DASH : autoMode ? 'on' : 'off'}</AppText>
    </Touchable>
  );
}

export function MotionButtons({ onLayout }: Pick<ViewProps, 'onLayout'>) {
  const reason = useLive(whyDisabled);
  const isBlock = useLive((state) => isReady(state) && reason !== null);
  return (
    <>
      <View style={styles.deck} onLayout={onLayout}>
        <View style={styles.pair}>
          <MoveButton cmd="open" disabled={reason !== null} />
          <MoveButton cmd="close" disabled={reason !== null} />
        </View>
        <View style={styles.pair}>
          <StopButton style={styles.button} />
          <AutoButton />
        </View>
      </View>
      {/* Below the buttons, so that its coming and going never moves Stop. */}
      {reason && (
        <View style={styles.reason}>
          <AppIcon name="lock-outline" size={20} color={isBlock ? colors.red : colors.muted} />
          <AppText
            variant="strong"
            color={isBlock ? colors.red : colors.muted}
            testID="disabled-reason"
            style={styles.words}
          >
            {reason}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deck: { gap: 10, padding: sizes.gutter, paddingTop: 10, backgroundColor: colors.white },
  pair: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, minHeight: sizes.motionTarget },
  auto: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: colors.teal,
    borderRadius: sizes.corner,
  },
  autoOn: { backgroundColor: colors.teal },
  autoDisabled: { borderColor: colors.line, backgroundColor: colors.line },
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 10,
    backgroundColor: colors.white,
  },
  words: { flexShrink: 1 },
});
