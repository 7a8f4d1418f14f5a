import { useCallback, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/services';
import { useStoreWhileShown } from '../../hooks/useStoreWhileShown';
import { useScan } from '../../hooks/useScan';
import { useIsCramped } from '../../hooks/useWidth';
import { columnsIn, LEAST_ROW_HEIGHT } from '../common/listRow';
import { SortableList } from '../MotorList/SortableList';
import { NearbyRow } from './NearbyRow';
import { Outcome } from './Outcome';
import { ScanPill } from './ScanPill';

interface Props {
  onChoose(id: string, name: string): void;
}

function NearbyMotors({ onChoose }: Props) {
  const { scanner, devices } = useServices();
  const ids = useStoreWhileShown(
    scanner.store,
    useShallow((state) => [...state.nearby.keys()]),
  );
  const heardCount = useStoreWhileShown(scanner.store, (state) => state.heardCount);
  const records = useStoreWhileShown(devices.store, (state) => state.records);
  const recordsById = useMemo(() => new Map(records.map((record) => [record.id, record])), [records]);
  const { width, height, fontScale } = useWindowDimensions();
  const columns = columnsIn(width / fontScale);
  const isCramped = useIsCramped();

  const renderItem = useCallback(
    ({ item: id }: { item: string }) => (
      <NearbyRow id={id} record={recordsById.get(id)} columns={columns} isCramped={isCramped} onChoose={onChoose} />
    ),
    [recordsById, columns, isCramped, onChoose],
  );
  const list = useRef<FlatList<string>>(null);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const rescan = useCallback(() => void scanner.rescan(), [scanner]);

  return (
    <SortableList title={`Motors nearby: ${heardCount}`} kind="search" ids={ids} onSorted={toTop}>
      {(orderedIds) => (
        // FlashList measures and renders several times over for each new row. This draws the first screenful in one pass.
        <FlatList
          key={columns}
          ref={list}
          data={orderedIds}
          keyExtractor={(id) => id}
          renderItem={renderItem}
          numColumns={columns}
          initialNumToRender={Math.ceil(height / LEAST_ROW_HEIGHT)}
          windowSize={3}
          ListFooterComponent={Outcome}
          refreshing={false}
          onRefresh={rescan}
        />
      )}
    </SortableList>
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
