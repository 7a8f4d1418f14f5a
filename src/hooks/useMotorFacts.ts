import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../context/services';
import { isMoving } from '../motor/protocol/messages';
import { phoneTime } from '../motor/protocol/zonedTime';
import type { MotorFacts } from '../motor/rules/motorFacts';
import type { SummaryFacts } from '../motor/wording/summary';
import { hasEdits } from '../services/drafts/Drafts';
import { allowingForSaves, factsOf, motorTimeAt, reportedFacts, unreportedSaves } from '../services/factsOf';
import { ambientOf, blockOf, isCurrent, offers, type LiveState } from '../services/live/state';
import { useDrafts, useDraftState } from './useDrafts';
import { useLive } from './useLive';
import { usePositionDisagrees } from './usePosition';
import { useSampled } from './useSampled';

const CLOCK_SAMPLE_MS = 5_000;

function selectFacts(live: LiveState) {
  const facts = reportedFacts(live);
  return {
    ...facts,
    // During a run only its direction matters, and leaving the position out spares a render for every Status.
    positionPct: isMoving(live.status?.state) ? null : facts.positionPct,
    listedFaults: live.faults,
    unreadableFaults: live.unreadableFaults,
    block: blockOf(live),
    canSwitchAuto: offers(live, 'auto'),
    isTemperatureUnread: isCurrent(live, 'environment') && ambientOf(live) === null,
    isClockUnread: isCurrent(live, 'config') && live.config?.deviceClock === null,
  };
}

/** What is known of the open motor, for words that stay on screen. */
export function useMotorFacts(): SummaryFacts {
  const { clock } = useServices();
  const reported = useLive(useShallow(selectFacts));
  const sent = useDraftState(useShallow(unreportedSaves));
  const needsClock = useDraftState((drafts) => hasEdits(drafts.schedule)) || reported.schedule?.enabled !== false;
  const now = useSampled((nowMs) => ({ nowMs, phone: phoneTime(clock.wallMs()) }), CLOCK_SAMPLE_MS, needsClock);
  const motorTime = useLive(useShallow((live) => motorTimeAt(live, now.nowMs)));
  const positionDisagrees = usePositionDisagrees();
  const positionPct = positionDisagrees ? null : reported.positionPct;
  return allowingForSaves(sent, { ...reported, positionPct, motorTime, phoneTime: now.phone, positionDisagrees });
}

/** The same at the moment of a tap, with no render in between. */
export function useFactsAtTap(): () => MotorFacts {
  const { motor, clock } = useServices();
  const drafts = useDrafts();
  const positionDisagrees = usePositionDisagrees();
  return () => {
    const saves = drafts.store.getState();
    const facts = allowingForSaves(unreportedSaves(saves), factsOf(motor.store.getState(), clock.now()));
    return {
      ...facts,
      positionPct: positionDisagrees ? null : facts.positionPct,
      schedule: saves.schedule.isSaving ? null : facts.schedule,
    };
  };
}
