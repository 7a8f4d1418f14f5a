import { createStore } from 'zustand/vanilla';

import type { Clock } from '../clock';
import type { Emitter } from '../Emitter';
import type { LiveMotor } from '../live/LiveMotor';
import { isCurrent } from '../live/state';
import type { Notice } from '../notices';
import { describeVisit, type VisitWords } from './describeVisit';
import type { SavedDevices } from './SavedDevices';

export interface LastVisit extends VisitWords {
  atWallMs: number;
}

/** What this phone last saw of each motor, by id. It is never stored, and ends when the motor is forgotten. */
export function rememberVisits(motor: LiveMotor, devices: SavedDevices, notices: Emitter<Notice>, clock: Clock) {
  const store = createStore<ReadonlyMap<string, LastVisit>>(() => new Map());
  const remember = (id: string, visit: LastVisit) => store.setState(new Map(store.getState()).set(id, visit), true);

  /** A motor at rest may not repeat itself, so its Status counts as seen for as long as it is current. */
  let seenAtWallMs: number | null = null;
  motor.store.subscribe(({ deviceId }, before) => {
    if (isCurrent(before, 'status')) seenAtWallMs = clock.wallMs();
    if (before.deviceId === null || before.deviceId === deviceId) return;
    const words = describeVisit(before);
    const earlier = store.getState().get(before.deviceId);
    // A motor that reports only changes may say nothing in a whole visit, which leaves the last sight of it standing.
    const addsNothing = earlier && earlier.kind !== 'trouble' && words?.kind === 'unknown' && !before.status;
    if (words && !addsNothing) remember(before.deviceId, { ...words, atWallMs: seenAtWallMs ?? clock.wallMs() });
    seenAtWallMs = null;
  });

  // A command that was tapped just before leaving can still fail.
  notices.on(({ deviceId, command, title }) => {
    if (!command || deviceId === undefined || deviceId === motor.store.getState().deviceId) return;
    remember(deviceId, { kind: 'trouble', words: title, atWallMs: clock.wallMs() });
  });
  motor.lastStopTaken.on((id) => remember(id, { kind: 'moving', words: 'Told to stop', atWallMs: clock.wallMs() }));

  devices.forgotten.on((id) => store.setState(new Map([...store.getState()].filter(([each]) => each !== id)), true));
  return store;
}
