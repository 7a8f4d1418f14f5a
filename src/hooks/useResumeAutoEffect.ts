import { resumeEffect } from '../motor/rules/nextMove';
import { scheduleTime } from './timeOfDay';
import { useSituation } from './useSituation';

/** What switching Auto on would do, as a sentence or two: "Auto would open it now." */
export const useResumeAutoEffect = (): string => resumeEffect(useSituation(), scheduleTime);
