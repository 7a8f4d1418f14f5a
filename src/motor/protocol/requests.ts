/** What the app asks of the motor, in the app's words. */
import type { ConfigSettings, ScheduleSettings, ThermostatSettings } from './settings';
import type { ZonedTime } from './zonedTime';

export type MotionCommand = 'open' | 'close' | 'stop' | 'autoOn' | 'autoOff';

export type MoveCommand = Exclude<MotionCommand, 'stop'>;

export type Request =
  | { kind: MotionCommand }
  | { kind: 'acknowledge'; code: number }
  | { kind: 'setClock'; time: ZonedTime }
  | { kind: 'thermostat'; changes: Partial<ThermostatSettings> }
  | { kind: 'config'; changes: Partial<ConfigSettings> }
  | { kind: 'schedule'; schedule: ScheduleSettings };
