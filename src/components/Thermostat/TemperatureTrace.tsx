import moment from 'moment';
import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useSampled } from '../../hooks/useSampled';
import type { TemperaturePoint } from '../../motor/analysis/temperatureLog';
import type { TemperatureBand } from '../../motor/rules/thermostat';
import { celsius } from '../../motor/wording/format';
import { LINE, pathThrough, Plot, PlotLabel, scale } from '../common/Plot';
import { Greyable } from '../common/Reading';

const HEIGHT = 96;
const PLOT = { left: 52, top: 8, bottom: HEIGHT - 22 };
const REDRAW_MS = 5_000;

function Chart({ log, opensAtC, closesAtC }: { log: readonly TemperaturePoint[] } & Partial<TemperatureBand>) {
  const sampledMs = useSampled((nowMs) => nowMs, REDRAW_MS);
  const [first, last] = [log[0], log.at(-1)];
  if (!first || !last) return null;

  const endMs = Math.max(sampledMs, last.atMs + 1);
  const readings = log.flatMap(({ ambientC }) => ambientC ?? []);
  const shown = [...readings, opensAtC, closesAtC].filter((value) => value !== undefined);
  const [low, high] = [Math.min(...shown), Math.max(...shown)];
  const y = scale([low - 0.3, high + 0.3], [PLOT.bottom, PLOT.top]);

  const draw = (width: number) => {
    const x = scale([first.atMs, endMs], [PLOT.left, width - 2]);
    // The motor reports changes only, so each reading stands until the next.
    const steps = log.flatMap(({ atMs, ambientC }, index): ([number, number] | null)[] =>
      ambientC === null ? [null] : [atMs, log[index + 1]?.atMs ?? endMs].map((ms) => [x(ms), y(ambientC)]),
    );
    return (
      <>
        {opensAtC !== undefined && closesAtC !== undefined && (
          <Rect
            x={PLOT.left}
            width={width - PLOT.left}
            y={y(opensAtC)}
            height={y(closesAtC) - y(opensAtC)}
            fill={colors.band}
          />
        )}
        {opensAtC !== undefined && <Path d={`M${PLOT.left} ${y(opensAtC)}H${width}`} stroke={colors.amber} />}
        {closesAtC !== undefined && <Path d={`M${PLOT.left} ${y(closesAtC)}H${width}`} stroke={colors.blue} />}
        <Path {...LINE} d={pathThrough(steps)} stroke={colors.text} />
        {[...new Set([high, low])].map((value) => (
          <PlotLabel key={value} x={PLOT.left - 6} y={y(value) + 4} textAnchor="end">
            {celsius(value)}
          </PlotLabel>
        ))}
        <PlotLabel x={PLOT.left} y={HEIGHT - 4}>
          {`Connected ${moment.duration(endMs - first.atMs).humanize()} ago`}
        </PlotLabel>
        <PlotLabel x={width} y={HEIGHT - 4} textAnchor="end">
          Now
        </PlotLabel>
      </>
    );
  };

  const range = `${celsius(Math.min(...readings))} to ${celsius(Math.max(...readings))}`;
  return (
    <Greyable channel="environment">
      <Plot height={HEIGHT} label={`Temperature since connecting: ${range}`} testID="temperature-trace">
        {draw}
      </Plot>
    </Greyable>
  );
}

/** Temperature since connecting, over the band that the motor holds. Absent until the temperature has changed. */
export const TemperatureTrace = memo(function TemperatureTrace(band: Partial<TemperatureBand>) {
  const log = useStore(useServices().motor.history.store, (state) => state.temperatures);
  const hasChanged = new Set(log.flatMap(({ ambientC }) => ambientC ?? [])).size > 1;
  return hasChanged ? <Chart log={log} {...band} /> : null;
});
