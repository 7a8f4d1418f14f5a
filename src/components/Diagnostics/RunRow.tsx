import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useHistory } from '../../hooks/useHistory';
import type { RecordedRun } from '../../motor/analysis/findings';
import { runFigures, runOutcome, RUNS_MAY_BE_MISSING, runTitle } from '../../motor/wording/runWords';
import { timeOfDay } from '../../motor/wording/timeOfDay';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { page } from '../common/page';
import { Box, Row, SectionHeader } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { DIRECTION_COLORS, ProfileChart } from './ProfileChart';

export function RunsHeader() {
  const count = useHistory((history) => history.runCount);
  const listed = useHistory((history) => history.runs.length);
  return <SectionHeader title={`Runs seen: ${count}${listed < count ? ` (${listed} listed)` : ''}`} />;
}

function RunDetails({ run }: { run: RecordedRun }) {
  const { number, direction, profile, findings, overcurrentMa } = run;
  const allRuns = useHistory((history) => history.profiles[direction]);
  return (
    <>
      <ProfileChart
        lines={[
          { name: `All ${direction} runs`, color: colors.faint, curves: [allRuns] },
          { name: `Run ${number}`, color: DIRECTION_COLORS[direction], curves: [profile], testID: `profile-${number}` },
        ]}
        findings={findings}
        thresholdMa={overcurrentMa}
        label={`Current against position in run ${number}`}
        testID={`run-chart-${number}`}
      />
      {[['Ended', timeOfDay(run.endedAtWallMs)] as const, ...runFigures(run)].map(([label, value]) => (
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
            <AppText>{`Run ${number}: ${title}`}</AppText>
            <AppText variant="note" color={run.findings.length > 0 ? colors.amberText : colors.muted}>
              {outcome}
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
  head: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -8 },
  gap: { textAlign: 'center', marginHorizontal: 16, marginBottom: 8 },
});
