import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '../../constants/theme';
import type { LastVisit } from '../../services/devices/lastVisits';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';

/** A motor that was seen shut is the quietest, so that the others stand out in a long list. */
const LOOKS: Record<LastVisit['kind'], { icon: IconName; tone: Tone }> = {
  closed: { icon: 'check', tone: 'plain' },
  open: { icon: 'window-open-variant', tone: 'active' },
  moving: { icon: 'swap-vertical', tone: 'active' },
  unknown: { icon: 'help', tone: 'active' },
  trouble: { icon: 'alert-octagon-outline', tone: 'danger' },
};

interface Props {
  visit: LastVisit;
  time: string;
  style: StyleProp<ViewStyle>;
}

/** What this phone last saw of a motor, and when. */
export function LastVisitLine({ visit: { kind, words }, time, style }: Props) {
  const { icon, tone } = LOOKS[kind];
  const { ink, tint } = tones[tone];
  return (
    <View testID="last-visit" style={[styles.line, style]}>
      <View style={[styles.tag, { backgroundColor: tint }]}>
        <AppIcon name={icon} color={ink} size={16} />
        <AppText variant={kind === 'trouble' ? 'strong' : 'note'} color={ink} style={styles.words}>
          {words}
        </AppText>
      </View>
      <AppText variant="note">{time}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 6,
  },
  words: { flexShrink: 1, fontSize: 14 },
});
