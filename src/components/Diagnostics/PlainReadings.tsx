import { COUNTERS } from '../../motor/wording/counterWords';
import { DASH } from '../../motor/wording/format';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { Reading } from '../common/Reading';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Row, Section } from '../common/Section';
import { LinkSection } from './LinkSection';

const INPUTS = [
  ['Open input', 'inputOpen'],
  ['Close input', 'inputClose'],
] as const;

const activity = (active: boolean | null | undefined) => (active == null ? DASH : active ? 'Active' : 'Inactive');

/** The foot of the page. */
export function PlainReadings() {
  return (
    <>
      <Section title="Wired inputs">
        {INPUTS.map(([label, key]) => (
          <Row key={key} label={label}>
            <Reading variant="strong" channel="status" testID={key} select={({ status }) => activity(status?.[key])} />
          </Row>
        ))}
      </Section>
      <Section title="Counters">
        <ReadProblemNotice channel="counters" subject="counters" />
        {COUNTERS.map(([label, key, format]) => (
          <Row key={key} label={label}>
            <Reading channel="counters" testID={key} select={({ counters }) => format(counters?.[key])} />
          </Row>
        ))}
      </Section>
      <ErrorBoundary>
        <LinkSection />
      </ErrorBoundary>
    </>
  );
}
