import { useRef, useState } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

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
  const openRowRef = useRef<SwipeableMethods>(null);
  const nowWallMs = useWallMinute();
  const isCramped = useIsCramped();
  const names = distinctNames(records);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const columns = records.length < FEWEST_FOR_COLUMNS ? 1 : columnsIn(width);

  const renderRow = (id: string, index: number) => {
    const record = recordsById.get(id);
    if (!record) return null;
    return (
      <SavedRow
        record={record}
        name={names.get(id) ?? record.nickname}
        index={index}
        nowWallMs={nowWallMs}
        isCramped={isCramped}
        openRowRef={openRowRef}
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
        onScroll={() => openRowRef.current?.close()}
      />
      {task && <RecordDialogs task={task} onTask={setTask} />}
    </>
  );
}
