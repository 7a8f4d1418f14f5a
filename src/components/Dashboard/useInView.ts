import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { sizes } from '../../constants/theme';

/** Reports whether a view is wholly in view, and clear of where toasts appear. Its parents must start at the top of the scrolled content. */
export function useInView(onChange: (inView: boolean) => void) {
  const known = useRef({ offset: 0, viewport: 0, top: 0, height: 0 });

  const update = (changes: Partial<typeof known.current>) => {
    const { offset, viewport, top, height } = Object.assign(known.current, changes);
    if (viewport > 0 && height > 0) onChange(top >= offset && top + height <= offset + viewport - sizes.toastZone);
  };

  return {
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
