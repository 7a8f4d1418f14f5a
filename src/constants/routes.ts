import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Dashboard: undefined;
  Diagnostics: undefined;
  Config: undefined;
};

export type StackRoutes = {
  Devices: undefined;
  Scan: undefined;
  /** The name stands in until the motor has a record. */
  Device: { id: string; name: string } & Partial<NavigatorScreenParams<TabRoutes>>;
};

export type TabName = keyof TabRoutes;

/** The row of Diagnostics that a fault's banner leads to. */
export const FAULTS_ROW_KEY = 'faults';
