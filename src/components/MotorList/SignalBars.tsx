import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { withUnit } from '../../motor/wording/format';
import { AppText } from '../common/AppText';

/** The signal, in dBm, at which each bar lights. */
const STEPS = [-100, -85, -72, -60];
const BARS = STEPS.map((_, index) => `M${index * 7 + 2.5} 20v-${(index + 1) * 5}`);

/** Fixed, so that the words beside it never wrap anew as the signal comes and goes. */
export const SIGNAL_WIDTH = 60;

const Bars = memo(function Bars({ lit }: { lit: number }) {
  return (
    <Svg width={26} height={20}>
      {lit > 0 && <Path d={BARS.slice(0, lit).join('')} stroke={colors.text} strokeWidth={5} />}
      {lit < BARS.length && <Path d={BARS.slice(lit).join('')} stroke={colors.line} strokeWidth={5} />}
    </Svg>
  );
});

export function SignalBars({ rssi, silent = false }: { rssi: number | null; silent?: boolean }) {
  const words = silent ? 'Silent' : withUnit(rssi, 'dBm');
  return (
    <View style={styles.signal} testID="signal">
      <Bars lit={STEPS.filter((step) => !silent && (rssi ?? -Infinity) >= step).length} />
      <AppText variant="code" allowFontScaling={false}>
        {words}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ signal: { width: SIGNAL_WIDTH, alignItems: 'center', gap: 2 } });
