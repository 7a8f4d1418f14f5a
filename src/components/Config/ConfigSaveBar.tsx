import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/services';
import { useDrafts } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import type { ConfigSettings } from '../../motor/protocol/settings';
import { CONFIG_FIELDS, limitWarning } from '../../motor/rules/configRules';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { SaveBar } from '../common/SaveBar';
import { useAskFirst } from '../common/useAskFirst';

/** Config's Save, which asks first if a change would move the motor. */
export function ConfigSaveBar() {
  // The form changes its errors object in place, which memoising would miss.
  'use no memo';
  const { motor } = useServices();
  const drafts = useDrafts();
  const { control, handleSubmit } = drafts.configForm;
  const { errors } = useFormState({ control });
  const isRead = useLive((state) => state.config !== null);
  const { askFirst, question } = useAskFirst();

  const save = (changes: Partial<ConfigSettings>) => {
    Keyboard.dismiss();
    askFirst({
      request: { kind: 'config', changes },
      verb: 'Save',
      caution: limitWarning(changes.maxOpenPct, motor.store.getState().status?.positionPct),
      send: () => drafts.save('config', changes),
    });
  };

  const invalid = CONFIG_FIELDS.filter((field) => errors[field]).map((field) => CONTROL_LABELS[field].toLowerCase());
  const toCorrect = invalid.length > 1 ? `${invalid.length} marked fields` : invalid[0];
  return (
    <>
      <SaveBar
        subject="config"
        problem={isRead ? toCorrect && `Correct the ${toCorrect} to save.` : "Waiting for the motor's settings."}
        onSave={() => handleSubmit(save)()}
      />
      {question}
    </>
  );
}
