import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

import type { TabName } from '../constants/routes';

export interface UnsavedEdit {
  tab: TabName;
  /** What was edited, to follow "your changes to". */
  subject: string;
  discard(): void;
}

interface ExitsState {
  unsaved: readonly UnsavedEdit[];
  /** The attempt to leave a tab, or the motor, that is waiting for an answer. */
  leaving: { from: TabName | 'motor'; proceed(): void } | null;
}

/** Lets every way out of a device screen know of the edits that it would abandon. */
export const createExits = () => createStore<ExitsState>(() => ({ unsaved: [], leaving: null }));

export const ExitsContext = createContext(createExits());
