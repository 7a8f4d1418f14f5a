import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { celsius, DASH, percent } from '../../motor/wording/format';
import { ambientOf, type LiveState } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { Reading } from '../common/Reading';

const CHARGING_WORDS = { charging: 'Charging', idle: 'Not charging', full: 'Full' };

function ambientText(state: LiveState): string {
  if (!state.environment) return DASH;
  const ambientC = ambientOf(state);
  return ambientC === null ? 'No reading' : celsius(ambientC);
}

const batteryText = ({ environment }: LiveState) => percent(environment?.batteryPct);
const chargingText = ({ environment }: LiveState) =>
  environment?.charging ? CHARGING_WORDS[environment.charging] : DASH;

/** Temperature and battery, side by side. */
export function Readings() {
  return (
    <View style={styles.tiles}>
      <View style={styles.tile}>
        <View style={styles.heading}>
          <AppText variant="note">Temperature</AppText>
        </View>
        <Reading channel="environment" variant="bigNumber" testID="ambient-value" select={ambientText} />
      </View>
      <View style={styles.tile}>
        <View style={styles.heading}>
          <AppText variant="note">Battery</AppText>
          <Reading channel="environment" variant="strong" testID="charging-value" select={chargingText} />
        </View>
        <Reading channel="environment" variant="bigNumber" testID="battery-value" select={batteryText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    paddingHorizontal: 10,
    paddingTop: 8,
    paddingBottom: 4,
    borderRadius: sizes.corner,
    backgroundColor: colors.band,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    minHeight: 22,
  },
});
