import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useDraftState } from '../../hooks/useDrafts';
import { useMotorFacts } from '../../hooks/useMotorFacts';
import { saveWarning } from '../../motor/wording/startWords';
import { autoOnWarning } from '../../motor/wording/summary';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Section } from '../common/Section';
import { Thermostat } from '../Thermostat';
import { MotionButtons } from './MotionButtons';
import { MotionState } from './MotionState';
import { Readings } from './Readings';
import { ScheduleTile } from './ScheduleTile';
import { Summary } from './Summary';
import { useInView } from './useInView';

interface Props {
  onShowFaults(): void;
  onButtonsInView(inView: boolean): void;
}

/** All that comes and goes is below the motion buttons or beside them, so that Stop never shifts. */
export function Dashboard({ onShowFaults, onButtonsInView }: Props) {
  const { inView, scrollProps, onTargetLayout } = useInView(onButtonsInView);
  const facts = useMotorFacts();
  const changes = useDraftState((drafts) => drafts.thermostat.edits);
  const thermostatCaution = saveWarning({ kind: 'thermostat', changes }, facts);
  return (
    <View style={page.grey}>
      <ScrollView contentContainerStyle={page.scrollEnd} {...scrollProps}>
        <View style={styles.firstScreen}>
          <View style={styles.column}>
            <ErrorBoundary>
              <MotionState />
            </ErrorBoundary>
            <MotionButtons autoOnWarning={autoOnWarning(facts)} showsStop={inView} onStopLayout={onTargetLayout} />
          </View>
          <View style={styles.column}>
            <ErrorBoundary>
              <Summary facts={facts} onShowFaults={onShowFaults} />
              <ReadProblemNotice channel="status" subject="motor's state" />
              <Readings />
              <ReadProblemNotice channel="environment" subject="temperature and battery" />
            </ErrorBoundary>
          </View>
        </View>
        <View style={page.column}>
          <Section title="Thermostat">
            <Thermostat caution={thermostatCaution} />
          </Section>
          <ErrorBoundary>
            <ScheduleTile facts={facts} />
          </ErrorBoundary>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The two columns stand side by side where both fit, as on a phone in landscape.
  firstScreen: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingHorizontal: sizes.gutter,
    paddingBottom: sizes.gutter,
    backgroundColor: colors.white,
  },
  column: { flexBasis: 270, flexGrow: 1, flexShrink: 1, gap: 10, paddingTop: 10 },
});
