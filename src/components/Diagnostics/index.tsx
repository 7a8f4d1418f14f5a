import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { useMountSteps } from '../../hooks/useMountSteps';
import { faultsToRecheck } from '../../services/live/state';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { FaultReminder } from './FaultReminder';
import { FaultRow, FaultsHeader, MoreFaultsButton, RecheckRow } from './FaultRows';
import { FindingRow } from './FindingRow';
import { LinkSection } from './LinkSection';
import { LiveTrace } from './LiveTrace';
import { pageRows, type PageRow } from './pageRows';
import { CounterRows, InputRows } from './PlainReadings';
import { RunRow, RunsHeader } from './RunRow';
import { Suggestions } from './Suggestions';
import { usePlace } from './usePlace';
import { VerdictSection } from './VerdictSection';
import { VisitChart } from './VisitChart';

function contentOf(row: PageRow, besideDashboard: boolean) {
  switch (row.kind) {
    case 'verdict':
      return <VerdictSection besideDashboard={besideDashboard} />;
    case 'chart':
      return <VisitChart rowKey={row.key} />;
    case 'finding':
      return <FindingRow finding={row.finding} />;
    case 'faultsHeader':
      return <FaultsHeader isBare={row.isBare} />;
    case 'fault':
      return <FaultRow fault={row.fault} />;
    case 'recheck':
      return <RecheckRow code={row.code} />;
    case 'moreFaults':
      return <MoreFaultsButton count={row.count} showsAll={row.showsAll} />;
    case 'suggestions':
      return <Suggestions />;
    case 'trace':
      return <LiveTrace rowKey={row.key} />;
    case 'runsHeader':
      return <RunsHeader />;
    case 'run':
      return <RunRow run={row.run} rowKey={row.key} />;
  }
}

function usePageRows(): PageRow[] {
  const faults = useLive((state) => state.faults);
  // As text, because a new list on every report would build the page again each time.
  const recheck = useLive((state) => JSON.stringify(faultsToRecheck(state)));
  const showsAllFaults = useStore(useDiagnosticsView(), (view) => view.showsAllFaults);
  const findings = useHistory((history) => history.verdict.findings);
  const hasSuggestions = useHistory((history) => history.suggestions.length > 0);
  const runs = useHistory((history) => history.runs);
  return useMemo(() => {
    const recheckCodes = JSON.parse(recheck) as number[];
    return pageRows({ faults: faults ?? [], showsAllFaults, recheckCodes, findings, hasSuggestions, runs });
  }, [faults, showsAllFaults, recheck, findings, hasSuggestions, runs]);
}

const PLAIN_SECTIONS = [
  <Section key="inputs" title="Wired inputs">
    <InputRows />
  </Section>,
  <Section key="counters" title="Counters">
    <CounterRows />
  </Section>,
  <ErrorBoundary key="link">
    <LinkSection />
  </ErrorBoundary>,
];

/** About a screenful, which is too much to build in one task. The other rows are built as they come into view. */
const ROWS_ONE_BY_ONE = 5;
const ALL_STEPS = ROWS_ONE_BY_ONE + PLAIN_SECTIONS.length;

/** The page so far, while it is built from the top. A page that returns to a place further down is whole at once. */
function useBuiltPage(allRows: PageRow[]) {
  const view = useDiagnosticsView();
  const [startsAtTop] = useState(() => view.getState().place === null);
  // The list changes its own state while it renders, so React must not pause it.
  const stepsTaken = useMountSteps(startsAtTop ? ALL_STEPS : 0, { canPause: false });
  const steps = startsAtTop ? stepsTaken : ALL_STEPS;
  const rowCount = steps < ROWS_ONE_BY_ONE ? steps : allRows.length;
  const rows = useMemo(() => allRows.slice(0, rowCount), [allRows, rowCount]);
  return {
    rows,
    sections: PLAIN_SECTIONS.slice(0, Math.max(0, steps - ROWS_ONE_BY_ONE)),
    isWhole: steps === ALL_STEPS,
  };
}

const keyOf = ({ key }: PageRow) => key;
const kindOf = ({ kind }: PageRow) => kind;

/** @param besideDashboard leaves out the position and the motion buttons, which the Dashboard is showing */
export function Diagnostics({ besideDashboard = false }: { besideDashboard?: boolean }) {
  const { rows, sections, isWhole } = useBuiltPage(usePageRows());
  const { isLoaded, listProps } = usePlace(rows, isWhole);
  const renderRow = useCallback(
    ({ item }: { item: PageRow }) => <ErrorBoundary key={item.key}>{contentOf(item, besideDashboard)}</ErrorBoundary>,
    [besideDashboard],
  );

  return (
    <View style={page.grey} testID="diagnostics">
      <FlashList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        // A row that has left the view is unmounted, so that it stops following the motor.
        maxItemsInRecyclePool={0}
        ListFooterComponent={isLoaded ? <>{sections}</> : null}
        contentContainerStyle={page.scrollEnd}
        testID="diagnostics-page"
      />
      {!besideDashboard && <FaultReminder />}
    </View>
  );
}
