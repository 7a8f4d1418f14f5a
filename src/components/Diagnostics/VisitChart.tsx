import { useMemo } from 'react';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { useSampled } from '../../hooks/useSampled';
import { isMechanical } from '../../motor/analysis/findings';
import type { Verdict } from '../../motor/analysis/verdict';
import { DIRECTIONS, isMoving } from '../../motor/protocol/messages';
import { capitalised } from '../../motor/wording/format';
import { isLinkUp } from '../../services/live/state';
import { DIRECTION_COLORS, ProfileChart, type ProfileLine } from './ProfileChart';

const REDRAW_MS = 1_000;

/** Both directions from all the visit's runs, over the grey curves from before a repair and under the run under way. */
export function VisitChart({ verdict }: { verdict: Verdict }) {
  const { history } = useServices().motor;
  const profiles = useHistory((state) => state.profiles);
  const runCount = useHistory((state) => state.runCount);
  const thresholdMa = useLive((state) => state.config?.overcurrentMa ?? null);
  const moving = useLive((state) => isLinkUp(state) && isMoving(state.status?.state));
  const sampled = useSampled(() => ({ profile: history.profileUnderWay(), runCount }), REDRAW_MS, moving);
  const standing = useMemo(() => verdict.findings.filter(({ status }) => status !== 'noLongerSeen'), [verdict]);
  const lines = useMemo((): ProfileLine[] => {
    const repaired = verdict.findings.find((finding) => finding.status === 'noLongerSeen' && isMechanical(finding));
    const present = DIRECTIONS.map((direction) => ({
      name: capitalised(direction),
      color: DIRECTION_COLORS[direction],
      curves: [profiles[direction]],
      testID: `profile-${direction}`,
    }));
    const before = repaired && {
      name: 'Before',
      color: colors.faint,
      curves: repaired.curves,
      testID: 'profile-before',
    };
    return before ? [before, ...present] : present;
  }, [profiles, verdict]);

  // A sample from before the last run ended belongs to that run.
  const underWay = moving && sampled.runCount === runCount ? sampled.profile : null;
  const now = underWay && { name: 'Now', color: colors.blue, isBold: true, curves: [underWay], testID: 'profile-now' };

  return (
    <ProfileChart
      lines={now ? [...lines, now] : lines}
      findings={standing}
      thresholdMa={thresholdMa}
      label={`Current against position, opening and closing. ${verdict.headline}`}
      testID="profile-chart"
    />
  );
}
