import { useServices } from '../context/services';
import type { MotorActions } from '../services/live/actions';

/** Everything that a component may ask of the open motor. The object never changes. */
export const useMotorActions = (): MotorActions => useServices().motor.actions;
