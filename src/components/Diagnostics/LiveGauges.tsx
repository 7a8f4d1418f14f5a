import { Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useLive, useLiveWhileShown } from '../../hooks/useLive';
import { LITTLE_HEADROOM_PCT } from '../../motor/analysis/findings';
import { milliamps, percent } from '../../motor/format';
import { LIMITS } from '../../motor/limits';
import { Plot, PlotLabel, scale } from '../common/Plot';
import { PositionBar } from '../common/PositionBar';
import { Greyable, Reading } from '../common/Reading';
import { Row } from '../common/Section';

const BAR = { y: 4, height: 14, rx: 7 };
/** The scale runs a little past the threshold, so that going over it shows. */
export const OVER_THRESHOLD = 1.15;

function CurrentFill({ width, fullMa, thresholdMa }: { width: number; fullMa: number; thresholdMa: number | null }) {
  const currentMa = useLiveWhileShown((state) => state.status?.currentMa ?? 0);
  const headroomPct = thresholdMa === null ? 100 : 100 * (1 - currentMa / thresholdMa);
  const fill = headroomPct <= 0 ? colors.red : headroomPct < LITTLE_HEADROOM_PCT ? colors.amber : colors.teal;
  return <Rect {...BAR} x={0} width={Math.min(1, currentMa / fullMa) * width} fill={fill} />;
}

function CurrentGauge() {
  const thresholdMa = useLive((state) => state.config?.overcurrentMa ?? null);
  const fullMa = thresholdMa === null ? LIMITS.overcurrentMa.max : thresholdMa * OVER_THRESHOLD;
  const limit = thresholdMa === null ? milliamps(fullMa) : `Threshold ${milliamps(thresholdMa)}`;

  const draw = (width: number) => (
    <>
      <Rect {...BAR} x={0} width={width} fill={colors.line} />
      <CurrentFill width={width} fullMa={fullMa} thresholdMa={thresholdMa} />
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
    <Greyable fromStatus>
      <Plot height={40} label={`Current gauge. ${limit}`}>
        {draw}
      </Plot>
    </Greyable>
  );
}

export function LiveGauges() {
  return (
    <>
      <Row label="Motor current">
        <Reading
          variant="bigNumber"
          fromStatus
          testID="current-value"
          select={({ status }) => milliamps(status?.currentMa)}
        />
      </Row>
      <CurrentGauge />
      <Row label="Position">
        <Reading
          variant="bigNumber"
          fromStatus
          testID="diagnostics-position"
          select={({ status }) => percent(status?.positionPct)}
        />
      </Row>
      <PositionBar />
    </>
  );
}
