import { ActivityIndicator, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { DASH } from '../../motor/wording/format';
import { isCurrent, isPending, isReady, offers } from '../../services/live/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { StopButton } from '../common/StopButton';
import { Touchable } from '../common/Touchable';
import { motionRow, OpenCloseButtons } from './OpenCloseButtons';

const SWITCH_SIZE = 36;

/** A browser would still tab to a button that is merely transparent. */
const UNSEEN = Platform.select<object>({ web: { visibility: 'hidden' }, default: { opacity: 0 } });

/** Drawn as a switch in an outline, because it is a mode where its neighbours are commands. */
function AutoButton() {
  const actions = useMotorActions();
  const autoMode = useLive((state) => state.status?.autoMode ?? null);
  const current = useLive((state) => isCurrent(state, 'status'));
  const ready = useLive(isReady);
  const offered = useLive((state) => offers(state, 'auto'));
  const pending = useLive((state) => isPending(state, 'auto'));
  const word = autoMode === null ? DASH : autoMode ? 'on' : 'off';
  const isLit = autoMode && current && ready;
  const ink = isLit ? colors.tealText : current && ready ? colors.text : colors.muted;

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
  return (
    <Touchable
      label="Auto"
      role="switch"
      aria-checked={autoMode === true}
      aria-busy={pending}
      disabled={!ready}
      onPress={() => actions.move(autoMode ? 'autoOff' : 'autoOn')}
      style={[motionRow.button, styles.auto, isLit && styles.lit, !ready && styles.disabled]}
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

interface Props {
  /** False while the header shows a Stop instead. This one keeps its place, and a press already begun on it counts. */
  showsStop: boolean;
  onStopLayout: ViewProps['onLayout'];
}

export function MotionButtons({ showsStop, onStopLayout }: Props) {
  return (
    <>
      <OpenCloseButtons />
      <View style={motionRow.row} onLayout={onStopLayout}>
        <View aria-hidden={!showsStop} style={[styles.half, !showsStop && UNSEEN]}>
          <StopButton style={styles.stop} />
        </View>
        <View style={styles.half}>
          <AutoButton />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, flexDirection: 'row' },
  stop: { flex: 1 },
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
