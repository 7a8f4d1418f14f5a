import type { Clock } from './clock';
import { keepRecords } from './devices/keepRecords';
import { rememberVisits } from './devices/lastVisits';
import { SavedDevices, type DeviceStorage } from './devices/SavedDevices';
import { Emitter } from './Emitter';
import { MotorLink } from './link/MotorLink';
import { LiveMotor } from './live/LiveMotor';
import type { Notice } from './notices';
import type { RadioPort } from './radio/port';
import { Scanner } from './scan/Scanner';

export interface Platform {
  port: RadioPort;
  clock: Clock;
  storage: DeviceStorage;
}

export function createServices({ port, clock, storage }: Platform) {
  const notices = new Emitter<Notice>();
  const link = new MotorLink(port, clock);
  const scanner = new Scanner(link, clock);
  const devices = new SavedDevices(storage, notices, clock);
  const isSaved = (id: string) => devices.store.getState().records.some((record) => record.id === id);
  const motor = new LiveMotor(link, clock, notices, isSaved);
  const saveOpenMotor = keepRecords(devices, scanner, motor, clock);
  const lastVisits = rememberVisits(motor, devices, notices, clock);
  devices.forgotten.on((id) => motor.history.forget(id));
  void devices.load();

  let foreground = true;
  function setForeground(isForeground: boolean): void {
    if (isForeground === foreground) return;
    foreground = isForeground;
    clock.setForeground?.(foreground);
    void scanner.setForeground(foreground);
    motor.setForeground(foreground);
    // An app in the background can be closed without another word.
    if (!foreground) saveOpenMotor();
  }

  return { clock, notices, linkLog: link.log, scanner, motor, devices, lastVisits, setForeground };
}

export type Services = ReturnType<typeof createServices>;
