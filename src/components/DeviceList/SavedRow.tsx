import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useSampled } from '../../hooks/useSampled';
import { percent } from '../../motor/format';
import type { DeviceRecord } from '../../services/devices/records';
import { AppIcon } from '../common/AppIcon';
import { listRow } from '../common/listRow';
import { page } from '../common/page';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import type { RecordTask } from './RecordDialogs';
import { SwipeActions } from './SwipeActions';

interface Props {
  record: DeviceRecord;
  onChoose(id: string, name: string): void;
  onTask(task: RecordTask): void;
}

const MINUTE_MS = 60_000;

export const SavedRow = memo(function SavedRow({ record, onChoose, onTask }: Props) {
  const { scanner, clock } = useServices();
  const { id, nickname, lastSeenAt, lastBatteryPct } = record;
  const reachable = useStore(scanner.store, (state) => state.nearby.get(id)?.silent === false);
  const minute = useSampled(() => Math.floor(clock.wallMs() / MINUTE_MS), MINUTE_MS);

  const ago = (iso: string) => moment(iso).from(Math.max(minute * MINUTE_MS, Date.parse(iso)));
  const presence = reachable ? 'In range' : lastSeenAt ? `Last seen ${ago(lastSeenAt)}` : 'Not seen yet';
  const battery = `Last battery ${percent(lastBatteryPct)}`;

  return (
    <SwipeActions recordId={id} name={nickname} onAction={(kind) => onTask({ kind, record })}>
      {(swiped) => (
        <View style={[styles.row, listRow.ruled]}>
          <Touchable
            label={`${nickname}, ${presence}, ${battery}`}
            testID={`saved-${id}`}
            disabled={swiped}
            onPress={() => onChoose(id, nickname)}
            style={[listRow.row, page.fill]}
          >
            <View
              testID="reachable-dot"
              style={[styles.dot, { backgroundColor: reachable ? colors.green : colors.faint }]}
            />
            <View style={listRow.words}>
              <AppText variant="strong" numberOfLines={2}>
                {nickname}
              </AppText>
              <AppText variant="note" color={reachable ? colors.greenText : colors.muted}>
                {presence}
              </AppText>
              <AppText variant="note">{battery}</AppText>
            </View>
          </Touchable>
          <Touchable
            label={`Options for ${nickname}`}
            disabled={swiped}
            onPress={() => onTask({ kind: 'menu', record })}
            style={styles.more}
          >
            <AppIcon name="dots-vertical" />
          </Touchable>
        </View>
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dot: { width: 16, height: 16, borderRadius: 8, marginHorizontal: 4 },
  more: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
