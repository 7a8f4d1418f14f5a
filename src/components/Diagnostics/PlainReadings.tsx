import { COUNTERS } from '../../motor/wording/counterWords';
import { DASH } from '../../motor/wording/format';
import { Reading } from '../common/Reading';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Row } from '../common/Section';

const INPUTS = [
  ['Open input', 'inputOpen'],
  ['Close input', 'inputClose'],
] as const;

const activity = (active: boolean | null | undefined) => (active == null ? DASH : active ? 'Active' : 'Inactive');

export function InputRows() {
  return INPUTS.map(([label, key]) => (
    <Row key={key} label={label}>
      <Reading variant="strong" channel="status" testID={key} select={({ status }) => activity(status?.[key])} />
    </Row>
  ));
}

export function CounterRows() {
  return (
    <>
      <ReadProblemNotice channel="counters" subject="counters" />
      {COUNTERS.map(([label, key, format]) => (
        <Row key={key} label={label}>
          <Reading channel="counters" testID={key} select={({ counters }) => format(counters?.[key])} />
        </Row>
      ))}
    </>
  );
}
