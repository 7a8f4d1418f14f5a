import { DASH, seconds, withUnit } from '../../motor/format';
import { Reading } from '../common/Reading';
import { Row } from '../common/Section';
import { ReadProblemNotice } from '../common/ReadProblemNotice';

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

const plain = (value: number | null | undefined) => withUnit(value, '');

const COUNTERS = [
  ['Total cycles', 'totalCycles', plain],
  ['Open cycles', 'openCycles', plain],
  ['Close cycles', 'closeCycles', plain],
  ['Last operation', 'lastOpDurationS', seconds],
  ['Total run time', 'totalRunS', (value: number | null | undefined) => withUnit(value, 's')],
] as const;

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
