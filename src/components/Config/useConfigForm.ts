import { useEffect, useRef, useState } from 'react';
import { useForm, type ResolverResult } from 'react-hook-form';

import { useServices } from '../../context/services';
import { useDrafts } from '../../hooks/useDrafts';
import type { Config } from '../../motor/protocol/messages';
import type { ConfigSettings } from '../../motor/protocol/settings';
import {
  CONFIG_FIELDS,
  reviewConfig,
  textsOf,
  type ConfigField,
  type ConfigTexts,
} from '../../motor/rules/configRules';
import { hasEdits, type Drafts } from '../../services/drafts/Drafts';

type Changes = Partial<ConfigSettings>;

/** Two fields are checked against each other, so a key in one can raise or clear the other's error. */
const CHECKED_WITH: Partial<Record<ConfigField, ConfigField>> = { travelTimeS: 'maxRunS', maxRunS: 'travelTimeS' };

function validate(texts: ConfigTexts, config: Config | null): ResolverResult<ConfigTexts, Changes> {
  const { changes, errors } = reviewConfig(texts, config);
  const messages = Object.entries(errors);
  if (messages.length === 0) return { values: changes, errors: {} };
  return {
    values: {},
    errors: Object.fromEntries(messages.map(([field, message]) => [field, { type: 'rule', message }])),
  };
}

const textsToShow = (config: Config | null, drafts: Drafts): ConfigTexts => ({
  ...textsOf(config),
  ...drafts.store.getState().config.edits,
});

/** The form shows the motor's settings with the Config draft laid over them. It submits the changed values only. */
export function useConfigForm() {
  const live = useServices().motor.store;
  const drafts = useDrafts();
  const isTyping = useRef(false);
  const [firstTexts] = useState(() => textsToShow(live.getState().config, drafts));
  const form = useForm<ConfigTexts, unknown, Changes>({
    defaultValues: firstTexts,
    mode: 'onChange',
    resolver: (texts) => validate(texts, live.getState().config),
  });

  // Brings in what changes from outside the form: a new reading, a save, a discard or a suggested value.
  useEffect(() => {
    let shown = form.getValues();
    const follow = () => {
      const texts = textsToShow(live.getState().config, drafts);
      const changed = CONFIG_FIELDS.filter((field) => texts[field] !== shown[field]);
      shown = texts;
      if (isTyping.current || changed.length === 0) return;
      changed.forEach((field) => form.setValue(field, texts[field]));
      void form.trigger();
    };
    follow();
    // A draft that was there before the form has not been checked yet.
    if (hasEdits(drafts.store.getState().config)) void form.trigger();
    const stops = [
      drafts.store.subscribe(follow),
      live.subscribe((now, before) => now.config !== before.config && follow()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [drafts, form, live]);

  /** Records a key in the draft. The field keeps the text as typed, even where it means the motor's own value. */
  function onTyped(field: ConfigField, text: string): void {
    isTyping.current = true;
    drafts.edit('config', { [field]: text });
    isTyping.current = false;
    const other = CHECKED_WITH[field];
    if (other && other in drafts.store.getState().config.edits) void form.trigger(other);
  }

  return { form, onTyped };
}

export type ConfigForm = ReturnType<typeof useConfigForm>['form'];
