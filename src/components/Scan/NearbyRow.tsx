import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useStoreWhileShown } from '../../hooks/useStoreWhileShown';
import { withUnit } from '../../motor/format';
import { fullerName, nameOrId, shortId } from '../../services/devices/names';
import type { DeviceRecord } from '../../services/devices/records';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { MOTOR_ICON } from '../common/IconBadge';
import { listRow } from '../common/listRow';
import { Touchable } from '../common/Touchable';
import { SignalBars } from '../MotorList/SignalBars';

interface Props {
  id: string;
  record: DeviceRecord | undefined;
  /** How many rows stand side by side. */
  columns: number;
  isCramped: boolean;
  onChoose(id: string, name: string): void;
}

/** An iOS id is a 36-character UUID, of which the end is enough. */
const shownId = (id: string) => (id.length > 17 ? `…${id.slice(-12)}` : id);

/** The name and tag often arrive after the row does. Each has its line from the start, so that no row below moves. */
export const NearbyRow = memo(function NearbyRow({ id, record, columns, isCramped, onChoose }: Props) {
  const motor = useStoreWhileShown(useServices().scanner.store, (state) => state.nearby.get(id));
  if (!motor) return null;

  const name = nameOrId(id, fullerName(record?.advertisedName ?? null, motor.name));
  const saved = record && (record.nickname === name ? 'Saved' : `Saved as ${record.nickname}`);
  const tags = [motor.firmware && `Firmware ${motor.firmware}`, saved].filter(Boolean).join(' · ');
  const ink = motor.silent ? colors.outdated : colors.text;
  // Very large text has to wrap to be read at all.
  const lines = isCramped ? 2 : 1;

  return (
    <Touchable
      label={[name, `ID ending ${shortId(id)}`, tags, motor.silent && 'silent'].filter(Boolean).join(', ')}
      accessibilityHint={motor.silent ? undefined : `Signal ${withUnit(motor.rssi, 'dBm')}`}
      testID={`nearby-${id}`}
      onPress={() => onChoose(id, name)}
      style={[listRow.row, listRow.ruled, styles.row, { width: `${100 / columns}%` }]}
    >
      {!isCramped && <AppIcon name={MOTOR_ICON} color={ink} size={28} />}
      <View style={listRow.words}>
        <AppText variant="strong" color={ink} numberOfLines={lines} ellipsizeMode={isCramped ? 'tail' : 'middle'}>
          {name}
        </AppText>
        <AppText variant="note">ID: {shownId(id)}</AppText>
      </View>
      <SignalBars rssi={motor.rssi} silent={motor.silent} />
      {!isCramped && <AppIcon name="chevron-right" color={ink} />}
      <AppText
        variant="note"
        color={saved ? colors.tealText : colors.muted}
        numberOfLines={lines}
        style={[styles.tags, !isCramped && styles.pastIcon]}
      >
        {tags || '\u00a0'}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', rowGap: 2, columnGap: 10, paddingRight: 8 },
  tags: { width: '100%' },
  pastIcon: { paddingLeft: 38 },
});
