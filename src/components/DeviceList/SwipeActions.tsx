import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '../common/Button';
import { listRow, widthAmong } from '../common/listRow';
import { Touchable } from '../common/Touchable';

interface Props {
  id: string;
  name: string;
  columns: number;
  /** The list owns this, so that only one row is open, and a sort cannot hand it to another motor. */
  isSwiped: boolean;
  onSwiped(id: string | null): void;
  onAction(kind: 'rename' | 'forget'): void;
  children: ReactNode;
}

const ACTIONS_WIDTH = 220;
/** How far a finger goes before it is swiping or scrolling. */
const SLOP = 12;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_S = 0.1;
const SLIDE_MS = 150;

/** Rename and Forget behind a row. Until it is swiped it is one gesture, where the library's Swipeable is costly to mount. */
export function SwipeActions({ id, name, columns, isSwiped, onSwiped, onAction, children }: Props) {
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !isSwiped) setIsOpen(false);
  useEffect(() => (isSwiped ? () => offset.setValue(0) : undefined), [isSwiped, offset]);

  const pan = useMemo(() => {
    const offsetAfter = (dragged: number) =>
      Math.max(-ACTIONS_WIDTH, Math.min(0, dragged - (isOpen ? ACTIONS_WIDTH : 0)));
    return Gesture.Pan()
      .withTestId(`swipe-${id}`)
      .runOnJS(true)
      .activeOffsetX(isOpen ? [-SLOP, SLOP] : -SLOP)
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => onSwiped(id))
      .onUpdate(({ translationX }) => offset.setValue(offsetAfter(translationX)))
      .onEnd(({ translationX, velocityX }) => {
        const opens = offsetAfter(translationX + velocityX * FLICK_S) < -ACTIONS_WIDTH / 2;
        setIsOpen(opens);
        const slide = { toValue: opens ? -ACTIONS_WIDTH : 0, duration: SLIDE_MS, useNativeDriver: false };
        Animated.timing(offset, slide).start(({ finished }) => finished && !opens && onSwiped(null));
      });
  }, [id, isOpen, offset, onSwiped]);

  const act = (kind: 'rename' | 'forget') => {
    onSwiped(null);
    onAction(kind);
  };
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={[styles.clip, widthAmong(columns)]}>
        {isSwiped && (
          <View style={styles.actions}>
            <Button
              title="Rename"
              label={`Rename ${name}`}
              look="filled"
              onPress={() => act('rename')}
              style={styles.action}
            />
            <Button
              title="Forget"
              label={`Forget ${name}`}
              look="danger"
              onPress={() => act('forget')}
              style={styles.action}
            />
          </View>
        )}
        <Animated.View style={[styles.row, listRow.ruled, { transform: [{ translateX: offset }] }]}>
          {children}
          {isSwiped && (
            <Touchable
              label={`Hide actions for ${name}`}
              onPress={() => onSwiped(null)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  row: { flexGrow: 1, flexDirection: 'row' },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row', width: ACTIONS_WIDTH },
  action: { flexGrow: 1, borderRadius: 0, paddingHorizontal: 0 },
});
