import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, sizes, tones } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useLive } from '../../hooks/useLive';
import { useIsCramped } from '../../hooks/useWidth';
import { IconBadge } from '../common/IconBadge';
import { StopButton } from '../common/StopButton';
import { AppText } from '../common/AppText';
import { conditionOf } from './connectionWords';

/** The motor's name and the state of the link. Its Stop is at the top, where no keyboard or toast reaches. */
export function DeviceBanner({ fallbackName, showStop }: { fallbackName: string; showStop: boolean }) {
  const id = useLive((state) => state.deviceId);
  const nickname = useStore(useServices().devices.store, ({ records }) => records.find((it) => it.id === id)?.nickname);
  const { words, tone } = useLive(conditionOf);
  const cramped = useIsCramped();
  const { ink, tint } = tones[tone];

  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      {!cramped && <IconBadge size={48} />}
      <View style={styles.words}>
        <AppText variant="title" numberOfLines={2} testID="device-name">
          {nickname ?? fallbackName}
        </AppText>
        <AppText variant={tone === 'plain' ? 'note' : 'strong'} color={ink} testID="connection-state">
          {words}
        </AppText>
      </View>
      {showStop && <StopButton style={styles.stop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.motionTarget + 9,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  words: { flex: 1 },
  stop: { minWidth: 104, maxWidth: '36%' },
});
