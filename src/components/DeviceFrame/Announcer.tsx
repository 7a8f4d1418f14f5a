import { useLive } from '../../hooks/useLive';
import { describeFault } from '../../motor/profile';
import { isLinkUp, type LiveState } from '../../services/live/state';
import { PROBLEMS } from '../common/problems';
import { Announcement } from '../common/Announcement';

function link(state: LiveState): string {
  if (state.phase === 'down') return state.problem ? PROBLEMS[state.problem].title : '';
  if (state.phase !== 'ready') return '';
  if (state.stopDoubt) return 'Stop not confirmed';
  return state.stale ? 'Reports from the motor have stopped' : 'Connected';
}

const motion = (state: LiveState) => (isLinkUp(state) && state.status ? `Motor ${state.status.state}` : '');

function auto({ status }: LiveState): string {
  return status?.autoMode == null ? '' : `Auto ${status.autoMode ? 'on' : 'off'}`;
}

function faults(state: LiveState): string {
  const newest = state.faults?.findLast((fault) => !fault.acknowledged);
  return newest ? `Fault ${newest.code}: ${describeFault(newest.code).description}` : '';
}

function Topic({ select }: { select(state: LiveState): string }) {
  return <Announcement text={useLive(select)} />;
}

/** Tells screen readers of changes of state and of faults. No live number is part of it. */
export function Announcer() {
  return [link, motion, auto, faults].map((select, index) => <Topic key={index} select={select} />);
}
