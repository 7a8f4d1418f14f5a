import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Button } from '../common/Button';
import { listRow } from '../common/listRow';

interface Props {
  name: string;
  rowRef: RefObject<SwipeableMethods | null>;
  /** The one row of the list that is open. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onAction(kind: 'rename' | 'forget'): void;
  children: ReactNode;
}

/** Rename and Forget behind a row. */
export function SwipeActions({ name, rowRef, openRowRef, onAction, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  // The list hands a row's views to another motor after a sort or a scroll, and it must not arrive open.
  useEffect(() => (isOpen ? rowRef.current?.close : undefined), [isOpen, name, rowRef]);

  // These two depend on no motor, since the library copies its gestures to the UI thread whenever one changes.
  const opening = () => {
    if (openRowRef.current !== rowRef.current) openRowRef.current?.close();
    openRowRef.current = rowRef.current;
    setIsOpen(true);
  };
  const closed = () => {
    if (openRowRef.current === rowRef.current) openRowRef.current = null;
    setIsOpen(false);
  };

  const action = (kind: 'rename' | 'forget', title: string, look: 'filled' | 'danger') => (
    <Button
      title={title}
      label={`${title} ${name}`}
      look={look}
      onPress={() => {
        rowRef.current?.close();
        onAction(kind);
      }}
      style={styles.action}
    />
  );
  // The library measures this view as a swipe starts, so it is always there. A screen reader must not find its buttons.
  const renderActions = () => (
    <View style={styles.actions}>
      {isOpen && action('rename', 'Rename', 'filled')}
      {isOpen && action('forget', 'Forget', 'danger')}
    </View>
  );
  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={opening}
      onSwipeableClose={closed}
      containerStyle={listRow.cell}
      childrenContainerStyle={listRow.cell}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', width: 220 },
  action: { flexGrow: 1, borderRadius: 0, paddingHorizontal: 0 },
});
