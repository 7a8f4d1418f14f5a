import { useState } from 'react';

import { useMountSteps } from '../../hooks/useMountSteps';
import { useWallMinute } from '../../hooks/useWallMinute';
import { useIsCramped } from '../../hooks/useWidth';
import { distinctNames } from '../../services/devices/names';
import type { DeviceRecord } from '../../services/devices/records';
import { columnsIn } from '../common/listRow';
import { SortableList } from '../MotorList/SortableList';
import type { RecordTask } from './RecordDialogs';
import { SavedRow } from './SavedRow';

interface Props {
  records: readonly DeviceRecord[];
  width: number;
  onChoose(id: string, name: string): void;
}

const FEWEST_FOR_COLUMNS = 6;
/** The screen comes first and its rows in a few steps, so that no task is long. */
const ROWS_BY_STEP = [0, 8, 12, 16, 20];

/** Paper's text field is large, so the dialogs are loaded when one is first wanted. */
function Dialogs(props: { task: RecordTask; onTask(task: RecordTask | null): void }) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { RecordDialogs } = require('./RecordDialogs') as typeof import('./RecordDialogs');
  return <RecordDialogs {...props} />;
}

export function SavedRows({ records, width, onChoose }: Props) {
  const [task, setTask] = useState<RecordTask | null>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const nowWallMs = useWallMinute();
  const isCramped = useIsCramped();
  const step = useMountSteps(ROWS_BY_STEP.filter((count) => count < records.length).length);
  const shownCount = ROWS_BY_STEP[step] ?? records.length;
  const names = distinctNames(records);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const columns = records.length < FEWEST_FOR_COLUMNS ? 1 : columnsIn(width);

  const renderRow = (id: string | null) => {
    const record = id === null ? undefined : recordsById.get(id);
    if (!record) return null;
    return (
      <SavedRow
        record={record}
        name={names.get(record.id) ?? record.nickname}
        nowWallMs={nowWallMs}
        columns={columns}
        isCramped={isCramped}
        isSwiped={id === swipedId}
        onSwiped={setSwipedId}
        onChoose={onChoose}
        onTask={setTask}
      />
    );
  };

  return (
    <>
      <SortableList
        title={`Saved motors: ${records.length}`}
        kind="presence"
        ids={records.slice(0, shownCount).map(({ id }) => id)}
        columns={columns}
        renderRow={renderRow}
        onScroll={() => setSwipedId(null)}
      />
      {task && <Dialogs task={task} onTask={setTask} />}
    </>
  );
}
