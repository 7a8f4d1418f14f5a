import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useToastCover } from '../../hooks/useToastCover';

/**
 * Whether a view is wholly in view and clear of any toast. Its parents must start at the top of the scrolled content.
 * Its component must not be wrapped in `memo`, where React 19.2 never updates an effect event.
 */
export function useInView(onChange: (inView: boolean) => void) {
  const toastCover = useToastCover();
  const measured = useRef({ offset: 0, viewport: 0, top: 0, height: 0 });
  const [inView, setInView] = useState(true);

  const update = (changes: Partial<typeof measured.current>) => {
    const { offset, viewport, top, height } = Object.assign(measured.current, changes);
    // A hidden tab measures as empty.
    if (viewport === 0 || height === 0) return;
    const isClear = top >= offset && top + height <= offset + viewport - toastCover;
    setInView(isClear);
    onChange(isClear);
  };
  const recheck = useEffectEvent(() => update({}));
  useEffect(() => recheck(), [toastCover]);

  return {
    inView,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        update({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => update({ viewport: nativeEvent.layout.height }),
    },
    onTargetLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      update({ top: layout.y, height: layout.height }),
  };
}
