import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { percent, withUnit } from '../../motor/wording/format';
import type { DeviceRecord } from '../../services/devices/records';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { listRow } from '../common/listRow';
import { Touchable } from '../common/Touchable';
import { SIGNAL_WIDTH, SignalBars } from '../MotorList/SignalBars';
import type { RecordTask } from './RecordDialogs';
import { SwipeActions } from './SwipeActions';

interface Props {
  record: DeviceRecord;
  name: string;
  nowWallMs: number;
  columns: number;
  isCramped: boolean;
  isSwiped: boolean;
  onSwiped(id: string | null): void;
  onChoose(id: string, name: string): void;
  onTask(task: RecordTask): void;
}

const MINUTE_MS = 60_000;

function lastSeen(iso: string | null, nowWallMs: number): string {
  if (!iso) return 'Not seen yet';
  return `Last seen ${nowWallMs - Date.parse(iso) < MINUTE_MS ? 'just now' : moment(iso).from(nowWallMs)}`;
}

export const SavedRow = memo(function SavedRow(props: Props) {
  const { record, name, nowWallMs, columns, isCramped, isSwiped, onSwiped, onChoose, onTask } = props;
  const { id } = record;
  const heard = useStore(useServices().scanner.store, (state) => state.nearby.get(id));
  const isReachable = heard?.silent === false;

  const presence = isReachable ? 'In range' : lastSeen(record.lastSeenAt, nowWallMs);
  const battery = `Last battery ${percent(record.lastBatteryPct)}`;
  const signal = isReachable && heard.rssi !== null ? withUnit(heard.rssi, 'dBm') : null;
  const start = (kind: RecordTask['kind']) => onTask({ kind, record, name });

  return (
    <SwipeActions id={id} name={name} columns={columns} isSwiped={isSwiped} onSwiped={onSwiped} onAction={start}>
      <Touchable
        label={`${name}, ${presence}, ${battery}`}
        accessibilityHint={signal ? `Signal ${signal}` : undefined}
        testID={`saved-${id}`}
        // The end of a swipe must not count as a tap.
        disabled={isSwiped}
        onPress={() => onChoose(id, name)}
        style={[listRow.row, styles.main]}
      >
        <View testID="reachable-dot" style={[styles.dot, isReachable && styles.green]} />
        <View style={[listRow.words, !isReachable && !isCramped && styles.roomForSignal]}>
          <AppText variant="strong">{name}</AppText>
          <AppText
            variant="note"
            color={isReachable ? colors.greenText : colors.muted}
            numberOfLines={isCramped ? 2 : 1}
          >
            {isCramped && signal ? `${presence}, ${signal}` : presence}
          </AppText>
          <AppText variant="note">{battery}</AppText>
        </View>
        {isReachable && !isCramped && <SignalBars rssi={heard.rssi} />}
      </Touchable>
      <Touchable label={`Options for ${name}`} disabled={isSwiped} onPress={() => start('menu')} style={styles.more}>
        <AppIcon name="dots-vertical" />
      </Touchable>
    </SwipeActions>
  );
});

const GAP = 12;

const styles = StyleSheet.create({
  main: { flex: 1, gap: GAP },
  dot: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.faint },
  green: { backgroundColor: colors.green },
  roomForSignal: { marginRight: SIGNAL_WIDTH + GAP },
  more: { width: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
