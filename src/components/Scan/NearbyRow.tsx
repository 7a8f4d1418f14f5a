import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../constants/theme';
import { useServices } from '../../context/services';
import { withUnit } from '../../motor/wording/format';
import { fullerName, nameOrId, shortId } from '../../services/devices/names';
import type { DeviceRecord } from '../../services/devices/records';
import type { NearbyMotor } from '../../services/scan/sightings';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { MOTOR_ICON } from '../common/IconBadge';
import { listRow } from '../common/listRow';
import { Touchable } from '../common/Touchable';
import { SignalBars } from '../MotorList/SignalBars';

interface Props {
  id: string;
  record: DeviceRecord | undefined;
  isCramped: boolean;
  onChoose(id: string, name: string): void;
}

/** An iOS id is a 36-character UUID, of which the end is enough. */
const shownId = (id: string) => (id.length > 17 ? `…${id.slice(-12)}` : id);

const BLANK = '\u00a0';

function describe({ id, name: advertised, firmware, rssi, silent }: NearbyMotor, record: DeviceRecord | undefined) {
  const name = nameOrId(id, fullerName(record?.advertisedName ?? null, advertised));
  const saved = record && (record.nickname === name ? 'Saved' : `Saved as ${record.nickname}`);
  const tags = [firmware && `Firmware ${firmware}`, saved].filter(Boolean).join(' · ');
  return {
    name,
    idLine: `ID: ${shownId(id)}`,
    tags: tags || BLANK,
    ink: silent ? colors.outdated : colors.text,
    label: [name, `ID ending ${shortId(id)}`, tags, silent && 'silent'].filter(Boolean).join(', '),
    hint: silent ? undefined : `Signal ${withUnit(rssi, 'dBm')}`,
  };
}

/** The name and tag often come after the first advertisement. Each has its line from the start, so that no row moves. */
export const NearbyRow = memo(function NearbyRow({ id, record, isCramped, onChoose }: Props) {
  const motor = useStore(useServices().scanner.store, ({ nearby }) => nearby.get(id));
  if (!motor) return null;
  const { name, idLine, tags, ink, label, hint } = describe(motor, record);
  // Very large text has to wrap to be read at all.
  const lines = isCramped ? 2 : 1;

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      testID={`nearby-${id}`}
      onPress={() => onChoose(id, name)}
      style={[listRow.cell, listRow.row, listRow.ruled, styles.row]}
    >
      {!isCramped && <AppIcon name={MOTOR_ICON} color={ink} size={28} />}
      <View style={listRow.words}>
        <AppText variant="strong" color={ink} numberOfLines={lines} ellipsizeMode={isCramped ? 'tail' : 'middle'}>
          {name}
        </AppText>
        <AppText variant="note">{idLine}</AppText>
      </View>
      <SignalBars rssi={motor.rssi} silent={motor.silent} />
      {!isCramped && <AppIcon name="chevron-right" color={ink} />}
      <AppText
        variant="note"
        color={record ? colors.tealText : colors.muted}
        numberOfLines={lines}
        style={[styles.tags, !isCramped && styles.pastIcon]}
      >
        {tags}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', rowGap: 2, columnGap: 10, paddingRight: 8 },
  tags: { width: '100%' },
  pastIcon: { paddingLeft: 38 },
});
