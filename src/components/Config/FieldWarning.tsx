import { colors } from '../../constants/theme';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { warningsFromRuns } from '../../motor/analysis/runWarnings';
import { batteryWarning, reviewConfig, type ConfigField } from '../../motor/rules/configRules';
import { AppText } from '../common/AppText';

/** Says so if the value typed would block the motor, or would have tripped a run that was seen. */
export function FieldWarning({ field, text }: { field: ConfigField; text: string }) {
  const config = useLive((state) => state.config);
  const batteryPct = useLive((state) => state.knownBatteryPct);
  const runs = useHistory((history) => history.cleanRuns);
  const { changes } = reviewConfig({ [field]: text }, config);
  const warning = batteryWarning(changes.lowBatteryPct, batteryPct) ?? warningsFromRuns(changes, runs)[0];
  if (!warning) return null;
  return (
    <AppText role="alert" variant="note" color={colors.amberText} testID={`${field}-warning`}>
      {warning}
    </AppText>
  );
}
