import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useDiagnosticsView, useShowFaults } from '../../hooks/useDiagnosticsView';
import { useLive } from '../../hooks/useLive';
import { Callout } from '../common/Callout';
import { Touchable } from '../common/Touchable';
import type { PageRow } from './pageRows';

/** Leads back to the faults that block the motor, once the page has been scrolled past them. */
export function FaultReminder({ rows }: { rows: readonly PageRow[] }) {
  const count = useLive((state) => state.faults?.filter((fault) => !fault.acknowledged).length ?? 0);
  const topRowKey = useStore(useDiagnosticsView(), (view) => view.place?.rowKey);
  const showFaults = useShowFaults();
  const isPast = rows.findIndex(({ key }) => key === topRowKey) > rows.findLastIndex(({ kind }) => kind === 'fault');
  if (count === 0 || !isPast) return null;

  const title = `Show ${count === 1 ? 'the fault' : `${count} faults`} to acknowledge`;
  return (
    <Touchable label={title} onPress={showFaults} testID="fault-reminder">
      <Callout tone="danger" title={title} style={styles.strip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 1, justifyContent: 'center', borderRadius: 0 } });
