/** What the app says. A firmware refuses keys that it does not know, so these are all there is. */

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

export interface Outgoing {
  command:
    | { cmd: MotionCommand }
    | { cmd: 'ackFault'; code: number }
    | { cmd: 'setClock'; deviceClock: string }
    | ({ cmd: 'write' } & Partial<ThermostatSettings>);
  config: Partial<ConfigSettings>;
  schedule: ScheduleSettings;
}

/** The commands that can set the motor going, which is what Stop cancels. */
export const startsMotion = (cmd: string | null) => cmd === 'open' || cmd === 'close' || cmd === 'autoOn';
