import { useStore } from 'zustand';

import { useDiagnosticsView, type FoldedList } from '../../hooks/useDiagnosticsView';
import { Button } from '../common/Button';

export function ShowAllButton({ list, count }: { list: FoldedList; count: number }) {
  const view = useDiagnosticsView();
  const showsAll = useStore(view, (state) => state.showsAll);
  return (
    <Button
      title={showsAll[list] ? `Show fewer ${list}` : `Show all ${count} ${list}`}
      icon={showsAll[list] ? 'chevron-up' : 'chevron-down'}
      onPress={() => view.setState({ showsAll: { ...showsAll, [list]: !showsAll[list] } })}
    />
  );
}
