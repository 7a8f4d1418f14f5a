import { useShallow } from 'zustand/react/shallow';

import type { Situation } from '../motor/rules/situation';
import { situationOf } from '../services/situationOf';
import { useLive } from './useLive';

/** What the motor's automation works from. A change of position alone does not render the component again. */
export const useSituation = (): Situation => useLive(useShallow(situationOf));
