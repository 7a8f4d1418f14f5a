import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../common/Button';
import { listRow } from '../common/listRow';

interface Props {
  name: string;
  /** The list owns this, so that only one row is open, and a recycled row cannot stay open for another motor. */
  isSwiped: boolean;
  onSwiped(isSwiped: boolean): void;
  onAction(kind: 'rename' | 'forget'): void;
  children: ReactNode;
}

/** Rename and Forget behind a row. */
export function SwipeActions({ name, isSwiped, onSwiped, onAction, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => (isSwiped ? swipeable.current?.close : undefined), [isSwiped]);

  const act = (kind: 'rename' | 'forget') => {
    onSwiped(false);
    onAction(kind);
  };
  // The library measures this view as a swipe starts, so it is always there. A screen reader must not find its buttons.
  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <>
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
        </>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => onSwiped(true)}
      onSwipeableClose={() => onSwiped(false)}
      containerStyle={styles.cell}
      childrenContainerStyle={[styles.cell, listRow.ruled]}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  actions: { flexDirection: 'row', width: 220 },
  action: { flexGrow: 1, borderRadius: 0, paddingHorizontal: 0 },
});
