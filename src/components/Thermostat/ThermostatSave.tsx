import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useMotorFacts } from '../../hooks/useMotorFacts';
import { saveWarning } from '../../motor/wording/startWords';
import { SaveRow } from '../common/SaveBar';

export function ThermostatSave() {
  const drafts = useDrafts();
  const changes = useDraftState((all) => all.thermostat.edits);
  const facts = useMotorFacts();
  return (
    <SaveRow
      subject="thermostat"
      caution={saveWarning({ kind: 'thermostat', changes }, facts)}
      onSave={() => drafts.save('thermostat', changes)}
    />
  );
}
