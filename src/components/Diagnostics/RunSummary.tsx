import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../../constants/theme';
import { timeOfDay } from '../../hooks/timeOfDay';
import { hasEnoughReadings } from '../../motor/analysis/findings';
import { headroomPct, type RunEnding } from '../../motor/analysis/run';
import { capitalised, milliamps, percent, seconds } from '../../motor/format';
import type { RecordedRun } from '../../services/live/History';
import { Callout } from '../common/Callout';
import { AppIcon } from '../common/AppIcon';
import { page } from '../common/page';
import { Box, Row } from '../common/Section';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const ENDINGS: Record<RunEnding, string> = {
  open: 'Reached open',
  closed: 'Reached closed',
  stopped: 'Stopped on the way',
  reversed: 'Reversed',
  fault: 'Ended in a fault',
  unknown: 'Ended in an unknown state',
  linkLost: 'Link lost during the run',
};

function verdict(run: RecordedRun): { tone: Tone; words: string } {
  const count = run.findings.length;
  if (count > 0) return { tone: 'warning', words: count === 1 ? '1 finding' : `${count} findings` };
  if (!hasEnoughReadings(run)) return { tone: 'plain', words: 'Too few readings to judge' };
  if (run.ending === 'fault') return { tone: 'plain', words: 'No cause in the readings' };
  return { tone: run.partial ? 'plain' : 'good', words: 'Nothing unusual seen' };
}

function Figures({ run }: { run: RecordedRun }) {
  const figures = {
    Duration: seconds(run.durationS),
    'Start-up surge': milliamps(run.surgeMa),
    'Running mean': milliamps(run.meanMa),
    'Running peak': milliamps(run.peakMa),
    'Peak at': percent(run.peakAtPct),
    Headroom: percent(headroomPct(run.peakMa, run.overcurrentMa)),
  };
  return Object.entries(figures).map(([label, value]) => (
    <Row key={label} label={label}>
      <AppText variant="number">{value}</AppText>
    </Row>
  ));
}

export const RunSummary = memo(function RunSummary({ run, isLatest }: { run: RecordedRun; isLatest: boolean }) {
  const [unfolded, setUnfolded] = useState<boolean | null>(null);
  const expanded = unfolded ?? isLatest;
  const { tone, words } = verdict(run);
  const title = `${capitalised(run.direction)}, ${percent(run.fromPct)} to ${percent(run.toPct)}`;
  const outcome = `${run.ending && ENDINGS[run.ending]}. ${words}.`;

  return (
    <Box testID={`run-${run.number}`}>
      <Touchable
        label={`Run ${run.number}. ${title}. ${outcome}`}
        aria-expanded={expanded}
        onPress={() => setUnfolded(!expanded)}
        style={styles.head}
      >
        <View style={page.fill}>
          <AppText variant="strong">{title}</AppText>
          <AppText color={tones[run.ending === 'fault' ? 'danger' : tone].ink}>{outcome}</AppText>
          <AppText variant="note">
            Run {run.number}, ended {timeOfDay(run.endedAtWallMs)}
            {run.partial && '. Seen only in part'}
          </AppText>
        </View>
        <AppIcon name={expanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {expanded && (
        <>
          {run.findings.map(({ text, advice }) => (
            <Callout key={text} tone="warning" title={text} detail={advice} />
          ))}
          <Figures run={run} />
        </>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({ head: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
