import { useCallback, useState } from 'react';

import type { MotorActions } from '../services/live/actions';
import type { SaveResult } from '../services/live/saveResult';
import { useMotorActions } from './useMotorActions';

/** Runs one save at a time and keeps its result until told to forget it. */
export function useSave() {
  const actions = useMotorActions();
  const [progress, setProgress] = useState<SaveResult | 'saving' | null>(null);
  const forgetResult = useCallback(() => setProgress((last) => (last === 'saving' ? last : null)), []);

  async function save(write: (actions: MotorActions) => Promise<SaveResult | null>): Promise<SaveResult | null> {
    if (progress === 'saving') return null;
    setProgress('saving');
    const result = await write(actions);
    setProgress(result);
    return result;
  }

  return {
    save,
    saving: progress === 'saving',
    result: progress === 'saving' ? null : progress,
    forgetResult,
  };
}
