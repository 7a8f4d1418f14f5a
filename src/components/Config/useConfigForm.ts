import { useEffect, useMemo, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';

import { useLive } from '../../hooks/useLive';
import { CONFIG_FIELDS, reviewConfig, textOf, type ConfigTexts } from '../../motor/configRules';
import type { Config } from '../../motor/messages';

const resolver: Resolver<ConfigTexts, { held: Config | null }> = (values, context) => {
  const messages = Object.entries(reviewConfig(values, context?.held ?? null).errors);
  if (messages.length === 0) return { values, errors: {} };
  return {
    values: {},
    errors: Object.fromEntries(messages.map(([field, message]) => [field, { type: 'rule', message }])),
  };
};

/** The form over the motor's settings. A fresh read fills the untouched fields and leaves the edited ones alone. */
export function useConfigForm() {
  const config = useLive((state) => state.config);
  // A reconnect empties the readings for a moment, which must not empty the form.
  const [held, setHeld] = useState(config);
  if (config && config !== held) setHeld(config);

  const values = useMemo(
    () => Object.fromEntries(CONFIG_FIELDS.map((field) => [field, textOf(held, field)])) as ConfigTexts,
    [held],
  );
  const form = useForm({
    values,
    resolver,
    context: { held },
    mode: 'onChange',
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { trigger } = form;
  useEffect(() => void trigger(), [trigger, values]);

  return { form, held, values, isCurrent: config !== null };
}
