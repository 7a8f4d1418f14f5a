import { Platform, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, tones, type Tone } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { usePositionDisagrees } from '../../hooks/usePosition';
import type { MotorState } from '../../motor/protocol/messages';
import { DASH } from '../../motor/wording/format';
import { isCurrent, isLinkUp } from '../../services/live/state';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';

const LOOKS: Record<MotorState, { icon: IconName; tone: Tone }> = {
  opening: { icon: 'arrow-up-bold', tone: 'active' },
  closing: { icon: 'arrow-down-bold', tone: 'active' },
  open: { icon: 'window-open-variant', tone: 'plain' },
  closed: { icon: 'window-closed-variant', tone: 'plain' },
  stopped: { icon: 'pause', tone: 'plain' },
  fault: { icon: 'alert-octagon', tone: 'danger' },
  unknown: { icon: 'help', tone: 'warning' },
};

const FADE = { transitionProperty: 'backgroundColor', transitionDuration: 250 } as const;

/** The state that the motor last reported, never the last tap. */
export function StatusChip() {
  const state = useLive(({ status }) => status?.state);
  const stale = useLive((live) => isLinkUp(live) && live.status !== null && !isCurrent(live, 'status'));
  const current = useLive((live) => isCurrent(live, 'status'));
  const disagrees = usePositionDisagrees();
  const look = state && LOOKS[state];
  const tone = disagrees && state !== 'fault' ? 'warning' : (look?.tone ?? 'plain');
  const { ink, tint } = current ? tones[tone] : { ink: colors.outdated, tint: colors.band };

  return (
    <Animated.View style={[styles.chip, FADE, { backgroundColor: tint }]}>
      {look && <AppIcon name={look.icon} color={ink} size={20} />}
      <AppText
        variant="title"
        color={ink}
        testID="status-chip"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.word}
      >
        {state ?? DASH}
      </AppText>
      {stale && (
        <AppText color={ink} numberOfLines={1} style={styles.shrinks}>
          (stale)
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    // A browser cannot shrink large text to fit, so there the chip may use the room kept for the position's third digit.
    marginRight: Platform.select({ web: -32, default: 0 }),
    borderRadius: 18,
  },
  shrinks: { flexShrink: 1 },
  word: { flexShrink: 1, textTransform: 'capitalize' },
});
