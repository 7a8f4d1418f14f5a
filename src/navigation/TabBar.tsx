import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '../components/common/AppIcon';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import type { TabName } from '../constants/routes';
import { colors, sizes } from '../constants/theme';
import type { Layout } from '../hooks/useWidth';

const ICONS: Record<TabName, IconName> = {
  Dashboard: 'view-dashboard-outline',
  Diagnostics: 'chart-line',
  Config: 'tune-variant',
};

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props {
  layout: Layout;
  current: TabName;
  onChoose(tab: TabName): void;
}

interface TabProps extends Omit<Props, 'current'> {
  tab: TabName;
  isSelected: boolean;
}

const Tab = memo(function Tab({ tab, layout, isSelected, onChoose }: TabProps) {
  const color = isSelected ? colors.tealText : colors.muted;
  return (
    <Touchable
      role={TAB_ROLE}
      label={layout === 'twoPanes' && tab === 'Dashboard' ? 'Dashboard and Diagnostics' : tab}
      aria-selected={isSelected}
      onPress={() => onChoose(tab)}
      style={[styles.tab, layout === 'bottomTabs' ? styles.inRow : styles.inColumn, isSelected && styles.selected]}
    >
      <AppIcon name={ICONS[tab]} color={color} />
      {/* Three labels cannot grow in a phone's width. Both systems' own tab bars keep theirs fixed too. */}
      <AppText variant="strong" color={color} allowFontScaling={false} style={styles.label}>
        {tab}
      </AppText>
    </Touchable>
  );
});

/** The tabs at the foot of an upright phone, and the side navigation everywhere else. */
export function TabBar({ layout, current, onChoose }: Props) {
  const tabs: TabName[] = layout === 'twoPanes' ? ['Dashboard', 'Config'] : ['Dashboard', 'Diagnostics', 'Config'];
  const isSide = layout !== 'bottomTabs';
  return (
    <View role="tablist" style={isSide ? styles.side : styles.bottom} testID={isSide ? 'side-navigation' : undefined}>
      {tabs.map((tab) => (
        <Tab key={tab} tab={tab} layout={layout} isSelected={tab === current} onChoose={onChoose} />
      ))}
    </View>
  );
}

const bar = { gap: 4, padding: 4, borderColor: colors.line, backgroundColor: colors.white };

const styles = StyleSheet.create({
  bottom: { ...bar, flexDirection: 'row', borderTopWidth: 1 },
  side: { ...bar, width: 92, borderRightWidth: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: sizes.corner },
  inRow: { flex: 1 },
  inColumn: { flexBasis: 72, flexShrink: 1 },
  selected: { backgroundColor: colors.tealTint },
  label: { fontSize: 13 },
});
