import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { Path } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { TRACE_WINDOW_MS, type Sample } from '../../motor/analysis/trace';
import { milliamps } from '../../motor/wording/format';
import { LINE, pathThrough, Plot, PlotLabel, scale } from '../common/Plot';

const CURRENT_HEIGHT = 220;
const STRIP = { height: 84, top: 18, bottom: 60 };
export const CHARTS_HEIGHT = CURRENT_HEIGHT + STRIP.height;
const Y_LABEL_WIDTH = 34;
/** Where the chart library puts its plot, given that label width. The strip below it has to agree. */
export const PLOT_INSETS = { left: 10 + Y_LABEL_WIDTH + 8, right: 18 };

export const timeScale = (endMs: number, width: number) =>
  scale([endMs - TRACE_WINDOW_MS, endMs], [PLOT_INSETS.left, width - PLOT_INSETS.right]);

const THEME = {
  background: colors.white,
  plotBackground: colors.white,
  grid: colors.line,
  axis: colors.line,
  text: colors.muted,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};
const SERIES = [{ yKey: 'currentMa' as const, color: colors.teal, strokeWidth: 2 }];
const SMALLEST_SCALE_MA = 500;
/** The scale runs a little past the threshold, so that going over it shows. */
const OVER_THRESHOLD = 1.15;
const noLabel = () => '';

interface ChartProps {
  points: Sample[];
  thresholdMa: number | null;
  width: number;
}

export const CurrentChart = memo(function CurrentChart({ points, thresholdMa, width }: ChartProps) {
  const highestMa = Math.max(SMALLEST_SCALE_MA, thresholdMa ?? 0, ...points.map(({ currentMa }) => currentMa ?? 0));
  const threshold = {
    label: `Threshold ${milliamps(thresholdMa)}`,
    labelPosition: 'start',
    labelPlacement: 'above',
    labelFontSize: 12,
    color: colors.red,
    labelColor: colors.red,
    opacity: 1,
    strokeDasharray: [6, 4],
  } as const;

  return (
    <LineChart
      accessibilityLabel="Motor current in mA over the last 60 seconds"
      data={points}
      xKey="atMs"
      series={SERIES}
      width={width}
      height={CURRENT_HEIGHT}
      theme={THEME}
      yDomain={[0, highestMa * OVER_THRESHOLD]}
      yAxisLabelWidth={Y_LABEL_WIDTH}
      formatYLabel={String}
      formatXLabel={noLabel}
      labelStrategy="hide"
      referenceLines={thresholdMa === null ? [] : [{ ...threshold, y: thresholdMa }]}
      showHorizontalGridLines
      showDots={false}
      legend={false}
      // The points are thinned already, in a way that keeps peaks and gaps.
      decimation={false}
    />
  );
});

const stripY = scale([0, 100], [STRIP.bottom, STRIP.top]);

const StripAxes = memo(function StripAxes({ width, endLabel }: { width: number; endLabel: string }) {
  const x = timeScale(0, width);
  const { left, right } = PLOT_INSETS;
  return (
    <>
      <Path d={[0, 100].map((pct) => `M${left} ${stripY(pct)}H${width - right}`).join('')} stroke={colors.line} />
      <PlotLabel x={left} y={STRIP.top - 6} fill={colors.blue}>
        Position
      </PlotLabel>
      {[0, 100].map((pct) => (
        <PlotLabel key={pct} x={left - 8} y={stripY(pct) + 4} textAnchor="end">{`${pct} %`}</PlotLabel>
      ))}
      {[60, 45, 30, 15, 0].map((ago) => (
        <PlotLabel key={ago} x={x(-ago * 1000)} y={STRIP.height - 6} textAnchor={ago === 0 ? 'end' : 'middle'}>
          {ago === 0 ? endLabel : `-${ago} s`}
        </PlotLabel>
      ))}
    </>
  );
});

export function PositionStrip({ points, endMs, endLabel }: { points: Sample[]; endMs: number; endLabel: string }) {
  const draw = (width: number) => {
    const x = timeScale(endMs, width);
    const line = pathThrough(
      points.map(({ atMs, positionPct: pct }) => (pct === null ? null : [x(atMs), stripY(pct)])),
    );
    return (
      <>
        <StripAxes width={width} endLabel={endLabel} />
        <Path {...LINE} d={line} stroke={colors.blue} />
      </>
    );
  };
  return (
    <Plot height={STRIP.height} label="Position over the last 60 seconds" testID="position-strip">
      {draw}
    </Plot>
  );
}
