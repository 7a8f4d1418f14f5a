import { useLive } from '../../hooks/useLive';
import { useShareReport } from '../../hooks/useShareReport';
import { isLinkUp, mayBeMoving } from '../../services/live/state';
import { Button } from '../common/Button';

export function ShareButton({ withLinkLog = false }: { withLinkLog?: boolean }) {
  const share = useShareReport();
  // The system's sheet would cover Stop.
  const needsStop = useLive((state) => isLinkUp(state) && mayBeMoving(state));
  return (
    <Button
      title={withLinkLog ? 'Share with Link log' : 'Share report'}
      icon="share-variant"
      disabled={needsStop}
      onPress={() => share({ withLinkLog })}
    />
  );
}
