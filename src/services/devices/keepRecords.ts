import type { Clock } from '../clock';
import type { LiveMotor } from '../live/LiveMotor';
import { isLinkUp, type LiveState } from '../live/state';
import type { Scanner } from '../scan/Scanner';
import type { SavedDevices } from './SavedDevices';

const presentName = (state: LiveState) => (state.heardOn.includes('config') ? state.config?.name : null);

/**
 * Carries what scans and connections learn into the saved records. It writes at a few moments only: the end of a
 * scan, and a connection's start, first battery reading, name and end.
 * @returns saves what is known of the open motor now, for when the app may not get another chance
 */
export function keepRecords(devices: SavedDevices, scanner: Scanner, motor: LiveMotor, clock: Clock): () => void {
  function save(state: LiveState, configName?: string | null): void {
    const { deviceId: id, knownBatteryPct: batteryPct } = state;
    if (id !== null) void devices.note([{ id, seenAtWallMs: clock.wallMs(), batteryPct, configName }]);
  }

  scanner.finished.on((sightings) => {
    void devices.note(sightings.map(({ id, localName, ...rest }) => ({ id, name: localName, ...rest })));
  });

  motor.store.subscribe((now, before) => {
    const id = now.deviceId;
    if (isLinkUp(before) && !isLinkUp(now)) {
      save(before);
      if (now.problem === null && before.deviceId !== null) scanner.noteInRange(before.deviceId);
    }
    // It may have gone since it was last heard, so it is not in range until it is heard again.
    if (id !== null && now.problem === 'unreachable') scanner.take(id);
    if (id === null || !isLinkUp(now)) return;

    // The link is up only once the device has proved to be one of the maker's motors.
    if (!isLinkUp(before)) {
      const sighting = scanner.take(id);
      const news = { id, seenAtWallMs: clock.wallMs(), name: sighting?.localName, firmware: sighting?.firmware };
      void devices.add(news, sighting?.cachedName);
      return;
    }
    const name = presentName(now);
    const isNewName = name != null && name !== presentName(before);
    const isFirstBattery = now.heardOn.includes('environment') && !before.heardOn.includes('environment');
    if (isNewName || isFirstBattery) save(now, isNewName ? name : null);
  });

  return () => isLinkUp(motor.store.getState()) && save(motor.store.getState());
}
