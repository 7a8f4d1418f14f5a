import { memo } from 'react';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { Finding } from '../../motor/analysis/findings';
import { LONGEST_STEP_PCT, type Run } from '../../motor/analysis/run';
import { capitalised, milliamps, percent } from '../../motor/format';
import { clamp } from '../../motor/limits';
import type { Direction } from '../../motor/messages';
import { page } from '../common/page';
import { LINE, pathThrough, Plot, PlotLabel, scale } from '../common/Plot';
import { AppText } from '../common/AppText';

interface Props {
  direction: Direction;
  latest?: Run & { findings?: Finding[] };
  previous?: Run;
  topMa: number;
  thresholdMa: number | null;
}

const HEIGHT = 170;
const PLOT = { top: 18, bottom: HEIGHT - 20 };
const SPOT_HALF_WIDTH_PCT = 6;

export const ProfileChart = memo(function ProfileChart({ direction, latest, previous, topMa, thresholdMa }: Props) {
  const y = scale([0, topMa], [PLOT.bottom, PLOT.top]);
  const spots = latest?.findings?.flatMap((it) => (it.kind === 'tightSpot' ? (it.positionPct ?? []) : [])) ?? [];

  const draw = (width: number) => {
    const x = scale([0, 100], [1, width - 1]);
    const line = ({ profile }: Run) =>
      pathThrough(
        profile.flatMap(({ positionPct, currentMa }, index): ([number, number] | null)[] => {
          const point: [number, number] = [x(positionPct), y(currentMa)];
          return positionPct - (profile[index - 1]?.positionPct ?? 0) > LONGEST_STEP_PCT ? [null, point] : [point];
        }),
      );
    const area = { y: PLOT.top, height: PLOT.bottom - PLOT.top };
    const label = (pct: number, text: string, fill: string) => (
      <PlotLabel x={clamp(x(pct), { min: 24, max: width - 24 })} y={PLOT.bottom - 6} textAnchor="middle" fill={fill}>
        {text}
      </PlotLabel>
    );
    const trip = latest?.ending === 'fault' && latest.toPct !== null ? latest.toPct : null;

    return (
      <>
        <Rect {...area} x={0.5} width={width - 1} fill="none" stroke={colors.line} />
        {spots.map((pct) => (
          <Rect
            key={pct}
            {...area}
            x={x(pct - SPOT_HALF_WIDTH_PCT)}
            width={x(2 * SPOT_HALF_WIDTH_PCT)}
            fill={colors.amberTint}
          />
        ))}
        {thresholdMa !== null && thresholdMa <= topMa && (
          <Path d={`M0 ${y(thresholdMa)}H${width}`} stroke={colors.red} strokeDasharray="6 4" />
        )}
        {previous && <Path {...LINE} d={line(previous)} stroke={colors.faint} strokeWidth={1.5} />}
        {latest && <Path {...LINE} d={line(latest)} stroke={colors.teal} />}
        {trip !== null && (
          <>
            <Path d={`M${x(trip)} ${PLOT.top}V${PLOT.bottom - 20}`} stroke={colors.red} strokeWidth={2} />
            {label(trip, 'Fault', colors.red)}
          </>
        )}
        {trip === null && spots[0] !== undefined && label(spots[0], percent(spots[0]), colors.amberText)}
        {!latest && (
          <PlotLabel x={width / 2} y={HEIGHT / 2} textAnchor="middle">
            No run yet
          </PlotLabel>
        )}
        <PlotLabel x={0} y={12}>
          {milliamps(topMa)}
        </PlotLabel>
        <PlotLabel x={0} y={HEIGHT - 4}>
          0 %
        </PlotLabel>
        <PlotLabel x={width} y={HEIGHT - 4} textAnchor="end">
          100 %
        </PlotLabel>
      </>
    );
  };

  return (
    <View style={page.fill}>
      <AppText variant="strong">{capitalised(direction)}</AppText>
      <Plot height={HEIGHT} label={`Current against position while ${direction}`} testID={`profile-${direction}`}>
        {draw}
      </Plot>
    </View>
  );
});
