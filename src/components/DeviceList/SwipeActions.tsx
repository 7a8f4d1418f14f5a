import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../common/Button';

interface Props {
  recordId: string;
  name: string;
  onAction(kind: 'rename' | 'forget'): void;
  /** Told when the row is swiped, since the end of a swipe must not count as a tap on it. */
  children(swiped: boolean): ReactNode;
}

/** Rename and Forget behind a row. */
export function SwipeActions({ recordId, name, onAction, children }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === recordId;

  // The list reuses a row for another motor as it scrolls, which must not arrive swiped open.
  useEffect(() => {
    if (swipedId !== null && !swiped) swipeable.current?.reset();
  }, [swipedId, swiped]);

  const act = (kind: 'rename' | 'forget') => {
    swipeable.current?.close();
    onAction(kind);
  };
  const actions = () => (
    <View style={styles.actions}>
      {swiped && (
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
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={actions}
      onSwipeableOpenStartDrag={() => setSwipedId(recordId)}
      onSwipeableClose={() => setSwipedId(null)}
    >
      {children(swiped)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', width: 220 },
  action: { flexGrow: 1, borderRadius: 0, paddingHorizontal: 0 },
});
