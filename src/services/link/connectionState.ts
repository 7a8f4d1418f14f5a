import type { Problem } from '../radio/port';

export type ConnectionState =
  /** With no problem when we asked for it. `lacks` says what a device that is not a motor is missing. */
  | { phase: 'down'; problem: Problem | null; lacks: string | null }
  /** up: the device is one of the maker's motors, and Stop can reach it. ready: every request may go. */
  | { phase: 'connecting' | 'up' | 'ready'; waitingForPairing: boolean };

export const DISCONNECTED: ConnectionState = { phase: 'down', problem: null, lacks: null };
