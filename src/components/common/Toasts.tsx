import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { useShownNotices, type Shown } from '../../hooks/useShownNotices';
import { useLayout } from '../../hooks/useWidth';
import { distinctNames, nameOrId } from '../../services/devices/names';
import type { Notice } from '../../services/notices';
import { toastSpace } from '../../services/toastSpace';
import { AlertSpeech } from './Announcement';
import { AppText } from './AppText';

const GAP = 8;
/** Clears the Device list's Add button. */
const ABOVE_LISTS = sizes.target + 2 * sizes.gutter;

/** The name of a motor other than the one on screen, which the header names already. */
function useOtherMotorName(deviceId: string | undefined): string | null {
  const isOpen = useLive((state) => state.deviceId === deviceId);
  const records = useStore(useServices().devices.store, (state) => state.records);
  return deviceId === undefined || isOpen ? null : nameOrId(deviceId, distinctNames(records).get(deviceId));
}

// The library's own layout cuts each text to one line. A motor's words can be any length, so these stop at three.
function Card({ notice: { title, detail, tone, deviceId, command } }: { notice: Notice }) {
  const name = useOtherMotorName(deviceId);
  const heading = name ? `${name}: ${title}` : title;
  // It is not spoken again when leaving its motor adds the name.
  const [spoken] = useState(`${heading}. ${detail}`);
  const edge = command === 'stop' ? colors.red : tone === 'good' ? colors.green : colors.amber;
  return (
    <View role="alert" style={[styles.card, { borderLeftColor: edge }]}>
      <AppText variant="strong" color={colors.white}>
        {heading}
      </AppText>
      <AppText variant="note" color={colors.white} numberOfLines={3}>
        {detail}
      </AppText>
      <AlertSpeech text={spoken} />
    </View>
  );
}

function Cards({ shown }: { shown: readonly Shown[] }) {
  useEffect(() => () => toastSpace.setState({ toast: 0 }), []);
  return (
    <View
      testID="toast"
      onLayout={({ nativeEvent }) => toastSpace.setState({ toast: nativeEvent.layout.height + GAP })}
      style={styles.cards}
    >
      {shown.map((notice) => (
        <Card key={notice.key} notice={notice} />
      ))}
    </View>
  );
}

const config: ToastConfig = { notices: ({ props, isVisible }) => isVisible && <Cards shown={props.shown} /> };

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
  const { shown, dismiss } = useShownNotices();
  useEffect(() => {
    if (shown.length === 0) return;
    Toast.show({ type: 'notices', props: { shown }, onHide: () => shown.forEach(dismiss) });
  }, [shown, dismiss]);
  const hasAny = shown.length > 0;
  useEffect(() => (hasAny ? () => Toast.hide() : undefined), [hasAny]);

  return (
    <Layer>
      <Toast config={config} position="bottom" bottomOffset={GAP} avoidKeyboard={false} autoHide={false} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  // A hidden toast waits below the layer, where it would make a browser's page scroll.
  layer: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  rightSide: { left: '56%' },
  cards: { width: '94%', maxWidth: 440, gap: GAP },
  card: {
    gap: 2,
    padding: 12,
    borderRadius: sizes.corner,
    borderLeftWidth: 6,
    backgroundColor: colors.slate,
  },
});
