import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useStore } from 'zustand';

import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import type { PageRow } from './pageRows';

/** A row of which only the head shows is not in view. */
const IN_VIEW = { minimumViewTime: 0, itemVisiblePercentThreshold: 25 };
/** A wanted row is left where it is if this much of the page lies below its top. */
const ROOM_FOR_WANTED_ROW = 360;

/**
 * Keeps the page's place in the visit's store, and scrolls to a row when one is wanted.
 * Its component must not be wrapped in `memo`, where React 19.2 never updates an effect event.
 */
export function usePlace(rows: readonly PageRow[]) {
  const view = useDiagnosticsView();
  const list = useRef<FlashListRef<PageRow>>(null);
  const [isLoaded, setLoaded] = useState(false);
  const wantedRowKey = useStore(view, (state) => state.wantedRowKey);
  const navigation = useNavigation();

  const scrollTo = useEffectEvent(async (rowKey: string, offset: number) => {
    const index = rows.findIndex(({ key }) => key === rowKey);
    if (index < 0) return;
    // Scrolls are animated by default, and then every point on the way would be kept as the place.
    await list.current?.scrollToIndex({ index, viewOffset: offset, animated: false });
    // The list stops short of its footer, and cannot know that a row has just grown.
    const top = list.current?.getLayout(index)?.y;
    if (top !== undefined) list.current?.scrollToOffset({ offset: top + offset, animated: false });
  });

  const isInReach = useEffectEvent((rowKey: string) => {
    const top = list.current?.getLayout(rows.findIndex(({ key }) => key === rowKey))?.y;
    if (!list.current || top === undefined) return false;
    const fromTop = top - list.current.getAbsoluteLastScrollOffset();
    return fromTop >= 0 && fromTop + ROOM_FOR_WANTED_ROW <= list.current.getWindowSize().height;
  });

  useEffect(() => {
    const { place, wantedRowKey: wanted } = view.getState();
    if (isLoaded && place && !wanted) void scrollTo(place.rowKey, place.offset);
  }, [isLoaded, view]);

  useEffect(() => {
    if (!isLoaded || !wantedRowKey) return;
    const show = () => {
      view.setState({ wantedRowKey: null });
      if (!isInReach(wantedRowKey)) void scrollTo(wantedRowKey, 0);
    };
    return navigation.isFocused() ? show() : navigation.addListener('focus', show);
  }, [isLoaded, navigation, view, wantedRowKey]);

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    // A scroll can be reported after the page was hidden or removed, when it measures as empty.
    if (layoutMeasurement.height === 0) return;
    const topOf = (index: number) => list.current?.getLayout(index)?.y ?? Infinity;
    const index = rows.findLastIndex((_, each) => topOf(each) <= contentOffset.y);
    const row = contentOffset.y > 0 ? rows[index] : undefined;
    view.setState({ place: row ? { rowKey: row.key, offset: contentOffset.y - topOf(index) } : null });
  };
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<PageRow>[] }) =>
      view.setState({ isTraceInView: viewableItems.some(({ item }) => item?.kind === 'trace') }),
    [view],
  );
  const onLoad = useCallback(() => setLoaded(true), []);

  return { isLoaded, listProps: { ref: list, onScroll, onLoad, onViewableItemsChanged, viewabilityConfig: IN_VIEW } };
}
