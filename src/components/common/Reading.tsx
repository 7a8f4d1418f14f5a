import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useLive } from '../../hooks/useLive';
import type { ReadingChannel } from '../../motor/profile';
import { isCurrent, type LiveState } from '../../services/live/state';
import { AppText } from './AppText';

interface Props {
  /** The text to show. It renders again only when that text changes. */
  select(state: LiveState): string;
  variant?: 'number' | 'bigNumber' | 'strong';
  /** Where the value comes from, which decides when it goes grey. */
  channel: ReadingChannel;
  /** Keeps room for this many characters, so that a changing number never lays the screen out again. */
  room?: number;
  testID?: string;
}

function Value({ select, variant = 'number', channel, room, testID }: Props) {
  const text = useLive(select);
  const current = useLive((state) => isCurrent(state, channel));
  return (
    <AppText
      variant={variant}
      color={current ? colors.text : colors.outdated}
      testID={testID}
      style={room ? styles.inRoom : styles.value}
    >
      {text}
    </AppText>
  );
}

/** A value that the motor reported: black while it is current, grey once it is not. */
export function Reading(props: Props) {
  if (!props.room) return <Value {...props} />;
  return (
    <View>
      <AppText variant={props.variant} aria-hidden>
        {'\u00a0'.repeat(props.room)}
      </AppText>
      <Value {...props} />
    </View>
  );
}

/** Fades a gauge while its values are not current. */
export function Greyable({ channel, children }: { channel: ReadingChannel; children: ReactNode }) {
  const current = useLive((state) => isCurrent(state, channel));
  return <View style={!current && styles.faded}>{children}</View>;
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  // A little wider than its room, so that rounding never wraps the longest value.
  inRoom: { ...StyleSheet.absoluteFill, left: -8, textAlign: 'right' },
  faded: { opacity: 0.35 },
});
