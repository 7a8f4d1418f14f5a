import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { usePosition } from '../../hooks/usePosition';
import { percent } from '../../motor/wording/format';
import { AppText } from './AppText';
import { Greyable } from './Reading';

/** Short enough that the bar never shows a position much older than the number beside it. */
const GLIDE_MS = 120;

function Fill() {
  const positionPct = usePosition();
  return (
    <View
      role="progressbar"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={positionPct === null ? undefined : Math.round(positionPct)}
      aria-valuetext={positionPct === null ? 'Not known' : undefined}
      // An empty track means closed, so a position that is not known has only an outline.
      style={[styles.track, positionPct === null && styles.unknown]}
    >
      {positionPct !== null && (
        <Animated.View
          style={{
            flex: 1,
            backgroundColor: colors.teal,
            // Sliding the fill into view needs no new layout.
            transform: [{ translateX: `${positionPct - 100}%` }],
            transitionProperty: 'transform',
            transitionDuration: GLIDE_MS,
            transitionTimingFunction: 'linear',
          }}
        />
      )}
    </View>
  );
}

/** The reported position on the full travel, with the opening limit marked. */
export function PositionBar() {
  const limitPct = useLive((state) => state.config?.maxOpenPct ?? 100);
  return (
    <View>
      <Greyable channel="status">
        <Fill />
        {limitPct < 100 && <View style={[styles.limit, { left: `${limitPct}%` }]} />}
      </Greyable>
      <View style={styles.ends}>
        <AppText variant="note">Closed</AppText>
        {limitPct < 100 ? (
          <AppText variant="note" color={colors.red}>
            Limit {percent(limitPct)}
          </AppText>
        ) : (
          <AppText variant="note">Fully open</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 14, borderRadius: 7, overflow: 'hidden', backgroundColor: colors.line },
  unknown: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: 'transparent' },
  limit: { position: 'absolute', top: -4, bottom: -4, width: 3, marginLeft: -1.5, backgroundColor: colors.red },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
});
