import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';

import { useRamp } from '../../hooks/useRamp';
import { useWallMinute } from '../../hooks/useWallMinute';
import { useIsCramped } from '../../hooks/useWidth';
import { distinctNames } from '../../services/devices/names';
import type { DeviceRecord } from '../../services/devices/records';
import { columnsIn } from '../common/listRow';
import { SortableList } from '../MotorList/SortableList';
import { RecordDialogs, type RecordTask } from './RecordDialogs';
import { SavedRow } from './SavedRow';

interface Props {
  records: readonly DeviceRecord[];
  width: number;
  onChoose(id: string, name: string): void;
}

/** The first screenful comes in over a few frames, so that no one task is long. */
const ROWS_PER_FRAME = 2;
const SCREENFUL = 24;
const FEWEST_FOR_COLUMNS = 6;

export function SavedRows({ records, width, onChoose }: Props) {
  const [task, setTask] = useState<RecordTask | null>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const nowWallMs = useWallMinute();
  const isCramped = useIsCramped();
  const names = useMemo(() => distinctNames(records), [records]);
  const recordsById = useMemo(() => new Map(records.map((record) => [record.id, record])), [records]);
  const mounted = useRamp(Math.ceil(Math.min(records.length, SCREENFUL) / ROWS_PER_FRAME), 0) * ROWS_PER_FRAME;
  const count = mounted < SCREENFUL ? Math.min(mounted, records.length) : records.length;
  const ids = useMemo(() => records.slice(0, count).map(({ id }) => id), [records, count]);

  const list = useRef<FlashListRef<string>>(null);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const unswipe = useCallback(() => setSwipedId(null), []);
  const renderItem = useCallback(
    ({ item: id }: { item: string }) => {
      const record = recordsById.get(id);
      if (!record) return null;
      return (
        <SavedRow
          record={record}
          name={names.get(id) ?? record.nickname}
          nowWallMs={nowWallMs}
          isCramped={isCramped}
          isSwiped={id === swipedId}
          onSwiped={setSwipedId}
          onChoose={onChoose}
          onTask={setTask}
        />
      );
    },
    [recordsById, names, nowWallMs, isCramped, swipedId, onChoose],
  );

  return (
    <>
      <SortableList title={`Saved motors: ${records.length}`} kind="presence" ids={ids} onSorted={toTop}>
        {(orderedIds) => (
          <FlashList
            ref={list}
            data={orderedIds}
            keyExtractor={(id) => id}
            renderItem={renderItem}
            numColumns={records.length < FEWEST_FOR_COLUMNS ? 1 : columnsIn(width)}
            onScroll={unswipe}
            // The list would otherwise scroll after the top row when a sort moves it.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </SortableList>
      {task && <RecordDialogs task={task} onTask={setTask} />}
    </>
  );
}
