import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useCurrentMa } from '../../hooks/useCurrentMa';
import { useLive } from '../../hooks/useLive';
import { useLayout } from '../../hooks/useWidth';
import { hasBlockingFault } from '../../motor/rules/motorFacts';
import { milliamps, percent } from '../../motor/wording/format';
import { isReady } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { page } from '../common/page';
import { Reading } from '../common/Reading';
import { Box, Row } from '../common/Section';
import { DisabledReason, OpenCloseButtons } from '../Dashboard/OpenCloseButtons';

const FIGURE = { variant: 'bigNumber', channel: 'status', room: 8 } as const;

function Current() {
  const currentMa = useCurrentMa();
  return <Reading {...FIGURE} testID="current-value" select={() => milliamps(currentMa)} />;
}

function Position() {
  return <Reading {...FIGURE} testID="diagnostics-position" select={(it) => percent(it.status?.positionPct)} />;
}

function Figures() {
  return (
    <View style={styles.figures}>
      {Object.entries({ 'Motor current': <Current />, Position: <Position /> }).map(([label, reading]) => (
        <View key={label} style={styles.figure}>
          <AppText variant="note">{label}</AppText>
          {reading}
        </View>
      ))}
    </View>
  );
}

function Controls() {
  const isSideways = useLayout() === 'sideTabs';
  // A fault that blocks the buttons is listed just below them.
  const isFaultListed = useLive((state) => isReady(state) && (state.unreadableFaults > 0 || hasBlockingFault(state)));
  return (
    <>
      <View style={[styles.stack, isSideways && styles.sideways]}>
        <View style={isSideways && page.fill}>
          <OpenCloseButtons />
        </View>
        <View style={isSideways && page.fill}>
          <Figures />
        </View>
      </View>
      {!isFaultListed && <DisabledReason testID="diagnostics-disabled-reason" />}
    </>
  );
}

/** What it takes to make a run and to watch it. It heads the page, so that nothing can move the buttons. */
export function RunControls({ besideDashboard }: { besideDashboard: boolean }) {
  return (
    <View style={styles.top}>
      <Box>
        {besideDashboard ? (
          <Row label="Motor current">
            <Current />
          </Row>
        ) : (
          <Controls />
        )}
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: sizes.gutter, marginBottom: -8 },
  stack: { gap: 10 },
  sideways: { flexDirection: 'row' },
  figures: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 10 },
  figure: {
    flexGrow: 1,
    minWidth: '47%',
    alignItems: 'flex-end',
    paddingHorizontal: 10,
    paddingTop: 6,
    borderRadius: sizes.corner,
    backgroundColor: colors.band,
  },
});
