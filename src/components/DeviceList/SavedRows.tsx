import { useState } from 'react';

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

const FEWEST_FOR_COLUMNS = 6;

export function SavedRows({ records, width, onChoose }: Props) {
  const [task, setTask] = useState<RecordTask | null>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const nowWallMs = useWallMinute();
  const isCramped = useIsCramped();
  const names = distinctNames(records);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const columns = records.length < FEWEST_FOR_COLUMNS ? 1 : columnsIn(width);

  const noteSwipe = (id: string, isSwiped: boolean) =>
    setSwipedId((before) => (isSwiped ? id : before === id ? null : before));

  const renderRow = (id: string) => {
    const record = recordsById.get(id);
    if (!record) return null;
    return (
      <SavedRow
        record={record}
        name={names.get(record.id) ?? record.nickname}
        nowWallMs={nowWallMs}
        isCramped={isCramped}
        isSwiped={id === swipedId}
        onSwiped={noteSwipe}
        onChoose={onChoose}
        onTask={setTask}
      />
    );
  };

  return (
    <>
      <SortableList
        title="Saved motors"
        ids={records.map(({ id }) => id)}
        columns={columns}
        renderRow={renderRow}
        onScroll={() => setSwipedId(null)}
      />
      {task && <RecordDialogs task={task} onTask={setTask} />}
    </>
  );
}
