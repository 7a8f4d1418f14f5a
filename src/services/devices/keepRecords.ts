import type { Clock } from '../clock';
import type { LiveMotor } from '../live/LiveMotor';
import { isLinkUp } from '../live/state';
import type { Scanner } from '../scan/Scanner';
import type { SavedDevices } from './SavedDevices';

/**
 * Carries what scans and connections learn into the saved records. It writes at a few moments only: the end of a
 * scan, and a connection's start, first battery reading, rename and end.
 */
export function keepRecords(devices: SavedDevices, scanner: Scanner, motor: LiveMotor, clock: Clock): void {
  scanner.finished.on((sightings) => {
    void devices.note(sightings.map(({ id, localName, ...rest }) => ({ id, name: localName, ...rest })));
  });

  motor.store.subscribe((now, before) => {
    const id = now.deviceId;
    if (id === null || !(isLinkUp(now) || isLinkUp(before))) return;
    const news = { id, seenAtWallMs: clock.wallMs() };

    // The link is up only once the device has proved to be one of the maker's motors.
    if (!isLinkUp(before)) {
      const sighting = scanner.take(id);
      void devices.add({ ...news, name: sighting?.localName, firmware: sighting?.firmware }, sighting?.cachedName);
      return;
    }
    const name = now.config?.name;
    const renamed = name != null && before.config?.name != null && name !== before.config.name;
    const firstBattery = before.knownBatteryPct === null && now.knownBatteryPct !== null;
    if (renamed || firstBattery || !isLinkUp(now)) {
      void devices.note([{ ...news, batteryPct: now.knownBatteryPct, name: renamed ? name : null }]);
    }
  });
}
