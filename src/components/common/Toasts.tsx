import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { toastSpace } from '../../hooks/useToastSpace';
import { useLayout } from '../../hooks/useWidth';
import { isLinkUp } from '../../services/live/state';
import { TIME_LIMITS } from '../../services/timeLimits';
import { AppText } from './AppText';

const GAP = 8;
/** Clears the Device list's Add button. */
const ABOVE_LISTS = sizes.target + 2 * sizes.gutter;

// The library's own layout cuts each text to one line. A motor's words can be any length, so these stop at three.
function Card({ title, detail, edge }: { title?: string; detail?: string; edge: string }) {
  useEffect(() => () => toastSpace.setState({ toast: 0 }), []);
  return (
    <View
      role="alert"
      testID="toast"
      onLayout={({ nativeEvent }) => toastSpace.setState({ toast: nativeEvent.layout.height + GAP })}
      style={[styles.card, { borderLeftColor: edge }]}
    >
      <AppText variant="strong" color={colors.white}>
        {title}
      </AppText>
      <AppText variant="note" color={colors.white} numberOfLines={3}>
        {detail}
      </AppText>
    </View>
  );
}

const config: ToastConfig = {
  error: ({ text1, text2, isVisible }) => isVisible && <Card title={text1} detail={text2} edge={colors.amber} />,
  success: ({ text1, text2, isVisible }) => isVisible && <Card title={text1} detail={text2} edge={colors.green} />,
};

/** Ends above the keyboard and above whatever is pinned to the foot of the screen. */
function Layer({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isWide = useLayout() !== 'bottomTabs';
  // The library itself avoids only the keyboard of iOS.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = useStore(
    toastSpace,
    ({ frame, pane }) => Math.max(keyboard, frame ?? insets.bottom + ABOVE_LISTS) + (pane ?? 0),
  );
  return (
    <View testID="toast-layer" style={[styles.layer, isWide && styles.rightSide, { bottom, right: insets.right }]}>
      {children}
    </View>
  );
}

/** Shows and speaks notices, at the foot of the screen, away from Stop. */
export function Toasts() {
  const { notices } = useServices();
  const linkUp = useLive(isLinkUp);
  const isSaveResult = useRef(false);

  useEffect(
    () =>
      notices.on(({ title, detail, tone }) => {
        isSaveResult.current = tone !== undefined;
        Toast.show({ type: tone === 'good' ? 'success' : 'error', text1: title, text2: detail });
        AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
      }),
    [notices],
  );
  // A lost link outdates what was said of a command, but not what became of a save.
  useEffect(() => {
    if (!linkUp) return;
    return () => {
      if (!isSaveResult.current) Toast.hide();
    };
  }, [linkUp]);

  return (
    <Layer>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={GAP}
        avoidKeyboard={false}
        visibilityTime={TIME_LIMITS.toast}
      />
    </Layer>
  );
}

const styles = StyleSheet.create({
  // A hidden toast waits below the layer, where it would make a browser's page scroll.
  layer: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  rightSide: { left: '56%' },
  card: {
    width: '94%',
    maxWidth: 440,
    gap: 2,
    padding: 12,
    borderRadius: sizes.corner,
    borderLeftWidth: 6,
    backgroundColor: colors.slate,
  },
});
