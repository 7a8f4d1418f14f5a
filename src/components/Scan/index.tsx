import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/services';
import { useScan } from '../../hooks/useScan';
import { useIsCramped } from '../../hooks/useWidth';
import type { ScanPhase } from '../../services/scan/Scanner';
import { columnsIn } from '../common/listRow';
import { SortableList } from '../MotorList/SortableList';
import { NearbyRow } from './NearbyRow';
import { Outcome } from './Outcome';
import { ScanPill } from './ScanPill';

interface Props {
  onChoose(id: string, name: string): void;
}

const SKELETON_ROWS = 3;
const SEARCHING: ScanPhase['kind'][] = ['idle', 'starting', 'scanning'];

function NearbyMotors({ onChoose }: Props) {
  const { scanner, devices } = useServices();
  const ids = useStore(
    scanner.store,
    useShallow((state) => [...state.nearby.keys()]),
  );
  const heardCount = useStore(scanner.store, (state) => state.heardCount);
  const isSearching = useStore(scanner.store, (state) => SEARCHING.includes(state.phase.kind));
  const records = useStore(devices.store, (state) => state.records);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const { width, fontScale } = useWindowDimensions();
  const columns = columnsIn(width / fontScale);
  const isCramped = useIsCramped();

  return (
    <SortableList
      title={`Motors nearby: ${heardCount}`}
      kind="search"
      ids={ids}
      columns={columns}
      leastRows={isSearching ? SKELETON_ROWS : 0}
      renderRow={(id) => (
        <NearbyRow
          id={id}
          record={id === null ? undefined : recordsById.get(id)}
          columns={columns}
          isCramped={isCramped}
          onChoose={onChoose}
        />
      )}
      ListFooterComponent={Outcome}
      refreshing={false}
      onRefresh={() => void scanner.rescan()}
    />
  );
}

export function Scan({ onChoose }: Props) {
  useScan('search');
  return (
    <>
      <ScanPill />
      <NearbyMotors onChoose={onChoose} />
    </>
  );
}
