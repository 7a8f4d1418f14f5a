import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useServices } from '../../context/services';
import { useUnsavedEdit } from '../../hooks/useExits';
import { useLive } from '../../hooks/useLive';
import { useSave } from '../../hooks/useSave';
import { CONFIG_FIELDS, configWarnings, reviewConfig } from '../../motor/configRules';
import { isSettled } from '../../services/live/saveResult';
import { isReady } from '../../services/live/state';
import { Button } from '../common/Button';
import { AppDialog } from '../common/AppDialog';
import { SaveBar } from '../common/SaveBar';
import { IncrementalMount } from '../common/IncrementalMount';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Field } from './Field';
import { useConfigForm } from './useConfigForm';

export function SettingsForm() {
  const { motor } = useServices();
  const { form, held, values, isCurrent } = useConfigForm();
  const { control } = form;
  const texts = useWatch({ control });
  const { dirtyFields } = useFormState({ control });
  const ready = useLive(isReady);
  const { save, saving, result, forgetResult } = useSave();
  const [warnings, setWarnings] = useState<string[]>([]);

  const edited = Object.fromEntries(CONFIG_FIELDS.filter((it) => dirtyFields[it]).map((it) => [it, texts[it]]));
  const { changes, errors } = reviewConfig(edited, held);
  const editedKeys = Object.keys({ ...changes, ...errors });

  const discard = () => {
    form.reset(values, { keepDirtyValues: false, keepErrors: false });
    forgetResult();
  };
  useUnsavedEdit('Config', 'settings', editedKeys.length > 0, discard);

  const write = async () => {
    setWarnings([]);
    const saved = await save((settings) => settings.saveConfig(changes));
    for (const field of CONFIG_FIELDS) {
      const settled = saved?.fields.find((it) => it.key === field && isSettled(it));
      if (settled) form.resetField(field, { defaultValue: String(settled.held ?? '') });
    }
  };
  const warnOrWrite = () => {
    const { status, knownBatteryPct } = motor.store.getState();
    const found = configWarnings(changes, { positionPct: status?.positionPct ?? null, batteryPct: knownBatteryPct });
    if (found.length > 0) setWarnings(found);
    else void write();
  };

  return (
    <>
      <ReadProblemNotice channel="config" subject="settings" />
      <IncrementalMount>
        {CONFIG_FIELDS.map((field) => (
          <Field
            key={field}
            field={field}
            control={control}
            disabled={!ready || !isCurrent || saving}
            onEdit={forgetResult}
          />
        ))}
        <SaveBar
          editedKeys={editedKeys}
          isValid={isCurrent && Object.keys(errors).length === 0}
          saving={saving}
          result={result}
          onSave={warnOrWrite}
          onDiscard={discard}
        />
      </IncrementalMount>
      {warnings.length > 0 && (
        <AppDialog title="Save these settings?" detail={warnings.join('\n\n')} onDismiss={() => setWarnings([])}>
          <Button title="Cancel" onPress={() => setWarnings([])} />
          <Button title="Save anyway" look="filled" disabled={!ready} onPress={write} />
        </AppDialog>
      )}
    </>
  );
}
