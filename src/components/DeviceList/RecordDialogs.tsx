import { useState } from 'react';
import { TextInput } from 'react-native-paper';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { printable } from '../../services/devices/names';
import type { DeviceRecord } from '../../services/devices/records';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export interface RecordTask {
  kind: 'menu' | 'rename' | 'forget';
  record: DeviceRecord;
  /** As its row shows it, with the short id if another motor shares the nickname. */
  name: string;
}

const MAX_NICKNAME_LENGTH = 40;

function Rename({ task: { record, name }, onDone }: { task: RecordTask; onDone(): void }) {
  const { devices } = useServices();
  const [text, setText] = useState(record.nickname);
  const [failed, setFailed] = useState(false);
  const nickname = printable(text);
  const tooLong = [...nickname].length > MAX_NICKNAME_LENGTH && `Use at most ${MAX_NICKNAME_LENGTH} characters.`;
  const error = nickname === '' ? 'Enter a name.' : tooLong;
  const message = error || (failed && 'The phone could not store the name. Try again.');

  const save = async () => {
    if (error) return;
    if (await devices.rename(record.id, nickname)) onDone();
    else setFailed(true);
  };
  const input = (
    <>
      <TextInput
        mode="outlined"
        aria-label="Nickname"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={Boolean(message)}
        autoFocus
        selectTextOnFocus
      />
      <AppText variant="note" role={message ? 'alert' : undefined} color={message ? colors.red : colors.muted}>
        {message || `The nickname for ${name} is kept on this phone only.`}
      </AppText>
    </>
  );
  return (
    <AppDialog title="Nickname" input={input} onDismiss={onDone}>
      <Button title="Cancel" onPress={onDone} />
      <Button title="Save" look="filled" disabled={Boolean(error)} onPress={save} />
    </AppDialog>
  );
}

/** Renaming and forgetting a saved motor, and the menu that reaches both without a swipe. */
export function RecordDialogs({ task, onTask }: { task: RecordTask; onTask(task: RecordTask | null): void }) {
  const { devices } = useServices();
  const { kind, record, name } = task;
  const close = () => onTask(null);

  if (kind === 'rename') return <Rename task={task} onDone={close} />;
  if (kind === 'menu') {
    const firmware = record.firmware ? `\nFirmware ${record.firmware}` : '';
    return (
      <AppDialog title={name} detail={`ID: ${record.id}${firmware}`} onDismiss={close}>
        <Button title="Cancel" onPress={close} />
        <Button title="Rename" onPress={() => onTask({ ...task, kind: 'rename' })} />
        <Button title="Forget" onPress={() => onTask({ ...task, kind: 'forget' })} />
      </AppDialog>
    );
  }
  const forget = () => {
    close();
    void devices.forget(record.id);
  };
  return (
    <AppDialog
      title={`Forget ${name}?`}
      detail="It leaves this list only. The motor keeps its settings and goes on running."
      onDismiss={close}
    >
      <Button title="Cancel" onPress={close} />
      <Button title="Forget" look="danger" onPress={forget} />
    </AppDialog>
  );
}
