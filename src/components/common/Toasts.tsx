import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { isLinkUp } from '../../services/live/state';
import { AppText } from './AppText';

const SHOWN_MS = 5_000;
const ABOVE_TABS = 68;

// The library's own layout cuts each text to one line. A motor's words can be any length, so these stop at three.
const config: ToastConfig = {
  error: ({ text1, text2, isVisible }) =>
    isVisible && (
      <View role="alert" testID="toast" style={styles.toast}>
        <AppText variant="strong" color={colors.white}>
          {text1}
        </AppText>
        <AppText variant="note" color={colors.white} numberOfLines={3}>
          {text2}
        </AppText>
      </View>
    ),
};

/** Shows notices at the foot of the screen, away from Stop. */
export function Toasts() {
  const { notices } = useServices();
  const { bottom } = useSafeAreaInsets();
  const linkUp = useLive(isLinkUp);

  useEffect(
    () =>
      notices.on(({ title, detail }) => {
        Toast.show({ type: 'error', text1: title, text2: detail });
        AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
      }),
    [notices],
  );
  // The connection-lost panel appears in the same place, with newer news.
  useEffect(() => (linkUp ? () => Toast.hide() : undefined), [linkUp]);

  return (
    <View style={styles.layer}>
      <Toast config={config} position="bottom" bottomOffset={bottom + ABOVE_TABS} visibilityTime={SHOWN_MS} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast waits below the screen, where it would make a browser's page scroll.
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    width: '92%',
    maxWidth: 440,
    gap: 2,
    padding: 12,
    borderRadius: sizes.corner,
    borderLeftWidth: 6,
    borderLeftColor: colors.amber,
    backgroundColor: colors.slate,
  },
});
