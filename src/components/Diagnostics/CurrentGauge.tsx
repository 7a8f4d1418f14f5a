import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { LITTLE_HEADROOM_PCT } from '../../motor/analysis/findings';
import { headroomPct } from '../../motor/analysis/run';
import { SETTINGS } from '../../motor/protocol/settings';
import { milliamps } from '../../motor/wording/format';
import type { LiveState } from '../../services/live/state';
import { Plot, PlotLabel, scale } from '../common/Plot';
import { filledTo, TRACK } from '../common/PositionBar';
import { Greyable } from '../common/Reading';
import { OVER_THRESHOLD } from './TraceCharts';

const currentOf = ({ status }: LiveState) => status?.currentMa ?? 0;

/** A plain view, because sliding it for every report costs far less than redrawing the SVG. */
function CurrentFill({ fullMa, thresholdMa }: { fullMa: number; thresholdMa: number | null }) {
  const currentMa = useLive(currentOf);
  const headroom = headroomPct(currentMa, thresholdMa) ?? 100;
  const backgroundColor = headroom <= 0 ? colors.red : headroom < LITTLE_HEADROOM_PCT ? colors.amber : colors.teal;
  return <View style={{ flex: 1, backgroundColor, ...filledTo((100 * currentMa) / fullMa) }} />;
}

/** The present current against the overcurrent threshold. */
export function CurrentGauge() {
  const thresholdMa = useLive((state) => state.config?.overcurrentMa ?? null);
  const fullMa = thresholdMa === null ? SETTINGS.overcurrentMa.max : thresholdMa * OVER_THRESHOLD;
  const limit = thresholdMa === null ? milliamps(fullMa) : `Threshold ${milliamps(thresholdMa)}`;

  const draw = (width: number) => (
    <>
      {thresholdMa !== null && (
        <Path d={`M${scale([0, fullMa], [0, width])(thresholdMa)} 0v22`} stroke={colors.red} strokeWidth={3} />
      )}
      <PlotLabel x={0} y={36} fontSize={14}>
        0
      </PlotLabel>
      <PlotLabel
        x={width}
        y={36}
        fontSize={14}
        textAnchor="end"
        fill={thresholdMa === null ? colors.muted : colors.red}
      >
        {limit}
      </PlotLabel>
    </>
  );
  return (
    <Greyable channel="status">
      <View style={[TRACK, styles.track]}>
        <CurrentFill fullMa={fullMa} thresholdMa={thresholdMa} />
      </View>
      <Plot height={40} label={`Current gauge. ${limit}`}>
        {draw}
      </Plot>
    </Greyable>
  );
}

const styles = StyleSheet.create({ track: { position: 'absolute', top: 4, left: 0, right: 0 } });
