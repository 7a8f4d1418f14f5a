import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/services';
import { useScan } from '../../hooks/useScan';
import { EmptyState } from '../common/EmptyState';
import { page } from '../common/page';
import { SectionHeader } from '../common/Section';
import { NearbyRow } from './NearbyRow';
import { Obstacle } from './Obstacle';
import { ScanPill } from './ScanPill';
import { Skeletons } from './Skeletons';

export function Scan({ onChoose }: { onChoose(id: string, name: string): void }) {
  useScan('search');
  const { scanner } = useServices();
  const ids = useStore(
    scanner.store,
    useShallow((state) => [...state.nearby.keys()]),
  );
  const kind = useStore(scanner.store, (state) => state.phase.kind);
  const searching = kind === 'scanning' || kind === 'starting' || kind === 'idle';
  const renderItem = useCallback(
    ({ item }: { item: string }) => <NearbyRow id={item} onChoose={onChoose} />,
    [onChoose],
  );

  const empty = useMemo(() => {
    if (searching) return <Skeletons />;
    if (kind !== 'done') return null;
    return (
      <EmptyState icon="bluetooth-off" text="No motors found. Make sure the motor is powered and within about 10 m." />
    );
  }, [searching, kind]);

  return (
    <View style={[page.fill, page.column]}>
      <ScanPill />
      <SectionHeader title={`Motors nearby: ${ids.length}`} />
      <FlashList
        data={ids}
        keyExtractor={(id) => id}
        renderItem={renderItem}
        ListEmptyComponent={empty}
        // Below the rows, so that its coming and going moves none of them.
        ListFooterComponent={Obstacle}
        // Rows off the screen would only hold up those on it.
        drawDistance={0}
        refreshing={false}
        onRefresh={() => void scanner.rescan()}
      />
    </View>
  );
}
