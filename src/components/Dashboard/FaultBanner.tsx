import { useLive } from '../../hooks/useLive';
import { describeFault } from '../../motor/profile';
import { isCurrent } from '../../services/live/state';
import { Callout } from '../common/Callout';
import { Touchable } from '../common/Touchable';

export function FaultBanner({ onPress }: { onPress(): void }) {
  const faults = useLive((state) => state.faults);
  const current = useLive((state) => isCurrent(state, 'faults'));
  const first = faults?.[0];
  if (!first) return null;

  const title = faults.length > 1 ? `${faults.length} active faults` : describeFault(first.code).description;
  return (
    <Touchable label={`${title}. Show faults`} testID="fault-banner" onPress={onPress}>
      <Callout
        tone={current ? 'danger' : 'plain'}
        icon="alert-octagon-outline"
        title={title}
        detail="Tap to see what to try, and to acknowledge."
      />
    </Touchable>
  );
}
