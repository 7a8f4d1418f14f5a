import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useHistory } from '../../hooks/useHistory';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { describeFault } from '../../motor/profile';
import type { Fault } from '../../motor/protocol/messages';
import { formatZoned, phoneTime } from '../../motor/protocol/zonedTime';
import { UNREADABLE_FAULT } from '../../motor/wording/faultWords';
import { DASH } from '../../motor/wording/format';
import { timePattern } from '../../motor/wording/timeOfDay';
import { cameBack, faultCount } from '../../services/faultStanding';
import { hasReadProblem, isAcknowledging, isCurrent, isReady, isStillPresent, offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Callout } from '../common/Callout';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Box, SectionHeader } from '../common/Section';
import { useAskFirst } from '../common/useAskFirst';

function RefreshButton() {
  const actions = useMotorActions();
  const ready = useLive(isReady);
  const busy = useLive((state) => state.refreshing);
  return <Button title="Refresh" icon="refresh" disabled={!ready} busy={busy} onPress={() => actions.refresh()} />;
}

/** The head of the list, with whatever the motor sent that cannot be a row of it. */
export function FaultsHeader() {
  const count = useLive(faultCount);
  const unreadable = useLive((state) => state.unreadableFaults);
  const cause = useLive((state) => state.unreadValues.faults);
  const hasProblem = useLive((state) => hasReadProblem(state, 'faults'));
  return (
    <>
      <SectionHeader title={`Active faults: ${count ?? DASH}`} action={<RefreshButton />} />
      {unreadable > 0 ? (
        <Box testID="fault-unreadable">
          <AppText variant="strong" color={colors.red}>
            {unreadable > 1 ? `${UNREADABLE_FAULT} (${unreadable})` : UNREADABLE_FAULT}
          </AppText>
          <AppText>It cannot be acknowledged from here. Ask the maker.</AppText>
          {cause ? <AppText variant="note">{cause}</AppText> : null}
        </Box>
      ) : (
        hasProblem && (
          <Box>
            <ReadProblemNotice channel="faults" subject="faults" />
          </Box>
        )
      )}
    </>
  );
}

export const FaultRow = memo(function FaultRow({ fault: { code, raisedAt, acknowledged } }: { fault: Fault }) {
  const actions = useMotorActions();
  const ready = useLive(isReady);
  const current = useLive((state) => isCurrent(state, 'faults'));
  const offered = useLive((state) => offers(state, 'ackFault'));
  const busy = useLive((state) => isAcknowledging(state, code));
  const hasStayed = useLive((state) => isStillPresent(state, code));
  const persists = useHistory((history) => cameBack(history, code)) || hasStayed;
  const { askFirst, question } = useAskFirst();
  const acknowledge = () =>
    askFirst({ request: { kind: 'acknowledge', code }, verb: 'Acknowledge', send: () => actions.acknowledge(code) });
  const { description, remedy } = describeFault(code);
  const raised = raisedAt ? formatZoned(phoneTime(raisedAt.epochMs), `D MMM, ${timePattern()}`) : DASH;

  return (
    <Box testID={`fault-${code}`}>
      <AppText variant="strong" color={current && !acknowledged ? colors.red : colors.outdated}>
        Fault {code}: {description}
      </AppText>
      <AppText>{remedy}.</AppText>
      {persists && !acknowledged && <Callout role="alert" tone="warning" title="Condition still present" />}
      <ButtonRow>
        <AppText variant="note" style={styles.raised}>
          Raised {raised}
          {acknowledged && '. Acknowledged.'}
        </AppText>
        {offered && !acknowledged && (
          <Button title="Acknowledge" look="filled" disabled={!ready} busy={busy} onPress={acknowledge} />
        )}
      </ButtonRow>
      {question}
    </Box>
  );
});

export function RecheckRow({ code }: { code: number }) {
  return (
    <Box testID={`recheck-${code}`}>
      <AppText role="alert">Fault {code} acknowledged: run it again to check.</AppText>
    </Box>
  );
}

const styles = StyleSheet.create({ raised: { flexGrow: 1, alignSelf: 'center' } });
