import type { MoveCommand } from '../../motor/protocol/requests';
import type { ConfigSettings, ThermostatSettings, ScheduleSettings } from '../../motor/protocol/settings';
import type { SaveResult } from './saveResult';

/** What can be asked of the open motor. While the link is down nothing is sent or queued. None of these rejects. */
export interface MotorActions {
  /** Resolves true once the motor has shown that it took the command. */
  move(command: MoveCommand): Promise<boolean>;
  /** Resolves true once the motor has shown that it took the Stop. */
  stop(): Promise<boolean>;
  acknowledge(code: number): Promise<void>;
  refresh(): Promise<void>;
  /** Reads the motor's clock, and with it the rest of Config. */
  readClock(): Promise<void>;
  /** Resolves true if the clock could be read back afterwards. */
  syncClock(): Promise<boolean>;
  /** A save resolves null if there was no link to begin it on. */
  saveThermostat(changes: Partial<ThermostatSettings>): Promise<SaveResult | null>;
  saveConfig(changes: Partial<ConfigSettings>): Promise<SaveResult | null>;
  saveSchedule(changes: Partial<ScheduleSettings>): Promise<SaveResult | null>;
  reconnect(): Promise<void>;
  /** Gives up an attempt to connect, keeping what is on show. */
  cancelConnecting(): void;
}
