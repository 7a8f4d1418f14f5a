import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, tones, type Tone } from '../../constants/theme';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { useLayout } from '../../hooks/useWidth';
import type { Verdict } from '../../motor/analysis/verdict';
import { isMoving } from '../../motor/protocol/messages';
import { capitalised, milliamps, percent } from '../../motor/wording/format';
import { isCurrent, type LiveState } from '../../services/live/state';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { Reading } from '../common/Reading';
import { Row, Section } from '../common/Section';
import { DisabledReason, OpenCloseButtons } from '../Dashboard/OpenCloseButtons';
import { ShareButton } from './ShareButton';

const LOOKS: Record<Verdict['level'], { tone: Tone; icon: IconName }> = {
  unknown: { tone: 'plain', icon: 'help-circle-outline' },
  partial: { tone: 'plain', icon: 'progress-check' },
  healthy: { tone: 'good', icon: 'check-circle' },
  possible: { tone: 'warning', icon: 'alert-outline' },
  confirmed: { tone: 'warning', icon: 'alert' },
};

function runUnderWay(state: LiveState): string | null {
  const motion = state.status?.state;
  return isCurrent(state, 'status') && isMoving(motion) ? `${capitalised(motion)}: judged when it stops.` : null;
}

function VerdictCard({ style }: Pick<ViewProps, 'style'>) {
  const { level, headline, detail, next } = useHistory((history) => history.verdict);
  const step = useLive(runUnderWay) ?? next?.text;
  const { tone, icon } = LOOKS[level];
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: tint }, style]} testID="verdict">
      <View style={styles.headline}>
        <AppIcon name={icon} color={ink} size={26} />
        <AppText
          variant="title"
          color={ink}
          role={level === 'unknown' ? undefined : 'alert'}
          testID="verdict-headline"
          style={page.fill}
        >
          {headline}
        </AppText>
      </View>
      <AppText variant="note" color={colors.text}>
        {detail}
      </AppText>
      {step ? <AppText variant="strong">{step}</AppText> : null}
    </View>
  );
}

const CURRENT = { room: 8, testID: 'current-value', select: ({ status }: LiveState) => milliamps(status?.currentMa) };
const POSITION = {
  room: 8,
  testID: 'diagnostics-position',
  select: ({ status }: LiveState) => percent(status?.positionPct),
};

function RunControls() {
  return (
    <>
      <OpenCloseButtons />
      <DisabledReason testID="diagnostics-disabled-reason" />
      <View style={styles.figures}>
        {Object.entries({ 'Motor current': CURRENT, Position: POSITION }).map(([label, reading]) => (
          <View key={label} style={styles.figure}>
            <AppText variant="note" style={styles.label}>
              {label}
            </AppText>
            <Reading variant="bigNumber" channel="status" {...reading} />
          </View>
        ))}
      </View>
    </>
  );
}

/** The answer, and what it takes to get or check one. */
export function VerdictSection({ besideDashboard }: { besideDashboard: boolean }) {
  const isSideways = useLayout() === 'sideTabs';
  return (
    <Section title={besideDashboard ? 'Diagnostics' : 'Verdict'} action={<ShareButton />}>
      <View style={[styles.stack, isSideways && styles.sideways]}>
        <ErrorBoundary>
          <VerdictCard style={isSideways && page.fill} />
        </ErrorBoundary>
        {besideDashboard ? (
          <Row label="Motor current">
            <Reading variant="bigNumber" channel="status" {...CURRENT} />
          </Row>
        ) : (
          <View style={[styles.stack, isSideways && page.fill]}>
            <RunControls />
          </View>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Tall enough for most verdicts, so that a new one seldom moves the buttons below it.
  card: { minHeight: 104, justifyContent: 'center', gap: 4, padding: 10, borderRadius: sizes.corner },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  figure: {
    flexGrow: 1,
    minWidth: '47%',
    alignItems: 'flex-end',
    paddingHorizontal: 10,
    paddingTop: 4,
    borderRadius: sizes.corner,
    backgroundColor: colors.band,
  },
  label: { alignSelf: 'flex-start' },
  stack: { gap: 10 },
  sideways: { flexDirection: 'row' },
});
