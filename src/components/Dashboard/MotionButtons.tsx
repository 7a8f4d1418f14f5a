import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { StopButton } from '../common/StopButton';
import { AutoSwitch } from './AutoSwitch';
import { motionRow, OpenCloseButtons } from './OpenCloseButtons';

/** A browser would still tab to a button that is merely transparent. */
const UNSEEN = Platform.select<object>({ web: { visibility: 'hidden' }, default: { opacity: 0 } });

interface Props {
  autoOnWarning: string | null;
  /** False while the header shows a Stop instead. This one keeps its place, and a press already begun on it counts. */
  showsStop: boolean;
  onStopLayout: ViewProps['onLayout'];
}

export function MotionButtons({ autoOnWarning, showsStop, onStopLayout }: Props) {
  return (
    <>
      <OpenCloseButtons />
      <View style={motionRow.row} onLayout={onStopLayout}>
        <View aria-hidden={!showsStop} style={[styles.half, !showsStop && UNSEEN]}>
          <StopButton style={styles.stop} />
        </View>
        <View style={styles.half}>
          <AutoSwitch warning={autoOnWarning} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, flexDirection: 'row' },
  stop: { flex: 1 },
});
