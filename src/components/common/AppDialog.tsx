import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useIsCramped, useLayout } from '../../hooks/useWidth';
import { AlertSpeech } from './Announcement';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { DialogLayer } from './DialogLayer';
import { StopButton } from './StopButton';

interface Props {
  title: string;
  /** A paragraph, or several. */
  detail?: string | readonly string[];
  /** An input between the words and the answers. */
  input?: ReactNode;
  /** Gives each answer a line of its own, where the screen is tall enough. */
  stacked?: boolean;
  onDismiss(): void;
  /** The answers. */
  children: ReactNode;
}

/**
 * A dialog. It covers the screen's Stop, so on a motor's screens it carries its own. A question has at most 25 words and
 * three answers, and whoever asks it keeps its words as they were when it opened.
 */
export function AppDialog({ title, detail = [], input, stacked, onDismiss, children }: Props) {
  // Stop stays when the link drops, so that the answers never shift under a finger.
  const hasStop = useLive((state) => state.deviceId !== null);
  const isShort = useLayout() === 'sideTabs';
  const isCramped = useIsCramped();
  useEffect(() => {
    if (hasStop) Keyboard.dismiss();
  }, [hasStop]);

  const heading = (
    <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
      {title}
    </AppText>
  );
  const answers =
    stacked && !isShort ? <View style={styles.stack}>{children}</View> : <ButtonRow>{children}</ButtonRow>;
  // Large text or a keyboard leaves too little room for anything to be pinned but Stop.
  const areAnswersPinned = !isCramped && !input;
  return (
    // A stray tap outside must not throw away typed text.
    <DialogLayer closesOnTapOutside={!input} onDismiss={onDismiss}>
      <View role="dialog" testID="dialog" aria-label={title} style={[styles.dialog, isShort && styles.wide]}>
        {hasStop && (
          <View style={!isCramped && styles.head}>
            {!isCramped && heading}
            <StopButton isInDialog />
          </View>
        )}
        <ScrollView contentContainerStyle={styles.scrolled} keyboardShouldPersistTaps="handled">
          {(!hasStop || isCramped) && heading}
          {[detail].flat().map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
          {input}
          {!areAnswersPinned && answers}
        </ScrollView>
        {areAnswersPinned && answers}
        <AlertSpeech text={title} />
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    gap: 12,
    padding: 16,
    borderRadius: sizes.corner,
    backgroundColor: colors.white,
  },
  wide: { maxWidth: 760 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  title: { flexShrink: 1 },
  scrolled: { gap: 12 },
  stack: { gap: 6 },
});
