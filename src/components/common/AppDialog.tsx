import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useCoversControls, useTapGuard } from '../../hooks/useTapGuard';
import { useIsCramped, useLayout } from '../../hooks/useWidth';
import { isLinkUp } from '../../services/live/state';
import { AlertSpeech } from './Announcement';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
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

/** A dialog. It covers the screen's Stop, so it carries its own while a motor is connected. */
export function AppDialog({ title, detail = [], input, stacked, onDismiss, children }: Props) {
  const linkUp = useLive(isLinkUp);
  const isShort = useLayout() === 'sideTabs';
  const isCramped = useIsCramped();
  const takesTap = useTapGuard('Dismiss');
  useCoversControls();
  useEffect(() => {
    if (linkUp) Keyboard.dismiss();
  }, [linkUp]);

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
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            // A stray tap outside must not throw away typed text.
            dismissable={!input}
            dismissableBackButton
            onDismiss={() => takesTap() && onDismiss()}
            contentContainerStyle={[styles.dialog, isShort && styles.wide]}
          >
            <View role="dialog" testID="dialog" aria-label={title} style={styles.content}>
              {linkUp && (
                <View style={!isCramped && styles.head}>
                  {!isCramped && heading}
                  <StopButton />
                </View>
              )}
              <ScrollView contentContainerStyle={styles.scrolled} keyboardShouldPersistTaps="handled">
                {(!linkUp || isCramped) && heading}
                {[detail].flat().map((paragraph) => (
                  <AppText key={paragraph}>{paragraph}</AppText>
                ))}
                {input}
                {!areAnswersPinned && answers}
              </ScrollView>
              {areAnswersPinned && answers}
              <AlertSpeech text={title} />
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    maxHeight: '94%',
    borderRadius: sizes.corner,
    backgroundColor: colors.white,
  },
  wide: { maxWidth: 760 },
  content: { flexShrink: 1, gap: 12, padding: 16 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  title: { flexShrink: 1 },
  scrolled: { gap: 12 },
  stack: { gap: 6 },
});
