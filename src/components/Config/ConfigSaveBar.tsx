import { useDeferredValue, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/services';
import { useDrafts } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { warningsFromRuns } from '../../motor/analysis/runWarnings';
import type { ConfigSettings } from '../../motor/protocol/settings';
import { CONFIG_FIELDS, configWarnings } from '../../motor/rules/configRules';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { isReady } from '../../services/live/state';
import { AppDialog } from '../common/AppDialog';
import { Button } from '../common/Button';
import { SaveBar } from '../common/SaveBar';
import type { ConfigForm } from './useConfigForm';

/** Config's Save, which asks first if a change would block, trip or move the motor. */
export function ConfigSaveBar({ form }: { form: ConfigForm }) {
  // The form changes its errors object in place, which memoising would miss.
  'use no memo';
  const { motor } = useServices();
  const drafts = useDrafts();
  const { errors } = useFormState({ control: form.control });
  const ready = useLive(isReady);
  const isRead = useLive((state) => state.config !== null);
  const [warnings, setWarnings] = useState<string[]>([]);

  const save = (changes: Partial<ConfigSettings>) => {
    Keyboard.dismiss();
    void drafts.save('config', changes);
  };
  const warnOrSave = (changes: Partial<ConfigSettings>) => {
    const { status, knownBatteryPct } = motor.store.getState();
    const found = [
      ...configWarnings(changes, { positionPct: status?.positionPct ?? null, batteryPct: knownBatteryPct }),
      ...warningsFromRuns(changes, motor.history.store.getState().runs),
    ];
    if (found.length > 0) setWarnings(found);
    else save(changes);
  };
  const saveAnyway = () => {
    setWarnings([]);
    void form.handleSubmit(save)();
  };

  const invalid = CONFIG_FIELDS.filter((field) => errors[field]).map((field) => CONTROL_LABELS[field].toLowerCase());
  // The field's own message is painted first. Saving checks the form again.
  const toCorrect = useDeferredValue(invalid.length > 1 ? `${invalid.length} marked fields` : invalid[0]);
  return (
    <>
      <SaveBar
        subject="config"
        problem={isRead ? toCorrect && `Correct the ${toCorrect} to save.` : "Waiting for the motor's settings."}
        onSave={() => form.handleSubmit(warnOrSave)()}
      />
      {warnings.length > 0 && (
        <AppDialog title="Save these settings?" detail={warnings.join('\n\n')} onDismiss={() => setWarnings([])}>
          <Button title="Cancel" onPress={() => setWarnings([])} />
          <Button title="Save anyway" look="filled" disabled={!ready} onPress={saveAnyway} />
        </AppDialog>
      )}
    </>
  );
}
