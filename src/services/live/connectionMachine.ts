/** What the screens know of the connection, after each change of the link. Pure. */
import type { ConnectionState } from '../link/connectionState';
import { ALL_WAITING, isReady, NO_ACTIVITY, type LiveState } from './state';
import { nextStopState } from './stopMachine';

export function afterLinkChange(state: LiveState, link: ConnectionState): Partial<LiveState> {
  const { phase } = link;
  const ended = { ...NO_ACTIVITY, waitingForPairing: false, stop: nextStopState(state.stop, 'linkLost') };
  switch (link.phase) {
    case 'connecting':
      return { ...ended, phase, problem: null, lacks: null };
    case 'up':
      return {
        phase,
        freshness: ALL_WAITING,
        heardOn: [],
        unreadValues: {},
        stillSinceMs: null,
        // The firmware may have been updated, but hardly while the app was in a pocket.
        unsupported: state.isPaused ? state.unsupported : [],
      };
    case 'ready':
      return { phase, failures: 0, hadLink: true, isPaused: false };
    case 'down':
      return {
        ...ended,
        ...link,
        failures: state.failures + Number(link.problem !== null && !isReady(state)),
        isPaused: link.problem === null && state.isInBackground,
      };
  }
}
