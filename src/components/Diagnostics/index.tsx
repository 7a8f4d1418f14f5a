import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { codesToRecheck } from '../../services/faultStanding';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { FaultReminder } from './FaultReminder';
import { FaultRow, FaultsHeader, RecheckRow } from './FaultRows';
import { LiveTrace } from './LiveTrace';
import { pageRows, type PageRow } from './pageRows';
import { PlainReadings } from './PlainReadings';
import { RunControls } from './RunControls';
import { RunRow, RunsHeader } from './RunRow';
import { ShowAllButton } from './ShowAllButton';
import { Suggestions } from './Suggestions';
import { usePlace } from './usePlace';
import { VerdictSection } from './VerdictSection';

function contentOf(row: PageRow, besideDashboard: boolean) {
  switch (row.kind) {
    case 'controls':
      return <RunControls besideDashboard={besideDashboard} />;
    case 'verdict':
      return <VerdictSection />;
    case 'suggestions':
      return <Suggestions />;
    case 'faultsHeader':
      return <FaultsHeader />;
    case 'fault':
      return <FaultRow fault={row.fault} />;
    case 'recheck':
      return <RecheckRow code={row.code} />;
    case 'trace':
      return <LiveTrace />;
    case 'runsHeader':
      return <RunsHeader />;
    case 'run':
      return <RunRow run={row.run} rowKey={row.key} />;
    case 'showAll':
      return <ShowAllButton list={row.list} count={row.count} />;
  }
}

function usePageRows(): PageRow[] {
  const faults = useLive((state) => state.faults);
  const hasUnreadableFault = useLive((state) => state.unreadableFaults > 0);
  const faultLog = useHistory((history) => history.faultLog);
  const hasSuggestions = useHistory((history) => history.suggestions.length > 0);
  const runs = useHistory((history) => history.runs);
  const showsAll = useStore(useDiagnosticsView(), (view) => view.showsAll);
  return useMemo(() => {
    const recheckCodes = codesToRecheck({ faultLog });
    return pageRows({ faults: faults ?? [], hasUnreadableFault, recheckCodes, hasSuggestions, runs, showsAll });
  }, [faults, hasUnreadableFault, faultLog, hasSuggestions, runs, showsAll]);
}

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
        drawDistance={100}
        ListFooterComponent={isLoaded ? PlainReadings : null}
        contentContainerStyle={page.scrollEnd}
        testID="diagnostics-page"
      />
      {!besideDashboard && <FaultReminder rows={rows} />}
    </View>
  );
}
