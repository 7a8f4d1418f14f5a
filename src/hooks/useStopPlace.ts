import { createStore } from 'zustand';

import { useVisitStore } from './useVisitStore';

const createStopPlace = () => createStore(() => ({ isDashboardShown: true, isInViewOnDashboard: true }));

/** Whether the Dashboard's own Stop can be seen. A store, so that scrolling renders only the header again. */
export const useStopPlace = () => useVisitStore(createStopPlace);
