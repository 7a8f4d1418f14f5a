/** What the app asks of the motor, in the app's words. */
import type { ZonedTime } from './zonedTime';

export type MotionCommand = 'open' | 'close' | 'stop' | 'autoOn' | 'autoOff';

export type MoveCommand = Exclude<MotionCommand, 'stop'>;

export interface ThermostatSettings {
  setpointC: number;
  hysteresisC: number;
}

export interface ConfigSettings {
  name: string;
  travelTimeS: number;
  maxOpenPct: number;
  overcurrentMa: number;
  maxRunS: number;
  lowBatteryPct: number;
}

export interface ScheduleSettings {
  enabled: boolean;
  openTime: string;
  closeTime: string;
}

export type Settings = ThermostatSettings & ConfigSettings & ScheduleSettings;

export type Request =
  | { kind: MotionCommand }
  | { kind: 'acknowledge'; code: number }
  | { kind: 'setClock'; time: ZonedTime }
  | { kind: 'thermostat'; changes: Partial<ThermostatSettings> }
  | { kind: 'config'; changes: Partial<ConfigSettings> }
  | { kind: 'schedule'; schedule: ScheduleSettings };
