import { useServices } from '../context/services';
import { buildReport } from '../services/report';
import { shareText } from '../services/shareText';
import { useMotorName } from './useMotorName';

/** Gives a function that hands the report to the system's share sheet. */
export function useShareReport(): (options: { withLinkLog: boolean }) => void {
  const { motor, linkLog, clock, notices } = useServices();
  const name = useMotorName();

  return ({ withLinkLog }) => {
    const { title, text } = buildReport({
      motor: name,
      live: motor.store.getState(),
      history: motor.history.store.getState(),
      link: withLinkLog ? linkLog.snapshot() : null,
      nowMs: clock.now(),
      wallMs: clock.wallMs(),
    });
    shareText(title, text).catch(() =>
      notices.emit({ title: 'Report not shared', detail: 'The share sheet did not open. Try again.' }),
    );
  };
}
