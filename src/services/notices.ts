import type { Tone } from '../constants/theme';
import type { MotionCommand } from '../motor/protocol/requests';

/** Something that the person should hear of once, whichever screen they are on. */
export interface Notice {
  title: string;
  detail: string;
  /** A warning unless it says otherwise. */
  tone?: Tone;
  /** The motor that it is about. Without one, it is about the motor that is open, if any. */
  deviceId?: string;
  /** The command that went wrong, if it is about one. */
  command?: MotionCommand;
}
