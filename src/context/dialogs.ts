import { createContext } from 'react';

/** Marks the screens as covered by a dialog, until the function that it returns is called. */
export const CoverScreensContext = createContext<() => () => void>(() => () => {});
