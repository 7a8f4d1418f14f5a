import { memo } from 'react';
import { ScrollView } from 'react-native';

import { Contained } from '../common/Contained';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { Staged } from '../common/Staged';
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
      <Contained>
        <MotionState />
      </Contained>
      <MotionButtons onLayout={onTargetLayout} />
      <Staged>
        <Contained>
          <FaultBanner onPress={onShowFaults} />
        </Contained>
        <Section title="Temperature">
          <Thermostat />
        </Section>
        <Contained>
          <ScheduleTile />
        </Contained>
        <Section title="Battery">
          <BatteryTile />
        </Section>
      </Staged>
    </ScrollView>
  );
});
