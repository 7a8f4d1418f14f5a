import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useSampled } from '../../hooks/useSampled';
import type { ScanPhase } from '../../services/scan/Scanner';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const WORDS: Record<ScanPhase['kind'], string> = {
  idle: 'Starting Bluetooth',
  starting: 'Starting Bluetooth',
  scanning: 'Scanning',
  delayed: 'Scan starts in',
  done: 'Scan finished',
  explainLocation: 'Not scanning',
  blocked: 'Not scanning',
};

function Countdown({ untilMs }: { untilMs: number }) {
  const seconds = useSampled((nowMs) => Math.max(0, Math.ceil((untilMs - nowMs) / 1000)), 250);
  return <AppText variant="number">{seconds} s</AppText>;
}

export function ScanPill() {
  const { scanner } = useServices();
  const phase = useStore(scanner.store, (state) => state.phase);
  return (
    <View style={styles.pill}>
      <View style={styles.state} testID="scan-state">
        {phase.kind === 'scanning' ? (
          <ActivityIndicator color={colors.teal} size={24} aria-hidden />
        ) : (
          <AppIcon name="bluetooth" color={colors.muted} />
        )}
        <AppText style={styles.words}>{WORDS[phase.kind]}</AppText>
        {'untilMs' in phase && <Countdown key={phase.untilMs} untilMs={phase.untilMs} />}
      </View>
      <Button title="Rescan" onPress={() => scanner.rescan()} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: sizes.gutter,
    paddingVertical: 4,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: 28,
    backgroundColor: colors.band,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: 8, flexShrink: 1 },
  words: { flexShrink: 1 },
});
