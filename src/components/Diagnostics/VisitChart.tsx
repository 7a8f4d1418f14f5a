import { useMemo } from 'react';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useIsRowInView } from '../../hooks/useDiagnosticsView';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { useSampled } from '../../hooks/useSampled';
import { isMoving } from '../../motor/protocol/messages';
import { capitalised } from '../../motor/wording/format';
import { isLinkUp } from '../../services/live/state';
import { Section } from '../common/Section';
import { DIRECTION_COLORS, ProfileChart, type ProfileLine } from './ProfileChart';

/** Not a multiple of the live trace's pace, so that the two seldom redraw in the same frame. */
const REDRAW_MS = 730;

function Chart({ rowKey }: { rowKey: string }) {
  const { history } = useServices().motor;
  const profiles = useHistory((state) => state.profiles);
  const verdict = useHistory((state) => state.verdict);
  const runCount = useHistory((state) => state.runCount);
  const thresholdMa = useLive((state) => state.config?.overcurrentMa ?? null);
  const moving = useLive((state) => isLinkUp(state) && isMoving(state.status?.state));
  const inView = useIsRowInView(rowKey);
  const sampled = useSampled(() => ({ run: history.runUnderWay(), runCount }), REDRAW_MS, moving && inView);
  const findings = useMemo(() => verdict.findings.filter(({ status }) => status !== 'withdrawn'), [verdict]);

  const lines = (['opening', 'closing'] as const).map((direction): ProfileLine => ({
    name: capitalised(direction),
    color: DIRECTION_COLORS[direction],
    points: profiles[direction],
    testID: `profile-${direction}`,
  }));
  // A sample from before the last run ended belongs to that run.
  const underWay = moving && sampled.runCount === runCount ? sampled.run : null;
  const now = underWay
    ? [{ name: 'Now', color: colors.blue, isBold: true, points: underWay.profile, testID: 'profile-now' }]
    : [];

  return (
    <ProfileChart
      lines={[...lines, ...now]}
      findings={findings}
      thresholdMa={thresholdMa}
      label={`Current against position, opening and closing. ${verdict.headline}`}
      testID="profile-chart"
    />
  );
}

/** Both directions from all the visit's runs, with the run under way drawn over them. */
export function VisitChart({ rowKey }: { rowKey: string }) {
  return (
    <Section title="Current along the travel">
      <Chart rowKey={rowKey} />
    </Section>
  );
}
