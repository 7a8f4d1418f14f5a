import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';

/**
 * Whether the tab around a component is on screen. It is a store, so that a tab switch renders nothing that listens.
 * Outside the tabs it is always true.
 */
export const TabShownContext = createContext(createStore(() => true));
