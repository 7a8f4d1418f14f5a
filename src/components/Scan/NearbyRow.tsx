import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useIsCramped } from '../../hooks/useWidth';
import { nameOrId, shortId } from '../../services/devices/names';
import { MOTOR_ICON } from '../common/IconBadge';
import { AppIcon } from '../common/AppIcon';
import { listRow } from '../common/listRow';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { SignalBars } from './SignalBars';

interface Props {
  id: string;
  onChoose(id: string, name: string): void;
}

/** An iOS id is a 36-character UUID, of which the end is enough. */
const shownId = (id: string) => (id.length > 17 ? `…${id.slice(-12)}` : id);

export const NearbyRow = memo(function NearbyRow({ id, onChoose }: Props) {
  const { scanner, devices } = useServices();
  const motor = useStore(scanner.store, (state) => state.nearby.get(id));
  const nickname = useStore(devices.store, (state) => state.records.find((record) => record.id === id)?.nickname);
  const cramped = useIsCramped();
  if (!motor) return null;

  const name = nameOrId(id, motor.name);
  const saved = nickname && (nickname === name ? 'Saved' : `Saved as ${nickname}`);
  const tags = [motor.firmware && `Firmware ${motor.firmware}`, saved].filter(Boolean).join(' · ');
  const ink = motor.silent ? colors.outdated : colors.text;

  return (
    <Touchable
      label={[name, `ID ending ${shortId(id)}`, tags, motor.silent && 'silent'].filter(Boolean).join(', ')}
      testID={`nearby-${id}`}
      onPress={() => onChoose(id, name)}
      style={[listRow.row, listRow.ruled, styles.row]}
    >
      {!cramped && <AppIcon name={MOTOR_ICON} color={ink} size={28} />}
      <View style={listRow.words}>
        <AppText variant="strong" color={ink} numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="note">ID: {shownId(id)}</AppText>
        {/* The line is there from the start, so that a tag arriving later moves no row. */}
        <AppText variant="note" color={saved ? colors.tealText : colors.muted}>
          {tags || ' '}
        </AppText>
      </View>
      <SignalBars rssi={motor.silent ? null : motor.rssi} silent={motor.silent} />
      {!cramped && <AppIcon name="chevron-right" color={ink} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingRight: 8 } });
