import type { Tone } from '../../constants/theme';
import { scheduleTime } from '../../hooks/timeOfDay';
import { useLive } from '../../hooks/useLive';
import { CONTROL_LABELS, formatSetting } from '../../motor/controls';
import { isSettled, type SavedField, type SaveResult } from '../../services/live/saveResult';
import { isReady } from '../../services/live/state';
import { Button, ButtonRow } from './Button';
import { Callout } from './Callout';

interface Props {
  /** Tells this Save from others on the same screen. */
  subject?: string;
  editedKeys: readonly string[];
  isValid?: boolean;
  saving: boolean;
  result: SaveResult | null;
  onSave(): void;
  onDiscard(): void;
}

function describe({ key, fate, held }: SavedField): string {
  const isTime = typeof held === 'string' && (key === 'openTime' || key === 'closeTime');
  const value = isTime ? scheduleTime(held) : formatSetting(key, held);
  const words = {
    saved: `the motor now holds ${value}`,
    adjusted: `the motor chose ${value} instead`,
    kept: `not saved, the motor holds ${value}`,
    unconfirmed: `not confirmed, the motor last reported ${value}`,
    unsupported: 'not supported by this motor',
  };
  return `${CONTROL_LABELS[key]}: ${words[fate]}.`;
}

function verdict(fields: SavedField[]): { tone: Tone; title: string } {
  const fates = new Set(fields.map(({ fate }) => fate));
  const all = (...allowed: SavedField['fate'][]) => [...fates].every((fate) => allowed.includes(fate));
  if (all('saved')) return { tone: 'good', title: 'Saved' };
  if (all('saved', 'adjusted')) return { tone: 'warning', title: 'Adjusted by the motor' };
  if (fates.has('saved') || fates.has('adjusted')) return { tone: 'warning', title: 'Only part was saved' };
  return { tone: 'warning', title: fates.has('unconfirmed') ? 'Not confirmed' : 'Not saved' };
}

/** Save and Discard, and what the motor made of the last save. */
export function SaveBar({ subject, editedKeys, isValid = true, saving, result, onSave, onDiscard }: Props) {
  const ready = useLive(isReady);
  const named = (verb: string) => (subject ? `${verb} ${subject}` : verb);
  // A later report can still fulfil an edit that the save left open, which outdates what was said of it.
  const fields = result?.fields.filter((field) => isSettled(field) || editedKeys.includes(field.key)) ?? [];
  const trouble = fields.every(isSettled) ? null : result?.trouble;
  const edited = editedKeys.length > 0;

  return (
    <>
      <ButtonRow>
        {edited && <Button title="Discard" label={named('Discard')} disabled={saving} onPress={onDiscard} />}
        <Button
          title={saving ? 'Saving' : 'Save'}
          label={named('Save')}
          look="filled"
          busy={saving}
          disabled={!ready || !edited || !isValid || saving}
          onPress={onSave}
        />
      </ButtonRow>
      {fields.length > 0 && (
        <Callout
          role="alert"
          testID={`${subject ?? 'config'}-result`}
          {...verdict(fields)}
          detail={[trouble, ...fields.map(describe)].filter(Boolean).join('\n')}
        />
      )}
    </>
  );
}
