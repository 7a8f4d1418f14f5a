import { memo } from 'react';
import { ScrollView } from 'react-native';

import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { IncrementalMount } from '../common/IncrementalMount';
import { Thermostat } from '../Thermostat';
import { BatteryTile } from './BatteryTile';
import { FaultBanner } from './FaultBanner';
import { MotionButtons } from './MotionButtons';
import { MotionState } from './MotionState';
import { ScheduleTile } from './ScheduleTile';
import { useInView } from './useInView';

interface Props {
  onShowFaults(): void;
  /** Told whether the motion buttons are in plain view. When they are not, Stop has to be shown elsewhere. */
  onButtonsInView(inView: boolean): void;
}

export const Dashboard = memo(function Dashboard({ onShowFaults, onButtonsInView }: Props) {
  const { scrollProps, onTargetLayout } = useInView(onButtonsInView);
  return (
    <ScrollView style={page.grey} contentContainerStyle={page.scrollEnd} {...scrollProps}>
      <ErrorBoundary>
        <MotionState />
      </ErrorBoundary>
      <MotionButtons onLayout={onTargetLayout} />
      <IncrementalMount>
        <ErrorBoundary>
          <FaultBanner onPress={onShowFaults} />
        </ErrorBoundary>
        <Section title="Temperature">
          <Thermostat />
        </Section>
        <ErrorBoundary>
          <ScheduleTile />
        </ErrorBoundary>
        <Section title="Battery">
          <BatteryTile />
        </Section>
      </IncrementalMount>
    </ScrollView>
  );
});
