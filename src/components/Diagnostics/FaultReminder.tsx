import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useDiagnosticsView, useShowFaults } from '../../hooks/useDiagnosticsView';
import { useLive } from '../../hooks/useLive';
import { Callout } from '../common/Callout';
import { Touchable } from '../common/Touchable';
import { isFaultKey } from './pageRows';

/** Leads back to the faults that block the motor, while none of them is in view. */
export function FaultReminder() {
  const count = useLive((state) => state.faults?.filter((fault) => !fault.acknowledged).length ?? 0);
  const inView = useStore(useDiagnosticsView(), (view) => view.rowKeysInView?.some(isFaultKey) ?? true);
  const showFaults = useShowFaults();
  if (count === 0 || inView) return null;

  const title = `Show ${count === 1 ? 'the fault' : `${count} faults`} to acknowledge`;
  return (
    <Touchable label={title} onPress={showFaults} testID="fault-reminder">
      <Callout tone="danger" title={title} style={styles.strip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 1, justifyContent: 'center', borderRadius: 0 } });
