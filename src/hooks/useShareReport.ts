import { createStore, useStore } from 'zustand';

import { useServices } from '../context/services';
import type { HistoryState } from '../services/live/History';
import { buildReport } from '../services/report';
import { shareText } from './shareText';
import { useHistory } from './useHistory';
import { useMotorName } from './useMotorName';
import { useVisitStore } from './useVisitStore';

const createSharing = () => createStore(() => ({ sharedFindings: [] as string[], isSheetOpen: false }));

/** A finding that has been confirmed since it was shared is news again, so its status is part of its key. */
const standingFindings = ({ verdict }: HistoryState) =>
  verdict.findings.flatMap(({ id, status }) => (status === 'withdrawn' ? [] : `${id} ${status}`));

export function useShareReport() {
  const { motor, linkLog, clock, notices } = useServices();
  const name = useMotorName();
  const sharing = useVisitStore(createSharing);
  const shared = useStore(sharing, (state) => state.sharedFindings);
  const hasUnsharedFinding = useHistory((history) => standingFindings(history).some((key) => !shared.includes(key)));

  /** Resolves true once the report has been handed over. It never rejects. */
  async function share({ withLinkLog = false } = {}): Promise<boolean> {
    if (sharing.getState().isSheetOpen) return false;
    sharing.setState({ isSheetOpen: true });
    const history = motor.history.store.getState();
    let handedOver = false;
    try {
      const { title, text } = buildReport({
        motor: name,
        live: motor.store.getState(),
        history,
        link: withLinkLog ? linkLog.snapshot() : null,
        nowMs: clock.now(),
        wallMs: clock.wallMs(),
      });
      handedOver = await shareText(title, text);
    } catch {
      notices.emit({ title: 'Report not shared', detail: 'The share sheet did not open. Try again.' });
    }
    sharing.setState({ isSheetOpen: false, ...(handedOver && { sharedFindings: standingFindings(history) }) });
    return handedOver;
  }

  return { share, hasUnsharedFinding };
}
