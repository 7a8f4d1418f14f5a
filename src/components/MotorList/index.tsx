import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanKind } from '../../services/scan/Scanner';
import { Announcement } from '../common/Announcement';
import { Button } from '../common/Button';
import { page } from '../common/page';
import { SectionHeader } from '../common/Section';
import { useNearestFirst } from './useNearestFirst';

interface Props extends Omit<FlashListProps<string>, 'data'> {
  title: string;
  ids: readonly string[];
  kind: ScanKind;
  /** The room for rows, in points at the usual text size. */
  width: number;
}

const NARROWEST_COLUMN = 400;
const idAsKey = (id: string) => id;
/** The list would otherwise scroll after the top row when a sort moves it. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** The rows of Scan or the Device list, under a band with their count and the sort control. */
export function MotorList({ title, ids, kind, width, ...listProps }: Props) {
  const list = useRef<FlashListRef<string>>(null);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const { orderedIds, isSorted, isListening, sort } = useNearestFirst(ids, kind, toTop);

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
      <View style={[page.fill, isListening && styles.aboutToMove]} testID="motor-rows">
        <FlashList
          ref={list}
          data={orderedIds}
          keyExtractor={idAsKey}
          numColumns={Math.max(1, Math.floor(width / NARROWEST_COLUMN))}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          {...listProps}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ aboutToMove: { opacity: 0.4, pointerEvents: 'none' } });
