import type { Tone } from '../constants/theme';

/** Something that the person should hear of once, whichever screen they are on. */
export interface Notice {
  title: string;
  detail: string;
  /** A warning unless it says otherwise. */
  tone?: Tone;
}
