import { use, useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { CoverScreensContext } from '../../context/dialogs';
import { useCoversControls, useTapGuard } from '../../hooks/useTapGuard';
import { page } from './page';

interface Props {
  closesOnTapOutside: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * Dims the screens and centres its child over them, clear of the keyboard and the system's bars. Paper's Modal cannot
 * do this on iOS, where it divides the size of its content between two views.
 */
export function DialogLayer({ closesOnTapOutside, onDismiss, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const coverScreens = use(CoverScreensContext);
  useLayoutEffect(() => coverScreens(), [coverScreens]);
  useCoversControls();
  const takesTap = useTapGuard('Dismiss');

  const onBackButton = useEffectEvent(() => {
    if (takesTap()) onDismiss();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBackButton());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View aria-modal={Platform.OS === 'ios' || undefined} onAccessibilityEscape={onDismiss} style={page.fill}>
        <Pressable
          role="button"
          aria-label="Close modal"
          importantForAccessibility="no"
          disabled={!closesOnTapOutside}
          onPress={() => takesTap() && onDismiss()}
          style={styles.backdrop}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
          <View style={[styles.centre, { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 12, pointerEvents: 'box-none' },
});
