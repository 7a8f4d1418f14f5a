import { useLive } from '../../hooks/useLive';
import { outlook } from '../../motor/outlook';
import type { TemperatureBand } from '../../motor/thermostat';
import { ambientOf, blockOf } from '../../services/live/state';
import { Callout } from '../common/Callout';

export function Outlook({ band, isDraft }: { band: TemperatureBand; isDraft: boolean }) {
  const text = useLive((state) =>
    outlook({
      band,
      isDraft,
      ambientC: ambientOf(state),
      autoMode: state.status?.autoMode ?? null,
      state: state.status?.state,
      positionPct: state.status?.positionPct ?? null,
      maxOpenPct: state.config?.maxOpenPct ?? null,
      block: blockOf(state),
    }),
  );
  const following = useLive((state) => state.status?.autoMode === true && !blockOf(state) && ambientOf(state) !== null);
  return <Callout testID="thermostat-outlook" tone={following ? 'active' : 'plain'} icon="thermometer" title={text} />;
}
