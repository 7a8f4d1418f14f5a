import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { colors, sizes } from '../../constants/theme';
import { useHasLasted } from '../../hooks/useHasLasted';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useWallMinute } from '../../hooks/useWallMinute';
import { useLayout } from '../../hooks/useWidth';
import { isMoving } from '../../motor/protocol/messages';
import { timeWithDay } from '../../motor/wording/timeOfDay';
import {
  isCurrent,
  isDown,
  isLinkUp,
  isReady,
  mayBeMoving,
  presentStatus,
  stopDoubtOf,
  type LiveState,
} from '../../services/live/state';
import { TIME_LIMITS } from '../../services/timeLimits';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { page } from '../common/page';
import { PROBLEMS } from '../common/problems';

const FAILURES_BEFORE_LEAVING = 3;

const STILL_LOOKING = 'Still looking. A motor that is saving its battery can take 20 s to answer.';

const STOP_WARNINGS = {
  waiting: 'Stop is not yet delivered.',
  undelivered: 'Stop was not delivered.',
  unconfirmed: 'Stop not confirmed.',
};

/** What was last known of the motor's motion, for as long as nothing newer is. */
function motionWarning(state: LiveState): string | null {
  const doubt = stopDoubtOf(state);
  if (doubt)
    return `${STOP_WARNINGS[state.stop.kind === 'sending' ? 'waiting' : doubt]} The motor may still be moving.`;
  if (isLinkUp(state) && presentStatus(state)) return null;
  const motion = state.status?.state;
  if (isMoving(motion) && !state.isPresumedStill) return `The motor was ${motion}, and may still be moving.`;
  return mayBeMoving(state) ? 'The motor may still be moving.' : null;
}

function wordsOf({ phase, problem, lacks, waitingForPairing, hadLink }: LiveState, isSlow: boolean) {
  if (waitingForPairing) return { title: 'Waiting for pairing', detail: 'If the phone asks to pair, accept.' };
  if (phase !== 'down') {
    const looking = isSlow ? STILL_LOOKING : 'Looking for the motor.';
    const detail = phase === 'connecting' ? looking : 'Reading the motor.';
    return { title: hadLink ? 'Reconnecting' : 'Connecting', detail };
  }
  const { title: cause = 'Not connected', remedy = '' } = problem ? PROBLEMS[problem] : {};
  const title = hadLink ? 'Connection lost' : cause;
  const detail = [problem && cause !== title && `${cause}.`, lacks && `It lacks ${lacks}.`, remedy];
  return { title, detail: detail.filter(Boolean).join(' ') };
}

function Panel({ onLeave }: { onLeave(): void }) {
  const actions = useMotorActions();
  const openSettings = useOpenSettings();
  const isShort = useLayout() === 'sideTabs';
  const minute = useWallMinute();
  const isSlow = useHasLasted(
    useLive((state) => state.phase === 'connecting'),
    TIME_LIMITS.slowConnect,
  );
  const { title, detail, warning, isTrying, problem, failures, hadLink, isLost, updatedAtWallMs } = useLive(
    useShallow((state) => ({
      ...wordsOf(state, isSlow),
      warning: motionWarning(state),
      isTrying: !isDown(state),
      problem: state.problem,
      failures: state.failures,
      hadLink: state.hadLink,
      isLost: state.hadLink && !isReady(state),
      updatedAtWallMs: isCurrent(state, 'status') ? null : state.updatedAtWallMs,
    })),
  );
  const settings = problem && PROBLEMS[problem].settings;
  const giveUp = failures >= FAILURES_BEFORE_LEAVING;
  const hopeless = problem === 'notAMotor' || problem === 'unsupported';

  return (
    <View style={[styles.panel, isShort && styles.beside]} testID={isLost ? 'connection-lost' : 'connection-attempt'}>
      <ScrollView style={isShort && page.fill} contentContainerStyle={styles.content}>
        <View style={styles.head}>
          {isTrying && <ActivityIndicator color={colors.white} aria-hidden />}
          <AppText variant="title" color={colors.white} role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        {warning && (
          <AppText variant="strong" color={colors.amberTint} role="alert">
            {warning}
          </AppText>
        )}
        {detail !== '' && (
          <AppText variant="note" color={colors.white} role={isTrying ? undefined : 'alert'}>
            {giveUp && !isTrying ? `${detail} ${failures} attempts have failed.` : detail}
          </AppText>
        )}
        {isLost && updatedAtWallMs !== null && (
          <AppText variant="note" color={colors.white}>
            {`Values last updated ${timeWithDay(updatedAtWallMs, minute)}.`}
          </AppText>
        )}
      </ScrollView>
      <ButtonRow>
        {isTrying && <Button title="Cancel" look="textOnDark" onPress={hadLink ? actions.cancelConnecting : onLeave} />}
        {settings && <Button title="Open settings" look="textOnDark" onPress={() => openSettings(settings)} />}
        {!isTrying && (giveUp || hopeless) && <Button title="Device list" look="light" onPress={onLeave} />}
        {!isTrying && !hopeless && (
          <Button title="Reconnect" look={giveUp ? 'textOnDark' : 'light'} onPress={actions.reconnect} />
        )}
      </ButtonRow>
    </View>
  );
}

const isHidden = (state: LiveState) =>
  state.deviceId === null || (!state.waitingForPairing && (isReady(state) || state.isPaused));

/** Shown on every device screen until the motor can be controlled. It sits at the foot, so that Stop never shifts. */
export function ConnectionPanel(props: { onLeave(): void }) {
  return useLive(isHidden) ? null : <Panel {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopLeftRadius: sizes.corner,
    borderTopRightRadius: sizes.corner,
    backgroundColor: colors.slate,
  },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  content: { gap: 6 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
});
