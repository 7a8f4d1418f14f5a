import { createStore, useStore } from 'zustand';

import type { Sample } from '../motor/analysis/trace';
import { useVisitStore } from './useVisitStore';

export interface TraceWindow {
  endMs: number;
  points: Sample[];
}

export interface DiagnosticsView {
  pausedTrace: { window: TraceWindow; touched: Sample | null } | null;
  unfoldedRuns: readonly number[];
  showsAllFaults: boolean;
  showsLink: boolean;
  /** The row at the top of the screen, and how far into it the page is scrolled. */
  place: { rowKey: string; offset: number } | null;
  /** A row that is waiting to be scrolled into view. */
  wantedRowKey: string | null;
  /** Null until the page is laid out. */
  rowKeysInView: readonly string[] | null;
  /** Whether the end of the page, where the Link section is, is in view. */
  isEndInView: boolean;
}

export const FAULTS_ROW_KEY = 'faults';

const createView = () =>
  createStore<DiagnosticsView>(() => ({
    pausedTrace: null,
    unfoldedRuns: [],
    showsAllFaults: false,
    showsLink: false,
    place: null,
    wantedRowKey: null,
    rowKeysInView: null,
    isEndInView: true,
  }));

/** How the person has left Diagnostics. It is kept for the visit, because rotating builds the page anew. */
export const useDiagnosticsView = () => useVisitStore(createView);

export const useIsRowInView = (rowKey: string) =>
  useStore(useDiagnosticsView(), (view) => view.rowKeysInView?.includes(rowKey) ?? false);

/** Gives a function that brings the whole fault list into view, now or when Diagnostics is next shown. */
export function useShowFaults(): () => void {
  const view = useDiagnosticsView();
  return () => view.setState({ showsAllFaults: true, wantedRowKey: FAULTS_ROW_KEY });
}
