/** Undoes what the check did, between its parts as well as at its end. */
import { KEYS } from '../../../src/motor/profile';
import { settingsIn, type SettingGroup } from '../../../src/motor/protocol/settings';
import { commandOf } from '../Replies';
import { newFaults, type Session } from '../session';
import { WAIT_MS } from '../waiting';
import { namesIn, only, type Values } from './ranges';
import { nextTo } from './settingChecks';

/** @returns whether the group's values are now known from the motor, be they the wanted ones or not */
export async function restoreGroup(
  { probe, settings }: Session,
  group: SettingGroup,
  wanted: Values,
): Promise<boolean> {
  // A firmware may store a write a while after taking it, and until then looks unchanged.
  const pending = settings.unconfirmed.get(group);
  if (pending) await probe.pause(pending.atMs + WAIT_MS.store - probe.clock.now());
  const isFresh = await settings.look(group);
  if (isFresh) settings.unconfirmed.delete(group);
  else if (pending) {
    // This motor reports only changes, so only a change can show where its settings stand.
    for (const name of namesIn(pending.values)) await settings.put({ [name]: nextTo(name, wanted[name]) });
  }

  const left = () => settings.differencesFrom(only(wanted, settingsIn(group)));
  if (namesIn(left()).length > 0) await settings.put(left());
  // One at a time, and twice, for a firmware that checks each field against the others as they stand.
  if (namesIn(left()).length > 1 && group !== 'schedule') {
    for (const name of [...namesIn(left()), ...namesIn(left())]) {
      if (name in left()) await settings.put(only(wanted, [name]));
    }
  }
  return !settings.unconfirmed.has(group) || namesIn(left()).length > 0;
}

/** @returns whether the clock is as it was found */
export async function restoreClock({ motorClock }: Session): Promise<boolean> {
  if (!motorClock.wasSet || !motorClock.found) return true;
  // Even a clock that shows the right moment may be in the wrong time zone.
  return (await motorClock.set(motorClock.found)).isInPlace;
}

/** Acknowledges the faults that the check brought on, whose causes have to be gone by now. */
export async function clearProvokedFaults(session: Session): Promise<void> {
  const { probe, replies } = session;
  if (!session.isProvokingFault) return;
  await probe.refresh('faults');
  for (const code of newFaults(session)) {
    await replies.ask('command', commandOf('acknowledge', { [KEYS.code]: code }));
    if (!(await probe.until(() => !newFaults(session).includes(code), WAIT_MS.store))) await probe.refresh('faults');
  }
  session.isProvokingFault = newFaults(session).length > 0;
}
