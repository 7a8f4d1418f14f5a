import { useState } from 'react';

import type { Settings } from '../motor/requests';
import { isSettled, type SaveResult } from '../services/live/saveResult';
import type { MotorActions } from '../services/live/actions';
import { useUnsavedEdit } from './useExits';
import { useSave } from './useSave';

type Edits<K extends keyof Settings> = Partial<Pick<Settings, K>>;

const without = <K extends keyof Settings>(edits: Edits<K>, keys: string[]) =>
  Object.fromEntries(Object.entries(edits).filter(([key]) => !keys.includes(key))) as Edits<K>;

/** A Dashboard tile's edits, laid over what the motor reports. A report never changes an edit, only ends one it fulfils. */
export function useDraft<K extends keyof Settings>(subject: string, held: { [Key in K]: Settings[Key] | null }) {
  const [changes, setChanges] = useState<Edits<K>>({});
  const { save, saving, result, forgetResult } = useSave();

  const keys = Object.keys(changes) as K[];
  const fulfilled = keys.filter((key) => changes[key] === held[key]);
  if (fulfilled.length > 0) setChanges(without(changes, fulfilled));

  const discard = () => {
    setChanges({});
    forgetResult();
  };
  useUnsavedEdit('Dashboard', subject, keys.length > 0, discard);

  return {
    values: { ...held, ...changes } as typeof held,
    changes,
    editedKeys: keys,
    saving,
    result,
    discard,
    edit(edits: Edits<K>) {
      setChanges((last) => ({ ...last, ...edits }));
      forgetResult();
    },
    async save(write: (actions: MotorActions) => Promise<SaveResult | null>) {
      const settled = (await save(write))?.fields.filter(isSettled).map(({ key }) => key) ?? [];
      setChanges((last) => without(last, settled));
    },
  };
}
