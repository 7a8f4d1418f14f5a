import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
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

const keyOf = ({ key }: PageRow) => key;
const kindOf = ({ kind }: PageRow) => kind;

/** @param besideDashboard leaves out the position and the motion buttons, which the Dashboard is showing */
export function Diagnostics({ besideDashboard = false }: { besideDashboard?: boolean }) {
  const rows = usePageRows();
  const { isLoaded, listProps } = usePlace(rows);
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
        ListFooterComponent={isLoaded ? <>{PLAIN_SECTIONS}</> : null}
        contentContainerStyle={page.scrollEnd}
        testID="diagnostics-page"
      />
      {!besideDashboard && <FaultReminder />}
    </View>
  );
}
