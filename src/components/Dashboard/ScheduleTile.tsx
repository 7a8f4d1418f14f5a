import { colors } from '../../constants/theme';
import { useDraft } from '../../hooks/useDraft';
import { useLive } from '../../hooks/useLive';
import { CONTROL_LABELS } from '../../motor/controls';
import { scheduleError } from '../../motor/limits';
import { isReady, mayBeMoving, offers } from '../../services/live/state';
import { SaveBar } from '../common/SaveBar';
import { Row, Section } from '../common/Section';
import { AppText } from '../common/AppText';
import { Toggle } from '../common/Toggle';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { TimeField } from './TimeField';

const UNREAD = { enabled: null, openTime: null, closeTime: null };

export function ScheduleTile() {
  const schedule = useLive((state) => state.schedule);
  const offered = useLive((state) => offers(state, 'schedule'));
  const ready = useLive(isReady);
  const moving = useLive(mayBeMoving);
  const draft = useDraft('schedule', schedule ?? UNREAD);
  if (!offered) return null;

  const { enabled, openTime, closeTime } = draft.values;
  const disabled = !ready || !schedule || draft.saving;
  const error = schedule && draft.editedKeys.length > 0 ? scheduleError(openTime, closeTime) : null;
  const save = () => draft.save((actions) => actions.saveSchedule(draft.changes));

  return (
    <Section title="Schedule">
      <ReadProblemNotice channel="schedule" subject="schedule" />
      <Toggle
        label={enabled === null ? 'Run on a schedule (not reported)' : 'Run on a schedule'}
        value={enabled ?? false}
        disabled={disabled}
        onChange={(on) => draft.edit({ enabled: on })}
      />
      {(['openTime', 'closeTime'] as const).map((key) => (
        <Row key={key} label={CONTROL_LABELS[key]}>
          <TimeField
            label={CONTROL_LABELS[key]}
            value={draft.values[key]}
            // The system's picker would cover Stop.
            disabled={disabled || moving}
            onChange={(time) => draft.edit({ [key]: time })}
          />
        </Row>
      ))}
      {ready && moving && <AppText variant="note">Times can be changed once the motor is at rest.</AppText>}
      {error && (
        <AppText variant="note" color={colors.red} role="alert">
          {error}
        </AppText>
      )}
      <SaveBar {...draft} subject="schedule" isValid={!!schedule && !error} onSave={save} onDiscard={draft.discard} />
    </Section>
  );
}
