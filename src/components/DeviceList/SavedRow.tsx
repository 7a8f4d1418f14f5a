import moment from 'moment';
import { memo, useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useHasLasted } from '../../hooks/useHasLasted';
import { useShownStore } from '../../hooks/useShownStore';
import { percent, withUnit } from '../../motor/wording/format';
import { timeWithDay } from '../../motor/wording/timeOfDay';
import type { DeviceRecord } from '../../services/devices/records';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { listRow } from '../common/listRow';
import { Touchable } from '../common/Touchable';
import { SIGNAL_WIDTH, SignalBars } from '../MotorList/SignalBars';
import { LastVisitLine } from './LastVisitLine';
import type { RecordTask } from './RecordDialogs';
import { SwipeActions } from './SwipeActions';

interface FaceProps {
  record: DeviceRecord;
  name: string;
  nowWallMs: number;
  isCramped: boolean;
  rowRef: RefObject<SwipeableMethods | null>;
  openRowRef: RefObject<SwipeableMethods | null>;
  onChoose(id: string, name: string): void;
  onTask(task: RecordTask): void;
  pressWatch?: { onPressIn(): void; onPressOut(): void };
}

interface Props extends Omit<FaceProps, 'rowRef'> {
  index: number;
}

/** A swipe costs more to mount than its row. So that launch does not wait, the rows get theirs one after another. */
const SWIPE_TURN_MS = 20;
const TURNS = 20;

const MINUTE_MS = 60_000;

function lastSeen(iso: string | null, nowWallMs: number): string {
  if (!iso) return 'Not seen yet';
  const wallMs = Date.parse(iso);
  return `Last seen ${nowWallMs - wallMs < MINUTE_MS ? 'just now' : moment(wallMs).from(nowWallMs)}`;
}

function Face({ record, name, nowWallMs, isCramped, rowRef, openRowRef, onChoose, onTask, pressWatch }: FaceProps) {
  const { id } = record;
  const { scanner, lastVisits } = useServices();
  const heard = useShownStore(scanner.store, (state) => state.nearby.get(id));
  const visit = useShownStore(lastVisits, (visits) => visits.get(id));
  const isReachable = heard?.silent === false;

  const presence = isReachable ? 'In range' : lastSeen(record.lastSeenAt, nowWallMs);
  const battery = `Last battery ${percent(record.lastBatteryPct)}`;
  const signal = isReachable && heard.rssi !== null ? withUnit(heard.rssi, 'dBm') : null;
  const visitTime = visit ? timeWithDay(visit.atWallMs, nowWallMs) : '';
  // While another row is swiped open, a tap only closes that one. The library closes this one when it is tapped, and
  // what gets here instead is the click with which a browser ends the swipe.
  const tap = (act: () => void) => {
    if (!openRowRef.current) act();
    else if (openRowRef.current !== rowRef.current) openRowRef.current.close();
  };

  return (
    <View style={[listRow.cell, listRow.ruled]}>
      <Touchable
        label={[name, presence, battery, visit?.words, visitTime].filter(Boolean).join(', ')}
        accessibilityHint={signal ? `Signal ${signal}` : undefined}
        testID={`saved-${id}`}
        onPress={() => tap(() => onChoose(id, name))}
        style={listRow.cell}
        {...pressWatch}
      >
        <View style={[listRow.row, styles.besideOptions]}>
          <View testID="reachable-dot" style={[styles.dot, isReachable && styles.green]} />
          <View style={[listRow.words, !isReachable && !isCramped && styles.withoutSignal]}>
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
        </View>
        {visit && <LastVisitLine visit={visit} time={visitTime} style={styles.visit} />}
      </Touchable>
      <Touchable
        label={`Options for ${name}`}
        onPress={() => tap(() => onTask({ kind: 'menu', record, name }))}
        style={styles.more}
        {...pressWatch}
      >
        <AppIcon name="dots-vertical" />
      </Touchable>
    </View>
  );
}

export const SavedRow = memo(function SavedRow({ index, ...faceProps }: Props) {
  const { record, name, openRowRef, onTask } = faceProps;
  const rowRef = useRef<SwipeableMethods>(null);
  // Adding the swipe rebuilds the row, which would end a press, so it waits for the finger to lift.
  const [isPressed, setIsPressed] = useState(false);
  const pressWatch = { onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) };
  const canSwipe = useHasLasted(!isPressed, ((index % TURNS) + 1) * SWIPE_TURN_MS);
  if (!canSwipe) return <Face {...faceProps} rowRef={rowRef} pressWatch={pressWatch} />;
  return (
    <SwipeActions
      name={name}
      rowRef={rowRef}
      openRowRef={openRowRef}
      onAction={(kind) => onTask({ kind, record, name })}
    >
      <Face {...faceProps} rowRef={rowRef} />
    </SwipeActions>
  );
});

const DOT = 16;

const styles = StyleSheet.create({
  besideOptions: { paddingRight: sizes.target },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: colors.faint },
  green: { backgroundColor: colors.green },
  /** Keeps the signal's room, so that a name wraps the same with and without it. */
  withoutSignal: { marginRight: SIGNAL_WIDTH + listRow.row.gap },
  visit: {
    marginTop: -4,
    paddingBottom: 10,
    paddingRight: 8,
    paddingLeft: listRow.row.paddingLeft + DOT + listRow.row.gap,
  },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: listRow.row.minHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
