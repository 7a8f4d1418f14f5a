import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useDiagnosticsView, type DiagnosticsView, type TraceWindow } from '../../hooks/useDiagnosticsView';
import { useLive } from '../../hooks/useLive';
import { useSampled } from '../../hooks/useSampled';
import { useWidth } from '../../hooks/useWidth';
import { TRACE_WINDOW_MS, valueAt, type Sample } from '../../motor/analysis/trace';
import { clamp } from '../../motor/rules/limits';
import { milliamps, percent, seconds } from '../../motor/wording/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { scale } from '../common/Plot';
import { Greyable } from '../common/Reading';
import { Section } from '../common/Section';
import { CHARTS_HEIGHT, CurrentChart, PLOT_INSETS, PositionStrip, timeScale } from './TraceCharts';

/** The list can miss that the trace has come into view when rows above it go, so out of view it slows and does not stop. */
const REDRAW_MS = { inView: 1_000, outOfView: 10_000 };

function readout({ endMs, points }: TraceWindow, touched: Sample | null): string {
  if (touched) {
    const ago = `${seconds((endMs - touched.atMs) / 1000)} earlier`;
    if (touched.currentMa === null && touched.positionPct === null) return `${ago}: no report`;
    return `${ago}: ${milliamps(touched.currentMa)} at ${percent(touched.positionPct)}`;
  }
  const currents = points.flatMap(({ currentMa }) => currentMa ?? []);
  return currents.length > 0
    ? `Highest in view: ${milliamps(Math.max(...currents))}. Touch to read a value.`
    : 'No readings in view';
}

/** Current and position over the last minute, on one time axis. Touching it pauses it and reads a value. */
export function LiveTrace() {
  const { history } = useServices().motor;
  const thresholdMa = useLive((state) => state.config?.overcurrentMa ?? null);
  const [width, onLayout] = useWidth();
  const view = useDiagnosticsView();
  const paused = useStore(view, (state) => state.pausedTrace);
  const setPaused = (pausedTrace: DiagnosticsView['pausedTrace']) => view.setState({ pausedTrace });
  const everyMs = useStore(view, (state) => (state.isTraceInView ? REDRAW_MS.inView : REDRAW_MS.outOfView));
  const live = useSampled((endMs): TraceWindow => ({ endMs, points: history.lastMinute(endMs) }), everyMs, !paused);
  const shown = paused?.window ?? live;
  const touched = paused?.touched ?? null;

  // The chart library's own cursor would pause the trace at the start of every scroll, and cannot land between points.
  const touch = ({ nativeEvent }: GestureResponderEvent) => {
    const span = { min: shown.endMs - TRACE_WINDOW_MS, max: shown.endMs };
    const toTime = scale([PLOT_INSETS.left, width - PLOT_INSETS.right], [span.min, span.max]);
    // A browser's click has offsetX where a phone's touch has locationX.
    const x = nativeEvent.locationX ?? (nativeEvent as { offsetX?: number }).offsetX;
    setPaused({ window: shown, touched: valueAt(shown.points, clamp(toTime(x), span)) });
  };
  const toggle = (
    <Button
      title={paused ? 'Resume' : 'Pause'}
      label={paused ? 'Resume trace' : 'Pause trace'}
      icon={paused ? 'play' : 'pause'}
      onPress={() => setPaused(paused ? null : { window: shown, touched: null })}
    />
  );

  return (
    <Section title="Current (mA), last 60 s" action={toggle}>
      <View onLayout={onLayout} style={styles.charts} testID="live-trace">
        {width > 0 && (
          <Greyable channel="status">
            <CurrentChart points={shown.points} thresholdMa={thresholdMa} width={width} />
            <PositionStrip {...shown} endLabel={paused ? 'Paused' : 'Now'} />
          </Greyable>
        )}
        {touched && <View style={[styles.cursor, { left: timeScale(shown.endMs, width)(touched.atMs) - 1 }]} />}
        <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={touch} style={StyleSheet.absoluteFill} />
      </View>
      <AppText variant="note" color={colors.text} testID="trace-readout">
        {readout(shown, touched)}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  charts: { height: CHARTS_HEIGHT, marginHorizontal: -10 },
  cursor: { position: 'absolute', top: 12, bottom: 22, width: 2, backgroundColor: colors.text },
});
