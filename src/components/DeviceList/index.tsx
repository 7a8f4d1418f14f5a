import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useScan } from '../../hooks/useScan';
import { useShownStore } from '../../hooks/useShownStore';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconBadge, MOTOR_ICON } from '../common/IconBadge';
import { page } from '../common/page';
import { Obstacle } from '../MotorList/Obstacle';
import { SavedRows } from './SavedRows';
import { StorageTrouble } from './StorageTrouble';

interface Props {
  onChoose(id: string, name: string): void;
  onAdd(): void;
}

const PANE_WIDTH = 300;
const EMPTY_WORDS = { loading: 'Reading the saved motors.', fine: 'No devices yet. Add a motor nearby.' };

/** Notices come below or beside the rows, so that none of them moves a row. Add device is always there. */
export function DeviceList({ onChoose, onAdd }: Props) {
  const { records, condition } = useShownStore(useServices().devices.store, (state) => state);
  const { width, fontScale } = useWindowDimensions();
  useScan('presence', records.length > 0);

  const add = <Button title="Add device" look="filled" icon="plus" onPress={onAdd} style={page.gutter} />;
  if (records.length === 0) {
    return (
      <ScrollView contentContainerStyle={page.column}>
        <StorageTrouble />
        {condition === 'fine' || condition === 'loading' ? (
          <EmptyState icon={MOTOR_ICON} text={EMPTY_WORDS[condition]}>
            {add}
          </EmptyState>
        ) : (
          add
        )}
      </ScrollView>
    );
  }

  const hasPane = width / fontScale >= sizes.wide;
  return (
    <View style={[page.fill, hasPane && styles.beside]}>
      <View style={page.fill}>
        <SavedRows records={records} width={width / fontScale - (hasPane ? PANE_WIDTH : 0)} onChoose={onChoose} />
      </View>
      <View style={hasPane ? [styles.pane, { width: PANE_WIDTH * fontScale }] : styles.foot}>
        <ScrollView>
          <Obstacle kind="presence" />
          <StorageTrouble />
          {hasPane && (
            <View style={styles.guide}>
              <IconBadge size={72} />
              <AppText variant="title">Choose a motor</AppText>
              <AppText variant="note" style={styles.centred}>
                A green dot means that it is in range. Sort to bring the one beside you to the top.
              </AppText>
            </View>
          )}
        </ScrollView>
        {add}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  foot: { maxHeight: '55%' },
  pane: { borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.band },
  guide: {
    alignItems: 'center',
    gap: 10,
    margin: sizes.gutter,
    padding: 20,
    borderRadius: sizes.corner,
    backgroundColor: colors.white,
  },
  centred: { textAlign: 'center' },
});
