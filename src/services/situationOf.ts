import { placeOf, type Situation } from '../motor/rules/situation';
import { ambientOf, blockOf, isCurrent, offers, type LiveState } from './live/state';

/** Nothing is predicted from a value that is not current, so such values are left out. */
export function situationOf(live: LiveState): Situation {
  const status = isCurrent(live, 'status') ? live.status : null;
  const environment = isCurrent(live, 'environment') ? live.environment : null;
  const schedule = isCurrent(live, 'schedule') ? live.schedule : null;
  const maxOpenPct = (isCurrent(live, 'config') ? live.config?.maxOpenPct : null) ?? null;
  const lacksSchedule = !live.schedule && !offers(live, 'schedule');
  return {
    state: status?.state ?? null,
    place: status && placeOf(status.state, status.positionPct, maxOpenPct),
    maxOpenPct,
    autoMode: status?.autoMode ?? null,
    hasEnvironment: environment !== null,
    ambientC: environment && ambientOf(live),
    setpointC: environment?.setpointC ?? null,
    hysteresisC: environment?.hysteresisC ?? null,
    enabled: lacksSchedule ? false : (schedule?.enabled ?? null),
    openTime: schedule?.openTime ?? null,
    closeTime: schedule?.closeTime ?? null,
    block: blockOf(live),
  };
}
