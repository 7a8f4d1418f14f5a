import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { blockOf, isDown, isPending, isReady, offers, type LiveState } from '../../services/live/state';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** Why Open and Close are disabled; null if they are not. */
function whyDisabled(state: LiveState): string | null {
  if (isReady(state)) return blockOf(state);
  return isDown(state) ? 'Not connected' : 'Waiting for the motor';
}

function MoveButton({ command }: { command: 'open' | 'close' }) {
  const actions = useMotorActions();
  const offered = useLive((state) => offers(state, command));
  const disabled = useLive((state) => whyDisabled(state) !== null);
  const pending = useLive((state) => isPending(state, command));
  // The gap stays, so that neither Stop nor the opposite command moves under the finger.
  if (!offered) return <View style={motionRow.button} />;
  return (
    <Button
      title={CONTROL_LABELS[command]}
      look="filled"
      icon={command === 'open' ? 'arrow-up-bold' : 'arrow-down-bold'}
      large
      disabled={disabled}
      busy={pending}
      onPress={() => actions.move(command)}
      style={motionRow.button}
    />
  );
}

export function OpenCloseButtons() {
  return (
    <View style={motionRow.row}>
      <MoveButton command="open" />
      <MoveButton command="close" />
    </View>
  );
}

/** Says why Open and Close are disabled. It comes and goes, so it belongs below Stop. */
export function DisabledReason({ testID = 'disabled-reason' }: { testID?: string }) {
  const reason = useLive(whyDisabled);
  const color = useLive(isReady) ? colors.red : colors.muted;
  if (!reason) return null;
  return (
    <View style={styles.reason}>
      <AppIcon name="lock-outline" size={20} color={color} />
      <AppText variant="strong" color={color} testID={testID} style={styles.words}>
        {reason}
      </AppText>
    </View>
  );
}

export const motionRow = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, minHeight: sizes.motionTarget, paddingHorizontal: 10 },
});

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
