import { useLive } from '../../hooks/useLive';
import { describeFault } from '../../motor/profile';
import { isCurrent, isReady, type LiveState } from '../../services/live/state';
import { Announcement } from '../common/Announcement';
import { conditionOf } from './connectionWords';

/** The header's words, less the motion that they may name, which is spoken by itself. */
function link(state: LiveState): string {
  const { words, tone } = conditionOf(state);
  return isReady(state) && tone === 'plain' ? 'Connected' : words;
}

const motion = (state: LiveState) => (isCurrent(state, 'status') && state.status ? `Motor ${state.status.state}` : '');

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
