import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The full-width grey head of a section. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.band}>
      <AppText variant="strong" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

/** A white box on grey. An error inside it stays inside it. */
export function Box({ testID, children }: { testID?: string; children: ReactNode }) {
  return (
    <View style={styles.box} testID={testID}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <>
      <SectionHeader {...header} />
      <Box>{children}</Box>
    </>
  );
}

/** Label left, value right; the value drops to its own line when both do not fit. */
export function Row({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
    paddingLeft: 16,
    backgroundColor: colors.band,
  },
  title: { paddingVertical: 8, paddingRight: 16, flexShrink: 1 },
  box: {
    gap: 10,
    marginHorizontal: sizes.gutter,
    marginBottom: 8,
    padding: 14,
    borderRadius: sizes.corner,
    backgroundColor: colors.white,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 12 },
  label: { flexShrink: 1 },
});
