import { scheduleTime } from '../../hooks/timeOfDay';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { useSituation } from '../../hooks/useSituation';
import { thermostatSaveEffect } from '../../motor/rules/nextMove';
import { THERMOSTAT_KEYS } from '../../motor/rules/thermostat';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { exactCelsius } from '../../motor/wording/format';
import { SaveBar } from '../common/SaveBar';

export function ThermostatSaveBar() {
  const drafts = useDrafts();
  const edits = useDraftState((all) => all.thermostat.edits);
  const isReported = useLive((state) => state.environment !== null);
  const situation = useSituation();
  // The bar may cover a stepper, so it repeats the values.
  const values = THERMOSTAT_KEYS.filter((key) => key in edits).map(
    (key) => `${CONTROL_LABELS[key]} ${exactCelsius(edits[key])}`,
  );
  return (
    <SaveBar
      subject="thermostat"
      title={values.join('\n')}
      effect={thermostatSaveEffect(situation, edits, scheduleTime)}
      problem={isReported ? null : "Waiting for the motor's thermostat settings."}
      onSave={() => drafts.save('thermostat', edits)}
    />
  );
}
