import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, sizes, tones } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import { useMotorName } from '../../hooks/useMotorName';
import { useStopPlace } from '../../hooks/useStopPlace';
import { useIsCramped, useLayout } from '../../hooks/useWidth';
import { AppDialog } from '../common/AppDialog';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { StopButton } from '../common/StopButton';
import { Touchable } from '../common/Touchable';
import { conditionOf } from './connectionWords';

/**
 * One line, so that the bar keeps its height, unless large text needs more. A long name is cut before the short id
 * that tells it from a namesake.
 */
function Name({ name, shortId }: { name: string; shortId: string }) {
  const isCramped = useIsCramped();
  const suffix = name.endsWith(` (${shortId})`) ? `\u00a0(${shortId})` : '';
  return (
    <View accessible role="heading" aria-level={1} testID="device-name" style={!isCramped && styles.name}>
      <AppText variant="title" color={colors.white} numberOfLines={isCramped ? 2 : 1} style={styles.shrinks}>
        {name.slice(0, name.length - suffix.length)}
      </AppText>
      {suffix ? (
        <AppText variant="title" color={colors.white}>
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
}

/** Trouble gets a tag of its own colour, since the bar is red whatever happens. */
function ConnectionState() {
  const { words, tone } = useLive(conditionOf);
  const { ink, tint } = tones[tone];
  const isPlain = tone === 'plain';
  return (
    <AppText
      variant={isPlain ? 'note' : 'strong'}
      color={isPlain ? colors.white : ink}
      testID="connection-state"
      style={!isPlain && [styles.tag, { backgroundColor: tint }]}
    >
      {words}
    </AppText>
  );
}

interface Props {
  fallbackName: string;
  onBack(): void;
}

/** The motor's name and the state of the link. Its Stop is at the top, where no keyboard or toast reaches. */
export const MotorHeader = memo(function MotorHeader({ fallbackName, onBack }: Props) {
  const { name, id, shortId, firmware } = useMotorName(fallbackName);
  // There is always one Stop in view: the Dashboard's own, or failing that this one.
  const showsStop = useStore(useStopPlace(), (place) => !place.isDashboardShown || !place.isInViewOnDashboard);
  const hasRoomForBoth = useLayout() !== 'bottomTabs';
  const [showsAbout, setShowsAbout] = useState(false);
  const closeAbout = () => setShowsAbout(false);

  return (
    <Header onBack={onBack}>
      <View style={styles.words}>
        <Name name={name} shortId={shortId} />
        <ConnectionState />
      </View>
      {(hasRoomForBoth || !showsStop) && (
        <Touchable label="About this motor" onPress={() => setShowsAbout(true)} style={styles.about}>
          <AppIcon name="information-outline" color={colors.white} size={26} />
        </Touchable>
      )}
      {showsStop && <StopButton look="onRed" style={styles.stop} />}
      {showsAbout && (
        <AppDialog
          title={name}
          detail={[`Firmware ${firmware ?? 'not advertised'}`, `ID: ${id}`]}
          onDismiss={closeAbout}
        >
          <Button title="Done" onPress={closeAbout} />
        </AppDialog>
      )}
    </Header>
  );
});

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', gap: 2, minHeight: sizes.motionTarget + 12, paddingVertical: 4 },
  name: { flexDirection: 'row' },
  shrinks: { flexShrink: 1 },
  tag: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 6, borderRadius: 4, fontSize: 14 },
  about: { width: 56, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  stop: {
    minWidth: 104,
    maxWidth: '36%',
    marginVertical: 4,
    marginLeft: 6,
    marginRight: sizes.gutter,
  },
});
