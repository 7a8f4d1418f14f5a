import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanKind } from '../../services/scan/Scanner';
import { Announcement } from '../common/Announcement';
import { Button } from '../common/Button';
import { page } from '../common/page';
import { SectionHeader } from '../common/Section';
import { useNearestFirst } from './useNearestFirst';

interface Props {
  title: string;
  ids: readonly string[];
  kind: ScanKind;
  onSorted(): void;
  children(orderedIds: readonly string[]): ReactNode;
}

/** The rows of Scan or the Device list, under a band with their count and the sort control. */
export function SortableList({ title, ids, kind, onSorted, children }: Props) {
  const { orderedIds, isSorted, isListening, sort } = useNearestFirst(ids, kind, onSorted);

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
      <View style={[page.fill, isListening && styles.aboutToMove]}>{children(orderedIds)}</View>
    </>
  );
}

const styles = StyleSheet.create({ aboutToMove: { opacity: 0.4, pointerEvents: 'none' } });
