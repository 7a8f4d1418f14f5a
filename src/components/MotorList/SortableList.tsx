import { Fragment, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import type { ScanKind } from '../../services/scan/Scanner';
import { Announcement } from '../common/Announcement';
import { Button } from '../common/Button';
import { page } from '../common/page';
import { SectionHeader } from '../common/Section';
import { useLineHeights } from './useLineHeights';
import { useNearestFirst } from './useNearestFirst';

interface Props extends Pick<FlatListProps<unknown>, 'ListFooterComponent' | 'onScroll' | 'onRefresh' | 'refreshing'> {
  title: string;
  ids: readonly string[];
  kind: ScanKind;
  columns: number;
  /** Places that no motor fills yet are drawn with a null id, until there are this many rows. */
  leastRows?: number;
  renderRow(id: string | null): ReactNode;
}

/** About a phone's screenful. The rest follow a few at a time, so that no task is long. */
const FIRST_ROWS = 8;
const ROWS_PER_BATCH = 4;
const FRAME_MS = 16;

/** Rows that stand side by side. */
type Line = readonly (string | null)[];

/** The list's own columns would build a line anew when its second motor arrives. */
function toLines(ids: readonly string[], columns: number, leastRows: number): Line[] {
  const length = Math.max(ids.length, Math.ceil(leastRows / columns) * columns);
  const places = Array.from({ length }, (_, at) => ids[at] ?? null);
  return Array.from({ length: Math.ceil(length / columns) }, (_, at) => places.slice(at * columns, (at + 1) * columns));
}

/** Keyed by place, so that a skeleton keeps its views as it turns into a motor, and so does a row in a sort. */
const keyOfLine = (_line: Line, index: number) => String(index);

/** The rows of Scan or the Device list, under a band with their count and the sort control. */
export function SortableList({ title, ids, kind, columns, leastRows = 0, renderRow, ...listProps }: Props) {
  const list = useRef<FlatList<Line>>(null);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const { orderedIds, isSorted, isListening, sort } = useNearestFirst(ids, kind, toTop);
  const { setLineHeight, getItemLayout } = useLineHeights();
  const renderLine = ({ item, index }: { item: Line; index: number }) => (
    <View style={styles.line} onLayout={({ nativeEvent }) => setLineHeight(index, nativeEvent.layout.height)}>
      {item.map((id, column) => (
        <Fragment key={column}>{renderRow(id)}</Fragment>
      ))}
    </View>
  );

  const sortButton = (
    <Button
      title={isSorted ? 'Nearest first' : 'Sort'}
      label="Sort nearest first"
      icon={isSorted ? 'refresh' : 'sort-ascending'}
      busy={isListening}
      onPress={sort}
    />
  );
  return (
    <>
      <SectionHeader title={title} action={sortButton} />
      <Announcement text={isSorted && !isListening ? 'Sorted nearest first' : ''} />
      <View style={[page.fill, isListening && styles.aboutToMove]}>
        {/* FlashList measures and renders several times over before it shows its first rows. */}
        <FlatList
          {...listProps}
          ref={list}
          data={toLines(orderedIds, columns, leastRows)}
          getItemLayout={getItemLayout}
          keyExtractor={keyOfLine}
          renderItem={renderLine}
          initialNumToRender={Math.ceil(FIRST_ROWS / columns)}
          maxToRenderPerBatch={Math.ceil(ROWS_PER_BATCH / columns)}
          updateCellsBatchingPeriod={FRAME_MS}
          windowSize={3}
          testID="motor-list"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  aboutToMove: { opacity: 0.4, pointerEvents: 'none' },
});
