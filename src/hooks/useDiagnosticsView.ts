import { createStore } from 'zustand';

import { FAULTS_ROW_KEY } from '../constants/routes';
import type { Sample } from '../motor/analysis/trace';
import { useVisitStore } from './useVisitStore';

export interface TraceWindow {
  endMs: number;
  points: Sample[];
}

/** The lists that show only their first few rows until asked. */
export type FoldedList = 'faults' | 'runs';

export interface DiagnosticsView {
  pausedTrace: { window: TraceWindow; touched: Sample | null } | null;
  unfoldedRuns: readonly number[];
  showsAll: Record<FoldedList, boolean>;
  showsLink: boolean;
  isTraceInView: boolean;
  /** The row at the top of the screen, and how far into it the page is scrolled. */
  place: { rowKey: string; offset: number } | null;
  /** A row that is waiting to be scrolled into view. */
  wantedRowKey: string | null;
}

const createView = () =>
  createStore<DiagnosticsView>(() => ({
    pausedTrace: null,
    unfoldedRuns: [],
    showsAll: { faults: false, runs: false },
    showsLink: false,
    isTraceInView: true,
    place: null,
    wantedRowKey: null,
  }));

/** How the person has left Diagnostics. It is kept for the visit, because rotating builds the page anew. */
export const useDiagnosticsView = () => useVisitStore(createView);

/** Gives a function that brings the whole fault list into view, now or when Diagnostics is next shown. */
export function useShowFaults(): () => void {
  const view = useDiagnosticsView();
  return () =>
    view.setState(({ showsAll }) => ({ showsAll: { ...showsAll, faults: true }, wantedRowKey: FAULTS_ROW_KEY }));
}
