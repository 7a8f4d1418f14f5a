import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { IncrementalMount } from '../common/IncrementalMount';
import { FaultList } from './FaultList';
import { LinkSection } from './LinkSection';
import { LiveGauges } from './LiveGauges';
import { LiveTrace } from './LiveTrace';
import { LoadProfiles } from './LoadProfiles';
import { CounterRows, InputRows } from './PlainReadings';
import { RunList } from './RunList';

/** @param showFaults a new value brings the fault list, which is first, into view */
export const Diagnostics = memo(function Diagnostics({
  showFaults,
}: {
  showFaults?: number;
  besideDashboard?: boolean;
}) {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0 }), [showFaults]);

  return (
    <ScrollView ref={scroll} style={page.grey} contentContainerStyle={page.scrollEnd} testID="diagnostics">
      <ErrorBoundary>
        <FaultList />
      </ErrorBoundary>
      <IncrementalMount>
        <Section title="Current and position">
          <LiveGauges />
        </Section>
        <ErrorBoundary>
          <LiveTrace />
        </ErrorBoundary>
        <Section title="Current along the travel">
          <LoadProfiles />
        </Section>
        <ErrorBoundary>
          <RunList />
        </ErrorBoundary>
        <Section title="Wired inputs">
          <InputRows />
        </Section>
        <Section title="Counters">
          <CounterRows />
        </Section>
        <ErrorBoundary>
          <LinkSection />
        </ErrorBoundary>
      </IncrementalMount>
    </ScrollView>
  );
});
