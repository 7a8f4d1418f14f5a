import { useCallback, useState } from 'react';

import { useServices } from '../context/services';
import type { SaveResult } from '../services/live/saveResult';
import type { SettingsWriter } from '../services/live/SettingsWriter';

/** Runs one save at a time and keeps its result until told to forget it. */
export function useSave() {
  const { motor } = useServices();
  const [progress, setProgress] = useState<SaveResult | 'saving' | null>(null);
  const forgetResult = useCallback(() => setProgress((last) => (last === 'saving' ? last : null)), []);

  async function save(write: (settings: SettingsWriter) => Promise<SaveResult>): Promise<SaveResult | null> {
    if (!motor.controls || progress === 'saving') return null;
    setProgress('saving');
    const result = await write(motor.controls.settings);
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
