import { colors } from '../../constants/theme';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useFreshClock } from '../../hooks/useFreshClock';
import { useLive } from '../../hooks/useLive';
import { scheduleError } from '../../motor/rules/limits';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { capitalised } from '../../motor/wording/format';
import { saveWarning } from '../../motor/wording/startWords';
import { scheduleClockWarning, type SummaryFacts } from '../../motor/wording/summary';
import { describeValue } from '../../services/drafts/describeSave';
import { hasEdits } from '../../services/drafts/Drafts';
import { isReady, mayBeMoving, offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { Reading } from '../common/Reading';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { SaveRow } from '../common/SaveBar';
import { Row, Section } from '../common/Section';
import { Toggle } from '../common/Toggle';
import { TimeField } from './TimeField';

const UNREAD = { enabled: null, openTime: null, closeTime: null };
const TIMES = ['openTime', 'closeTime'] as const;

/** The motor's schedule with the draft laid over it. */
function useEditedSchedule() {
  const schedule = useLive((state) => state.schedule);
  const draft = useDraftState((drafts) => drafts.schedule);
  const values = { ...(schedule ?? UNREAD), ...draft.edits };
  const error = hasEdits(draft) ? scheduleError(values.openTime, values.closeTime) : null;
  return { isRead: schedule !== null, draft, values, error };
}

/** The schedule runs by the motor's clock, so that clock is watched for as long as this is mounted. */
function ClockWatch() {
  useFreshClock();
  return null;
}

function FixedSchedule() {
  return (
    <>
      {(['enabled', ...TIMES] as const).map((key) => (
        <Row key={key} label={key === 'enabled' ? 'Runs on a schedule' : CONTROL_LABELS[key]}>
          <Reading
            channel="schedule"
            testID={`${key}-value`}
            select={({ schedule }) => capitalised(describeValue(key, schedule?.[key]))}
          />
        </Row>
      ))}
      <AppText variant="note">This motor does not let the app change its schedule.</AppText>
    </>
  );
}

function ScheduleFields() {
  const drafts = useDrafts();
  const { isRead, draft, values, error } = useEditedSchedule();
  const ready = useLive(isReady);
  const moving = useLive(mayBeMoving);
  const disabled = !ready || !isRead || draft.isSaving;
  return (
    <>
      <Toggle
        label={isRead && values.enabled === null ? 'Run on a schedule (not reported)' : 'Run on a schedule'}
        value={values.enabled ?? false}
        disabled={disabled}
        onChange={(enabled) => drafts.edit('schedule', { enabled })}
      />
      {TIMES.map((key) => (
        <Row key={key} label={CONTROL_LABELS[key]}>
          <TimeField
            label={CONTROL_LABELS[key]}
            value={values[key]}
            // The system's picker would cover Stop.
            disabled={disabled || moving}
            onChange={(time) => drafts.edit('schedule', { [key]: time })}
          />
        </Row>
      ))}
      {error && (
        <AppText variant="note" color={colors.red} role="alert">
          {error}
        </AppText>
      )}
      {ready && moving && <AppText variant="note">Times can be changed once the motor is at rest.</AppText>}
    </>
  );
}

function ScheduleSave({ facts }: { facts: SummaryFacts }) {
  const drafts = useDrafts();
  const { isRead, draft, values, error } = useEditedSchedule();
  const { enabled, openTime, closeTime } = values;
  // A switch that is not reported may be on.
  const schedule = { enabled: enabled ?? true, openTime: openTime ?? '', closeTime: closeTime ?? '' };
  return (
    <SaveRow
      subject="schedule"
      caution={saveWarning({ kind: 'schedule', schedule }, facts) ?? scheduleClockWarning({ ...facts, schedule })}
      problem={!isRead ? "Waiting for the motor's schedule." : error && 'Choose two different times to save.'}
      onSave={() => drafts.save('schedule', draft.edits)}
    />
  );
}

export function ScheduleTile({ facts }: { facts: SummaryFacts }) {
  const offered = useLive((state) => offers(state, 'schedule'));
  const schedule = useLive((state) => state.schedule);
  const { edits, result } = useDraftState((drafts) => drafts.schedule);
  if (!offered && !schedule) return null;
  return (
    <Section title="Schedule">
      <ReadProblemNotice channel="schedule" subject="schedule" />
      {offered ? <ScheduleFields /> : <FixedSchedule />}
      {(offered || result) && <ScheduleSave facts={facts} />}
      {(schedule?.enabled || edits.enabled) && <ClockWatch />}
    </Section>
  );
}
