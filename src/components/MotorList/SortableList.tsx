import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { isObstructed } from '../../services/scan/Scanner';
import { Announcement } from '../common/Announcement';
import { Button } from '../common/Button';
import { page } from '../common/page';
import { SectionHeader } from '../common/Section';
import { useNearestFirst } from './useNearestFirst';

interface Props extends Pick<FlashListProps<string>, 'ListFooterComponent' | 'onScroll' | 'onRefresh' | 'refreshing'> {
  /** The band's words, before the count of rows. */
  title: string;
  ids: readonly string[];
  columns: number;
  renderRow(id: string, index: number): ReactElement | null;
}

/** About a row. More makes a long task just after launch. */
const DRAW_AHEAD_PT = 100;
/** The list would otherwise follow its top row down as a sort moves it. */
const STAY_PUT = { disabled: true };

/** The rows of Scan or the Device list, under a band with their count and the sort control. */
export function SortableList({ title, ids, columns, renderRow, ...listProps }: Props) {
  const cannotListen = useStore(useServices().scanner.store, isObstructed);
  const list = useRef<FlashListRef<string>>(null);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const { orderedIds, isSorted, isListening, hasJustMoved, sort, sortNow } = useNearestFirst(ids, toTop);

  const sortButton = isListening ? (
    <Button title="Listening" label="Stop listening and sort" busy onPress={sortNow} />
  ) : (
    <Button
      title={isSorted ? 'Nearest first' : 'Sort'}
      label="Sort nearest first"
      icon={isSorted ? 'refresh' : 'sort-ascending'}
      disabled={ids.length === 0 || cannotListen}
      onPress={sort}
    />
  );
  return (
    <>
      <SectionHeader title={`${title}: ${ids.length}`} action={sortButton} />
      <Announcement text={isSorted && !isListening ? 'Sorted nearest first' : ''} />
      <View style={[page.fill, hasJustMoved && styles.justMoved]}>
        <FlashList
          {...listProps}
          ref={list}
          data={orderedIds}
          numColumns={columns}
          drawDistance={DRAW_AHEAD_PT}
          renderItem={({ item, index }) => renderRow(item, index)}
          maintainVisibleContentPosition={STAY_PUT}
          testID="motor-list"
        />
      </View>
    </>
  );
}

// A finger that was on its way to one row must not open the motor that has taken its place.
const styles = StyleSheet.create({ justMoved: { opacity: 0.4, pointerEvents: 'none' } });
