import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { withUnit } from '../../motor/format';
import { AppText } from '../common/AppText';

/** The signal, in dBm, at which each bar lights. */
const STEPS = [-100, -85, -72, -60];
const BARS = STEPS.map((_, index) => `M${index * 7 + 2.5} 20v-${(index + 1) * 5}`);

export function SignalBars({ rssi, silent }: { rssi: number | null; silent: boolean }) {
  const lit = STEPS.filter((step) => rssi !== null && rssi >= step).length;
  return (
    <View style={styles.signal}>
      <Svg width={26} height={20}>
        <Path d={BARS.join('')} stroke={colors.line} strokeWidth={5} />
        <Path d={BARS.slice(0, lit).join('')} stroke={colors.text} strokeWidth={5} />
      </Svg>
      <AppText variant="code">{silent ? 'Silent' : withUnit(rssi, 'dBm')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ signal: { alignItems: 'center', gap: 2 } });
