import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { useRamp } from '../../hooks/useRamp';
import { useScan } from '../../hooks/useScan';
import type { DeviceRecord } from '../../services/devices/records';
import { Button } from '../common/Button';
import { MOTOR_ICON } from '../common/IconBadge';
import { EmptyState } from '../common/EmptyState';
import { page } from '../common/page';
import { SectionHeader } from '../common/Section';
import { RecordDialogs, type RecordTask } from './RecordDialogs';
import { SavedRow } from './SavedRow';
import { StorageTrouble } from './StorageTrouble';

interface Props {
  onChoose(id: string, name: string): void;
  onAdd(): void;
}

/** Rows that swipe are slow to mount, so the first screenful comes in over a few frames. */
const SCREENFUL = 24;

export function DeviceList({ onChoose, onAdd }: Props) {
  const { records, condition } = useStore(useServices().devices.store);
  const [task, setTask] = useState<RecordTask | null>(null);
  useScan('presence', records.length > 0);
  const ramp = useRamp(Math.min(records.length, SCREENFUL), 0);
  const renderItem = useCallback(
    ({ item }: { item: DeviceRecord }) => <SavedRow record={item} onChoose={onChoose} onTask={setTask} />,
    [onChoose],
  );

  if (condition === 'loading') return null;
  const add = <Button title="Add device" look="filled" icon="plus" onPress={onAdd} style={page.gutter} />;
  if (records.length === 0) {
    return (
      <ScrollView contentContainerStyle={page.column}>
        <StorageTrouble />
        {condition === 'fine' ? (
          <EmptyState icon={MOTOR_ICON} text="No devices yet. Add a motor nearby.">
            {add}
          </EmptyState>
        ) : (
          add
        )}
      </ScrollView>
    );
  }
  return (
    <View style={[page.fill, page.column]}>
      <SectionHeader title={`Saved motors: ${records.length}`} />
      <FlashList
        data={ramp < SCREENFUL ? records.slice(0, ramp) : records}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={StorageTrouble}
      />
      {add}
      {task && <RecordDialogs task={task} onTask={setTask} />}
    </View>
  );
}
