import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { useScan } from '../../hooks/useScan';
import { useIsCramped } from '../../hooks/useWidth';
import { columnsIn } from '../common/listRow';
import { SortableList } from '../MotorList/SortableList';
import { NearbyRow } from './NearbyRow';
import { Outcome } from './Outcome';
import { ScanPill } from './ScanPill';

interface Props {
  onChoose(id: string, name: string): void;
}

function NearbyMotors({ onChoose }: Props) {
  const { scanner, devices } = useServices();
  const ids = useStore(scanner.store, (state) => state.foundIds);
  const records = useStore(devices.store, (state) => state.records);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const { width, fontScale } = useWindowDimensions();
  const columns = columnsIn(width / fontScale);
  const isCramped = useIsCramped();

  return (
    <SortableList
      title="Motors nearby"
      ids={ids}
      columns={columns}
      renderRow={(id) => <NearbyRow id={id} record={recordsById.get(id)} isCramped={isCramped} onChoose={onChoose} />}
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
