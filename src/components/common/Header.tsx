import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../../constants/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The red bar at the top of every screen. */
export function Header({ onBack, children }: { onBack?(): void; children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {onBack && (
        <Touchable label="Back" onPress={onBack} style={styles.back}>
          <AppIcon name="chevron-left" color={colors.white} size={32} />
        </Touchable>
      )}
      {children}
    </View>
  );
}

/** A header with only a title: on the left on the first screen, and centred after it. */
export function TitleHeader({ title, onBack }: { title: string; onBack?(): void }) {
  return (
    <Header onBack={onBack}>
      <AppText
        variant="title"
        role="heading"
        aria-level={1}
        color={colors.white}
        style={[styles.title, onBack && styles.centred]}
      >
        {title}
      </AppText>
    </Header>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.red },
  back: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1, padding: 16, fontSize: 20 },
  centred: { marginRight: sizes.target, textAlign: 'center' },
});
