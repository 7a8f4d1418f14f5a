import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, tones, type Tone } from '../../constants/theme';
import { timeOfDay } from '../../hooks/timeOfDay';
import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useHistory } from '../../hooks/useHistory';
import type { RecordedRun } from '../../motor/analysis/findings';
import { runFigures, runOutcome, RUNS_MAY_BE_MISSING, runTitle } from '../../motor/wording/runWords';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { page } from '../common/page';
import { Box, Row, SectionHeader } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { DIRECTION_COLORS, ProfileChart } from './ProfileChart';

export function RunsHeader() {
  const count = useHistory((history) => history.runCount);
  const listed = useHistory((history) => history.runs.length);
  return (
    <>
      <SectionHeader title={`Runs seen: ${count}${listed < count ? ` (${listed} listed)` : ''}`} />
      {count === 0 && (
        <Box>
          <AppText variant="note">Each run gets a summary here, however it was started.</AppText>
        </Box>
      )}
    </>
  );
}

function toneOf({ ending, findings, judged, partial }: RecordedRun): Tone {
  if (ending === 'fault') return 'danger';
  if (findings.length > 0) return 'warning';
  return judged.length > 0 && !partial ? 'good' : 'plain';
}

function RunDetails({ run }: { run: RecordedRun }) {
  const { number, direction, profile, findings, overcurrentMa } = run;
  const allRuns = useHistory((history) => history.profiles[direction]);
  return (
    <>
      <ProfileChart
        lines={[
          { name: `All ${direction} runs`, color: colors.faint, points: allRuns },
          { name: `Run ${number}`, color: DIRECTION_COLORS[direction], points: profile, testID: `profile-${number}` },
        ]}
        findings={findings}
        thresholdMa={overcurrentMa}
        label={`Current against position in run ${number}`}
        testID={`run-chart-${number}`}
      />
      {runFigures(run).map(([label, value]) => (
        <Row key={label} label={label}>
          <AppText variant="number">{value}</AppText>
        </Row>
      ))}
    </>
  );
}

export const RunRow = memo(function RunRow({ run, rowKey }: { run: RecordedRun; rowKey: string }) {
  const { number } = run;
  const view = useDiagnosticsView();
  const unfolded = useStore(view, (state) => state.unfoldedRuns.includes(number));
  const [title, outcome] = [runTitle(run), runOutcome(run)];
  const toggle = () =>
    view.setState(({ unfoldedRuns }) => ({
      unfoldedRuns: unfolded ? unfoldedRuns.filter((each) => each !== number) : [...unfoldedRuns, number],
      wantedRowKey: unfolded ? null : rowKey,
    }));

  return (
    <>
      {run.gapAfter && (
        <AppText variant="note" style={styles.gap}>
          {RUNS_MAY_BE_MISSING}
        </AppText>
      )}
      <Box testID={`run-${number}`}>
        <Touchable
          label={`Run ${number}. ${title}. ${outcome}`}
          aria-expanded={unfolded}
          onPress={toggle}
          style={styles.head}
        >
          <View style={page.fill}>
            <AppText variant="strong">{title}</AppText>
            <AppText color={tones[toneOf(run)].ink}>{outcome}</AppText>
            <AppText variant="note">
              Run {number}, ended {timeOfDay(run.endedAtWallMs)}
              {run.partial && '. Seen only in part'}
            </AppText>
          </View>
          <AppIcon name={unfolded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
        {unfolded && <RunDetails run={run} />}
      </Box>
    </>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  gap: { textAlign: 'center', marginHorizontal: 16, marginBottom: 8 },
});
