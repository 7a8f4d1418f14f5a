import { createFormControl, type ResolverResult } from 'react-hook-form';

import type { Config } from '../../motor/protocol/messages';
import type { ConfigSettings } from '../../motor/protocol/settings';
import { CONFIG_FIELDS, reviewConfig, textsOf, type ConfigTexts } from '../../motor/rules/configRules';

type Changes = Partial<ConfigSettings>;

function validate(texts: ConfigTexts, config: Config | null): ResolverResult<ConfigTexts, Changes> {
  const { changes, errors } = reviewConfig(texts, config);
  const messages = Object.entries(errors);
  if (messages.length === 0) return { values: changes, errors: {} };
  return {
    values: {},
    errors: Object.fromEntries(messages.map(([field, message]) => [field, { type: 'rule', message }])),
  };
}

/**
 * The form that holds Config's texts, their messages and which of them are dirty. It lives outside the screen, because
 * Diagnostics can fill it in before that is built. It submits the changed values only.
 * @param onDirty given the dirty fields' texts, whenever a text changes
 */
export function createConfigForm(motorConfig: () => Config | null, onDirty: (texts: Partial<ConfigTexts>) => void) {
  const form = createFormControl<ConfigTexts, unknown, Changes>({
    defaultValues: textsOf(motorConfig()),
    mode: 'onChange',
    resolver: (texts) => validate(texts, motorConfig()),
  });

  function reportDirty(): void {
    const dirty = CONFIG_FIELDS.filter((field) => form.getFieldState(field).isDirty);
    onDirty(Object.fromEntries(dirty.map((field) => [field, form.getValues(field)])));
  }
  form.subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && reportDirty() });

  /** Shows the motor's values, with these edits laid over them. */
  function fill(edits: Partial<ConfigTexts>): void {
    form.reset(textsOf(motorConfig()), { keepErrors: true, keepFieldsRef: true });
    for (const field of CONFIG_FIELDS) {
      const text = edits[field];
      if (text !== undefined) form.setValue(field, text, { shouldDirty: true });
    }
    reportDirty();
    void form.trigger();
  }

  return { control: form.control, handleSubmit: form.handleSubmit, fill };
}
