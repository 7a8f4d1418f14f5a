import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Contained } from '../common/Contained';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { Staged } from '../common/Staged';
import { FaultList } from './FaultList';
import { LinkSection } from './LinkSection';
import { LiveGauges } from './LiveGauges';
import { LiveTrace } from './LiveTrace';
import { LoadProfiles } from './LoadProfiles';
import { CounterRows, InputRows } from './PlainReadings';
import { RunList } from './RunList';

/** @param showFaults a new value brings the fault list, which is first, into view */
export const Diagnostics = memo(function Diagnostics({ showFaults }: { showFaults?: number }) {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0 }), [showFaults]);

  return (
    <ScrollView ref={scroll} style={page.grey} contentContainerStyle={page.scrollEnd} testID="diagnostics">
      <Contained>
        <FaultList />
      </Contained>
      <Staged>
        <Section title="Current and position">
          <LiveGauges />
        </Section>
        <Contained>
          <LiveTrace />
        </Contained>
        <Section title="Current along the travel">
          <LoadProfiles />
        </Section>
        <Contained>
          <RunList />
        </Contained>
        <Section title="Wired inputs">
          <InputRows />
        </Section>
        <Section title="Counters">
          <CounterRows />
        </Section>
        <Contained>
          <LinkSection />
        </Contained>
      </Staged>
    </ScrollView>
  );
});
