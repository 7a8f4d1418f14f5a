import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../components/common/AppIcon';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import type { TabName } from '../constants/routes';
import { colors, sizes } from '../constants/theme';
import { TAB_ICONS } from './tabs';

/** Diagnostics is beside the Dashboard here, so the two share an entry. */
const ENTRIES: { tab: TabName; title: string }[] = [
  { tab: 'Dashboard', title: 'Dashboard\nDiagnostics' },
  { tab: 'Config', title: 'Config' },
];

export function SideNavigation({ state, navigation }: BottomTabBarProps) {
  return (
    <View role="tablist" style={styles.side} testID="side-navigation">
      {ENTRIES.map(({ tab, title }) => {
        const index = state.routeNames.indexOf(tab);
        const selected = index === state.index;
        const color = selected ? colors.tealText : colors.muted;
        return (
          <Touchable
            key={tab}
            role="tab"
            label={title.replace('\n', ' and ')}
            aria-selected={selected}
            // The navigator's listener does the rest, as it does for the phone's tabs.
            onPress={() =>
              navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true })
            }
            style={[styles.entry, selected && styles.selected]}
          >
            <AppIcon name={TAB_ICONS[tab]} color={color} size={28} />
            <AppText variant="strong" color={color} style={styles.title}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { gap: 6, padding: 6, borderRightWidth: 1, borderRightColor: colors.line, backgroundColor: colors.white },
  entry: { alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingVertical: 12, borderRadius: sizes.corner },
  selected: { backgroundColor: colors.tealTint },
  title: { fontSize: 13, textAlign: 'center' },
});
