import { StyleSheet, View } from 'react-native';

import { usePositionDisagrees } from '../../hooks/usePosition';
import { percent } from '../../motor/wording/format';
import { PositionBar } from '../common/PositionBar';
import { Reading } from '../common/Reading';
import { StatusChip } from './StatusChip';

export function MotionState() {
  const disagrees = usePositionDisagrees();
  return (
    <View style={styles.state}>
      <View style={styles.line}>
        <StatusChip />
        <Reading
          variant="bigNumber"
          testID="position-value"
          channel="status"
          room={5}
          select={(state) => percent(disagrees ? null : state.status?.positionPct)}
        />
      </View>
      <PositionBar />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: 6 },
  // It never wraps, since a longer state would then push Stop down.
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
