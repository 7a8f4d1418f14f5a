import { Line, Path, Rect } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { clamp } from '../../motor/rules/limits';
import { describeBand, type TemperatureBand } from '../../motor/rules/thermostat';
import { celsius } from '../../motor/wording/format';
import { ambientOf } from '../../services/live/state';
import { Plot, PlotLabel, scale } from '../common/Plot';
import { Greyable } from '../common/Reading';

interface Props {
  band: TemperatureBand;
  setpointC: number | null;
  /** The band that the motor holds, while another is being edited. */
  savedBand: TemperatureBand | null;
}

/** Top to bottom: the Now label, the bar, the thresholds, the saved band. The Now line crosses only the bar. */
const BAR = { top: 26, height: 18, bottom: 44 };
const THRESHOLDS_Y = 62;
const SAVED_Y = 76;
/** Room that a label needs beside what it names. */
const LABEL_ROOM = 56;

/** Both bands, with enough either side to show the zones and an ambient temperature on its way in. */
function extent({ band, savedBand }: Props): [number, number] {
  const low = Math.min(band.closesAtC, savedBand?.closesAtC ?? Infinity);
  const high = Math.max(band.opensAtC, savedBand?.opensAtC ?? -Infinity);
  const margin = Math.max(2.5, (high - low) * 0.85);
  return [low - margin, high + margin];
}

/** Off the scale, the marker waits at the edge and points outwards. */
function AmbientMarker({ x, width, ambientC }: { x: number; width: number; ambientC: number }) {
  const off = x < 0 ? -1 : x > width ? 1 : 0;
  const at = clamp(x, { min: 1.5, max: width - 1.5 });
  const label = { y: 13, fill: colors.text, fontFamily: fonts.bold, fontSize: 13 };
  if (off !== 0) {
    return (
      <>
        <Path d={`M${at} 9l${-off * 10} -6v12z`} fill={colors.text} />
        <PlotLabel {...label} x={at - off * 15} textAnchor={off < 0 ? 'start' : 'end'}>
          {`Now ${celsius(ambientC)}`}
        </PlotLabel>
      </>
    );
  }
  return (
    <>
      <Path d={`M${at} ${BAR.top + 1}l-7 -9h14z`} fill={colors.text} />
      <Line x1={at} x2={at} y1={BAR.top} y2={BAR.bottom} stroke={colors.text} strokeWidth={3} />
      <PlotLabel {...label} x={clamp(at, { min: 42, max: width - 42 })} textAnchor="middle">
        {`Now ${celsius(ambientC)}`}
      </PlotLabel>
    </>
  );
}

export function BandGauge(props: Props) {
  const { band, setpointC, savedBand } = props;
  const ambientC = useLive(ambientOf);

  const draw = (width: number) => {
    const x = scale(extent(props), [0, width]);
    const [closes, opens] = [x(band.closesAtC), x(band.opensAtC)];
    const bar = { y: BAR.top, height: BAR.height };
    const threshold = { y: THRESHOLDS_Y, fontFamily: fonts.bold };
    const savedOnLeft = savedBand !== null && x(savedBand.opensAtC) > width - LABEL_ROOM;
    return (
      <>
        <Rect {...bar} x={0} width={closes} fill={colors.blueTint} />
        <Rect {...bar} x={closes} width={opens - closes} fill={colors.band} />
        <Rect {...bar} x={opens} width={width - opens} fill={colors.amberTint} />
        <Path d={`M${closes} ${BAR.top}V${BAR.bottom + 6}`} stroke={colors.blue} strokeWidth={2} />
        <Path d={`M${opens} ${BAR.top}V${BAR.bottom + 6}`} stroke={colors.amber} strokeWidth={2} />
        <PlotLabel {...threshold} x={closes - 3} fill={colors.blue} textAnchor="end">
          {`Closes ${celsius(band.closesAtC)}`}
        </PlotLabel>
        <PlotLabel {...threshold} x={opens + 3} fill={colors.amberText}>
          {`Opens ${celsius(band.opensAtC)}`}
        </PlotLabel>
        {setpointC !== null && <Path d={`M${x(setpointC)} ${BAR.bottom - 9}l-5 9h10z`} fill={colors.teal} />}
        {opens - closes > LABEL_ROOM && (
          <PlotLabel x={(opens + closes) / 2} y={THRESHOLDS_Y} textAnchor="middle">
            Holds
          </PlotLabel>
        )}
        {savedBand && (
          <>
            <Path
              d={`M${x(savedBand.closesAtC)} ${SAVED_Y - 5}v10m0 -5H${x(savedBand.opensAtC)}m0 -5v10`}
              stroke={colors.muted}
              strokeWidth={2}
            />
            <PlotLabel
              x={savedOnLeft ? x(savedBand.closesAtC) - 6 : x(savedBand.opensAtC) + 6}
              y={SAVED_Y + 4}
              textAnchor={savedOnLeft ? 'end' : 'start'}
            >
              On motor
            </PlotLabel>
          </>
        )}
        {ambientC !== null && <AmbientMarker x={x(ambientC)} width={width} ambientC={ambientC} />}
      </>
    );
  };

  return (
    <Greyable channel="environment">
      <Plot height={SAVED_Y + 8} label={`Temperature band. ${describeBand(band)}`} testID="band-gauge">
        {draw}
      </Plot>
    </Greyable>
  );
}
