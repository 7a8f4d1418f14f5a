import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import type { ScanPhase } from '../../services/scan/Scanner';
import { AlertSpeech } from '../common/Announcement';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Obstacle } from '../MotorList/Obstacle';
import { Skeletons } from './Skeletons';

const FEWEST_ROWS = 3;
const SEARCHING: readonly ScanPhase['kind'][] = ['idle', 'starting', 'scanning'];
const NONE_FOUND = 'No motors found. Make sure the motor is powered and within about 10 m.';

/** How the scan is going. It comes below the rows, so that its coming and going moves none of them. */
export function Outcome() {
  const { scanner } = useServices();
  const kind = useStore(scanner.store, (state) => state.phase.kind);
  const count = useStore(scanner.store, (state) => state.foundIds.length);

  if (kind !== 'done') {
    return (
      <>
        {SEARCHING.includes(kind) && <Skeletons count={Math.max(0, FEWEST_ROWS - count)} />}
        <Obstacle kind="search" />
      </>
    );
  }
  if (count > 0) {
    return (
      <AppText variant="note" style={styles.advice}>
        Is one missing? It may be out of range, without power, or connected to another phone.
      </AppText>
    );
  }
  return (
    <View role="alert">
      <EmptyState icon="bluetooth-off" text={NONE_FOUND} />
      <AlertSpeech text={NONE_FOUND} />
    </View>
  );
}

const styles = StyleSheet.create({ advice: { padding: 16, textAlign: 'center' } });
