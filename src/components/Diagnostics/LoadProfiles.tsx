import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { useSampled } from '../../hooks/useSampled';
import { isMoving } from '../../motor/messages';
import { isLinkUp } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { ProfileChart } from './ProfileChart';

const REDRAW_MS = 1_700;
/** The scale steps by this much, so that it does not creep while a run is drawn. */
const SCALE_STEP_MA = 500;

/** Current against position, opening beside closing on one scale, each with the run before it faint behind. */
export function LoadProfiles() {
  const { history } = useServices().motor;
  const runs = useStore(history.store, (state) => state.runs);
  const moving = useLive((state) => isLinkUp(state) && isMoving(state.status?.state));
  const thresholdMa = useLive((state) => state.config?.overcurrentMa ?? null);
  const sampled = useSampled(() => history.runUnderWay(), REDRAW_MS, moving);

  const drawable = [...(moving && sampled ? [sampled] : []), ...runs].filter(({ profile }) => profile.length > 0);
  if (drawable.length === 0) {
    return (
      <AppText variant="note">Run the motor to draw its current. A tight spot shows as a bump at its place.</AppText>
    );
  }
  const charts = (['opening', 'closing'] as const).map((direction) => {
    const [latest, previous] = drawable.filter((run) => run.direction === direction);
    return { direction, latest, previous };
  });
  const highestMa = Math.max(...charts.flatMap(({ latest, previous }) => [latest?.peakMa ?? 0, previous?.peakMa ?? 0]));
  const topMa = (Math.floor((highestMa * 1.1) / SCALE_STEP_MA) + 1) * SCALE_STEP_MA;

  return (
    <>
      <View style={styles.pair}>
        {charts.map((chart) => (
          <ProfileChart key={chart.direction} {...chart} topMa={topMa} thresholdMa={thresholdMa} />
        ))}
      </View>
      <AppText variant="note">{"The grey line is the run before. Position may be the motor's own estimate."}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: 12 } });
