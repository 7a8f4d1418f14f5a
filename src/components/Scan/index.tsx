import { useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/services';
import { useScan } from '../../hooks/useScan';
import { useIsCramped } from '../../hooks/useWidth';
import { MotorList } from '../MotorList';
import { NearbyRow } from './NearbyRow';
import { Outcome } from './Outcome';
import { ScanPill } from './ScanPill';

interface Props {
  onChoose(id: string, name: string): void;
}

function NearbyMotors({ onChoose }: Props) {
  const { scanner, devices } = useServices();
  const ids = useStore(
    scanner.store,
    useShallow((state) => [...state.nearby.keys()]),
  );
  const heardCount = useStore(scanner.store, (state) => state.heardCount);
  const records = useStore(devices.store, (state) => state.records);
  const recordsById = useMemo(() => new Map(records.map((record) => [record.id, record])), [records]);
  const { width, fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();

  const renderItem = useCallback(
    ({ item: id }: { item: string }) => (
      <NearbyRow id={id} record={recordsById.get(id)} isCramped={isCramped} onChoose={onChoose} />
    ),
    [recordsById, isCramped, onChoose],
  );
  const rescan = useCallback(() => void scanner.rescan(), [scanner]);

  return (
    <MotorList
      title={`Motors nearby: ${heardCount}`}
      kind="search"
      ids={ids}
      width={width / fontScale}
      renderItem={renderItem}
      ListFooterComponent={Outcome}
      // Rows off the screen would only hold up those on it.
      drawDistance={0}
      refreshing={false}
      onRefresh={rescan}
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
