import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { Finding } from '../../motor/analysis/findings';
import type { ProfilePoint } from '../../motor/analysis/steps';
import { REPORTS } from '../../motor/analysis/tuning';
import { clamp } from '../../motor/rules/limits';
import { milliamps, percent } from '../../motor/wording/format';
import { AppText } from '../common/AppText';
import { LINE, pathThrough, Plot, PlotLabel, scale } from '../common/Plot';
import { currentAxis } from './profileScale';

export const DIRECTION_COLORS = { opening: colors.teal, closing: colors.slate } as const;

export interface ProfileLine {
  name: string;
  color: string;
  curves: readonly (readonly ProfilePoint[])[];
  isBold?: boolean;
  testID?: string;
}

interface Props {
  /** Drawn in order, so the last is on top. */
  lines: readonly ProfileLine[];
  /** Those with a place are marked there. */
  findings: readonly Finding[];
  thresholdMa: number | null;
  label: string;
  testID: string;
}

const HEIGHT = 208;
const AREA = { top: 20, bottom: HEIGHT - 34, left: 40, right: 10 };
const POSITION_TICKS = [0, 25, 50, 75, 100];
const SPOT_HALF_WIDTH_PCT = 3;
const MARK_LABEL_WIDTH = 40;

const positionScale = (width: number) => scale([0, 100], [AREA.left, width - AREA.right]);
const currentScale = (topMa: number) => scale([0, topMa], [AREA.bottom, AREA.top]);

interface Size {
  width: number;
  topMa: number;
}

const Axes = memo(function Axes({ width, topMa, stepMa }: Size & { stepMa: number }) {
  const [x, y] = [positionScale(width), currentScale(topMa)];
  const currents = Array.from({ length: topMa / stepMa + 1 }, (_, index) => index * stepMa);
  const grid = [
    ...currents.map((ma) => `M${x(0)} ${y(ma)}H${x(100)}`),
    ...POSITION_TICKS.map((pct) => `M${x(pct)} ${AREA.bottom}v4`),
  ];
  return (
    <>
      <Path d={grid.join('')} stroke={colors.line} />
      <PlotLabel x={AREA.left - 6} y={10} textAnchor="end">
        mA
      </PlotLabel>
      {currents.map((ma) => (
        <PlotLabel key={ma} x={AREA.left - 6} y={y(ma) + 4} textAnchor="end">
          {String(ma)}
        </PlotLabel>
      ))}
      {POSITION_TICKS.map((pct) => (
        <PlotLabel key={pct} x={x(pct)} y={AREA.bottom + 16} textAnchor="middle">
          {String(pct)}
        </PlotLabel>
      ))}
      <PlotLabel x={x(50)} y={HEIGHT - 3} textAnchor="middle">
        Position, % open
      </PlotLabel>
    </>
  );
});

const Marks = memo(function Marks({ width, findings }: { width: number; findings: readonly Finding[] }) {
  const x = positionScale(width);
  const xWithin = (pct: number) => x(clamp(pct, { min: 0, max: 100 }));
  const places = findings.flatMap(({ kind, positionPct, stretch }) => {
    const atPct = positionPct ?? (stretch && (stretch.fromPct + stretch.toPct) / 2);
    if (atPct === undefined) return [];
    const { fromPct, toPct } = stretch ?? { fromPct: atPct - SPOT_HALF_WIDTH_PCT, toPct: atPct + SPOT_HALF_WIDTH_PCT };
    return {
      isStop: kind === 'stall',
      left: xWithin(fromPct),
      right: xWithin(toPct),
      label: positionPct === undefined ? `${Math.round(fromPct)}–${percent(toPct)}` : percent(positionPct),
      labelX: clamp(x(atPct), { min: AREA.left + MARK_LABEL_WIDTH / 2, max: width - MARK_LABEL_WIDTH / 2 }),
    };
  });
  return places.map(({ isStop, left, right, label, labelX }, index) => (
    <Fragment key={index}>
      <Rect
        x={left}
        width={right - left}
        y={AREA.top}
        height={AREA.bottom - AREA.top}
        fill={isStop ? colors.red : colors.amber}
        fillOpacity={isStop ? 0.14 : 0.22}
      />
      {places.slice(0, index).every((earlier) => Math.abs(earlier.labelX - labelX) >= MARK_LABEL_WIDTH) && (
        <PlotLabel x={labelX} y={AREA.top - 6} textAnchor="middle" fill={isStop ? colors.red : colors.amberText}>
          {label}
        </PlotLabel>
      )}
    </Fragment>
  ));
});

/** The line is lifted over any stretch that has no readings. */
const Line = memo(function Line({ width, topMa, curves, color, isBold, testID }: Size & Omit<ProfileLine, 'name'>) {
  const [x, y] = [positionScale(width), currentScale(topMa)];
  const path = curves.flatMap((points) =>
    points.flatMap(({ positionPct, currentMa }, index): ([number, number] | null)[] => {
      const point: [number, number] = [x(positionPct), y(currentMa)];
      const gapPct = Math.abs(positionPct - (points[index - 1]?.positionPct ?? Infinity));
      return gapPct > REPORTS.longestGapPct ? [null, point] : [point];
    }),
  );
  return <Path {...LINE} d={pathThrough(path)} stroke={color} strokeWidth={isBold ? 4 : 2} testID={testID} />;
});

/** The climb to the current at which the motor tripped, ending in a dot. */
function Trip({ width, topMa, climb }: Size & { climb: readonly ProfilePoint[] }) {
  const top = climb.at(-1);
  if (!top) return null;
  const [x, y] = [positionScale(width)(top.positionPct), currentScale(topMa)(top.currentMa)];
  const side = top.positionPct > 70 ? -1 : 1;
  return (
    <>
      <Line width={width} topMa={topMa} curves={[climb]} color={colors.red} testID="profile-trip" />
      <Circle cx={x} cy={y} r={4} fill={colors.red} />
      <PlotLabel x={x + 12 * side} y={y + 4} textAnchor={side > 0 ? 'start' : 'end'} fill={colors.red}>
        {milliamps(top.currentMa)}
      </PlotLabel>
    </>
  );
}

const LegendEntry = memo(function LegendEntry({ name, color, isBold }: Pick<ProfileLine, 'name' | 'color' | 'isBold'>) {
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: color, height: isBold ? 6 : 3 }]} />
      <AppText variant="note">{name}</AppText>
    </View>
  );
});

/** Current against position. Its parts are drawn again only when their own values change. */
export function ProfileChart({ lines, findings, thresholdMa, label, testID }: Props) {
  const climbs = findings.flatMap(({ climb }) => (climb ? [climb] : []));
  const profiles = [...lines.flatMap(({ curves }) => curves), ...climbs];
  const { topMa, stepMa } = currentAxis(profiles, thresholdMa);
  const isEmpty = profiles.every((points) => points.length === 0);

  const draw = (width: number) => (
    <>
      <Marks width={width} findings={findings} />
      <Axes width={width} topMa={topMa} stepMa={stepMa} />
      {thresholdMa !== null && thresholdMa <= topMa && (
        <>
          <Path
            d={`M${AREA.left} ${currentScale(topMa)(thresholdMa)}H${width - AREA.right}`}
            stroke={colors.red}
            strokeDasharray="6 4"
          />
          <PlotLabel x={AREA.left + 4} y={currentScale(topMa)(thresholdMa) + 14} fill={colors.red}>
            {`Threshold ${milliamps(thresholdMa)}`}
          </PlotLabel>
        </>
      )}
      {lines.map(({ name, ...line }) => (
        <Line key={name} width={width} topMa={topMa} {...line} />
      ))}
      {climbs.map((climb, index) => (
        <Trip key={index} width={width} topMa={topMa} climb={climb} />
      ))}
      {isEmpty && (
        <PlotLabel x={positionScale(width)(50)} y={AREA.bottom - 52} fontSize={14} textAnchor="middle">
          Each run is drawn here
        </PlotLabel>
      )}
    </>
  );

  return (
    <View style={styles.chart}>
      <Plot height={HEIGHT} label={label} testID={testID}>
        {draw}
      </Plot>
      <View style={styles.legend}>
        {lines.map(({ name, color, isBold }) => (
          <LegendEntry key={name} name={name} color={color} isBold={isBold} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4, marginHorizontal: -6, marginBottom: -4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 18, borderRadius: 2 },
});
