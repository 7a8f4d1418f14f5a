import { StyleSheet, View } from 'react-native';

import { colors, sizes, tones, type Tone } from '../../constants/theme';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import type { Verdict } from '../../motor/analysis/verdict';
import type { VisitFinding } from '../../motor/analysis/visitFindings';
import { isMoving } from '../../motor/protocol/messages';
import { capitalised } from '../../motor/wording/format';
import { findingHeadline, findingStanding } from '../../motor/wording/runWords';
import { isCurrent, type LiveState } from '../../services/live/state';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { ShareButton } from './ShareButton';
import { VisitChart } from './VisitChart';

const LOOKS: Record<Verdict['level'], { tone: Tone; icon: IconName }> = {
  unknown: { tone: 'plain', icon: 'help-circle-outline' },
  partial: { tone: 'plain', icon: 'progress-check' },
  fault: { tone: 'plain', icon: 'pause-circle-outline' },
  healthy: { tone: 'good', icon: 'check-circle' },
  possible: { tone: 'warning', icon: 'alert-outline' },
  confirmed: { tone: 'warning', icon: 'alert' },
};

function runUnderWay(state: LiveState): string | null {
  const motion = state.status?.state;
  return isCurrent(state, 'status') && isMoving(motion)
    ? `${capitalised(motion)}. The result comes when it stops.`
    : null;
}

/** @param finding the one that the headline names, if any */
function VerdictCard({ verdict, finding }: { verdict: Verdict; finding?: VisitFinding }) {
  const { level, headline, detail, next } = verdict;
  const step = useLive(runUnderWay) ?? next?.text;
  // While a fault stops the motor, its own row says what to look for.
  const isStopped = useLive((state) => state.status?.state === 'fault');
  const advice = isStopped && finding?.isFact ? '' : finding?.advice;
  const evidence = [detail, advice].filter(Boolean).join(' ');
  const { tone, icon } = LOOKS[level];
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: tint }]} testID="verdict">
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
      {evidence ? (
        <AppText variant="note" color={colors.text} testID={finding && `finding-${finding.status}`}>
          {evidence}
        </AppText>
      ) : null}
      {step ? <AppText variant="strong">{step}</AppText> : null}
    </View>
  );
}

function OtherFinding({ finding }: { finding: VisitFinding }) {
  const stands = finding.status !== 'noLongerSeen';
  return (
    <View style={styles.finding} testID={`finding-${finding.status}`}>
      <AppText variant="strong" color={stands ? colors.amberText : colors.muted}>
        {findingHeadline(finding)}
      </AppText>
      <AppText variant="note">{stands ? `${finding.text}. ${finding.advice}` : findingStanding(finding)}</AppText>
    </View>
  );
}

/** The answer, the chart that it rests on, and any other findings. */
export function VerdictSection() {
  const verdict = useHistory((history) => history.verdict);
  const named = verdict.findings.find((finding) => finding.status !== 'noLongerSeen');
  return (
    <Section title="Verdict" action={<ShareButton />}>
      <VerdictCard verdict={verdict} finding={named} />
      <ErrorBoundary>
        <VisitChart verdict={verdict} />
      </ErrorBoundary>
      {verdict.findings.map((finding) => finding !== named && <OtherFinding key={finding.id} finding={finding} />)}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 10, borderRadius: sizes.corner },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  finding: { gap: 2, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.line },
});
