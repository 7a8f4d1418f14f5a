import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import { colors, sizes } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useCoversControls, useTapGuard } from '../../hooks/useTapGuard';
import { isLinkUp } from '../../services/live/state';
import { ButtonRow } from './Button';
import { StopButton } from './StopButton';
import { AppText } from './AppText';

interface Props {
  title: string;
  detail?: string;
  /** An input between the words and the answers. */
  input?: ReactNode;
  onDismiss(): void;
  /** The answers. */
  children: ReactNode;
}

/** A dialog. It covers the screen's Stop, so it carries its own while a motor is connected. */
export function AppDialog({ title, detail, input, onDismiss, children }: Props) {
  const linkUp = useLive(isLinkUp);
  const takesTap = useTapGuard('Dismiss');
  useCoversControls();
  useEffect(() => {
    if (linkUp) Keyboard.dismiss();
  }, [linkUp]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {/* A stray tap outside must not throw away typed text. */}
          <Dialog
            visible
            dismissable={!input}
            dismissableBackButton
            onDismiss={() => takesTap() && onDismiss()}
            style={styles.dialog}
          >
            <View role="dialog" testID="dialog" aria-label={title} style={styles.frame}>
              {linkUp && <StopButton />}
              <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                <AppText variant="title" role="heading" aria-level={2}>
                  {title}
                </AppText>
                {detail ? <AppText>{detail}</AppText> : null}
                {input}
                <ButtonRow>{children}</ButtonRow>
              </ScrollView>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: sizes.corner,
    backgroundColor: colors.white,
  },
  frame: { flexShrink: 1, gap: 16, paddingHorizontal: 20, paddingBottom: 16 },
  content: { gap: 12 },
});
