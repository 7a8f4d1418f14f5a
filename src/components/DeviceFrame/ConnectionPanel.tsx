import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { colors, sizes } from '../../constants/theme';
import { timeOfDay } from '../../hooks/timeOfDay';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { isMoving } from '../../motor/messages';
import { isLinkUp, isReady, type LiveState } from '../../services/live/state';
import { Button, ButtonRow } from '../common/Button';
import { PROBLEMS } from '../common/problems';
import { AppText } from '../common/AppText';

const FAILURES_BEFORE_LEAVING = 3;

function motionWarning({ stopDoubt, status }: LiveState): string | null {
  if (stopDoubt === 'undelivered') return 'Stop was not delivered. The motor may still be moving.';
  if (stopDoubt) return 'Stop not confirmed. The motor may still be moving.';
  return isMoving(status?.state) ? `The motor was ${status.state}, and may still be moving.` : null;
}

function Panel({ onLeave }: { onLeave(): void }) {
  const actions = useMotorActions();
  const openSettings = useOpenSettings();
  const { phase, problem, failures, hadLink, updatedAtWallMs, warning } = useLive(
    useShallow((state) => ({
      phase: state.phase,
      problem: state.problem,
      failures: state.failures,
      hadLink: state.hadLink,
      updatedAtWallMs: isLinkUp(state) ? null : state.updatedAtWallMs,
      warning: isLinkUp(state) ? null : motionWarning(state),
    })),
  );
  const trying = phase !== 'down';
  const explanation = problem && !trying ? PROBLEMS[problem] : null;
  const progress = phase === 'up' ? 'Reading the motor. Accept if the phone asks to pair.' : 'Looking for the motor.';
  const title = hadLink ? (trying ? 'Reconnecting' : 'Connection lost') : (explanation?.title ?? 'Connecting');
  const cause = explanation && explanation.title !== title ? `${explanation.title}. ` : '';
  const settings = explanation?.settings;
  const giveUp = failures >= FAILURES_BEFORE_LEAVING;
  const hopeless = problem === 'notAMotor' || problem === 'unsupported';

  return (
    <View style={styles.panel} testID={hadLink ? 'connection-lost' : 'connection-attempt'}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.head}>
          {trying && <ActivityIndicator color={colors.white} aria-hidden />}
          <AppText variant="title" color={colors.white} role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        {warning && (
          <AppText variant="strong" color={colors.amberTint}>
            {warning}
          </AppText>
        )}
        <AppText variant="note" color={colors.white}>
          {trying ? progress : `${cause}${explanation?.remedy ?? ''}`}
          {updatedAtWallMs !== null && `\nValues last updated ${timeOfDay(updatedAtWallMs)}.`}
          {giveUp && !trying && `\n${failures} attempts have failed.`}
        </AppText>
      </ScrollView>
      <ButtonRow>
        {trying && (
          <Button title="Cancel" look="textOnDark" onPress={hadLink ? () => actions.cancelConnecting() : onLeave} />
        )}
        {settings && <Button title="Open settings" look="textOnDark" onPress={() => openSettings(settings)} />}
        {!trying && (giveUp || hopeless) && <Button title="Device list" look="light" onPress={onLeave} />}
        {!trying && !hopeless && (
          <Button title="Reconnect" look={giveUp ? 'textOnDark' : 'light'} onPress={() => actions.reconnect()} />
        )}
      </ButtonRow>
    </View>
  );
}

/** Shown on every device screen until the motor can be controlled. It sits at the foot, so that Stop never shifts. */
export function ConnectionPanel(props: { onLeave(): void }) {
  return useLive((state) => isReady(state) || state.deviceId === null) ? null : <Panel {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopLeftRadius: sizes.corner,
    borderTopRightRadius: sizes.corner,
    backgroundColor: colors.slate,
  },
  content: { gap: 6 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
});
