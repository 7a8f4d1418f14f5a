import { Diagnostics } from '../components/Diagnostics';
import { useLayout } from '../hooks/useWidth';

/** A tab of its own on a phone. On a tablet it is beside the Dashboard. */
export function DiagnosticsScreen() {
  return useLayout() === 'twoPanes' ? null : <Diagnostics />;
}
