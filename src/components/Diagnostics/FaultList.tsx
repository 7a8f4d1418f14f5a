import moment from 'moment';

import { colors } from '../../constants/theme';
import { timePattern } from '../../hooks/timeOfDay';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { DASH } from '../../motor/format';
import type { Fault } from '../../motor/messages';
import { describeFault } from '../../motor/profile';
import { hasReadProblem, isAcknowledging, isReady, isStillPresent, offers } from '../../services/live/state';
import { Button, ButtonRow } from '../common/Button';
import { Callout } from '../common/Callout';
import { SectionHeader, Box } from '../common/Section';
import { AppText } from '../common/AppText';
import { ReadProblemNotice } from '../common/ReadProblemNotice';

function FaultBox({ fault: { code, raisedAt, acknowledged } }: { fault: Fault }) {
  const actions = useMotorActions();
  const ready = useLive(isReady);
  const offered = useLive((state) => offers(state, 'ackFault'));
  const busy = useLive((state) => isAcknowledging(state, code));
  const persists = useLive((state) => isStillPresent(state, code));
  const { description, remedy } = describeFault(code);
  const raised = raisedAt ? moment(raisedAt.epochMs).format(`D MMM, ${timePattern()}`) : DASH;

  return (
    <Box testID={`fault-${code}`}>
      <AppText variant="strong" color={ready && !acknowledged ? colors.red : colors.outdated}>
        Fault {code}: {description}
      </AppText>
      <AppText>{remedy}.</AppText>
      <AppText variant="note">
        Raised {raised}
        {acknowledged && '. Acknowledged.'}
      </AppText>
      {persists && !acknowledged && <Callout role="alert" tone="warning" title="Condition still present" />}
      {offered && !acknowledged && (
        <ButtonRow>
          <Button
            title="Acknowledge"
            look="filled"
            disabled={!ready}
            busy={busy}
            onPress={() => actions.acknowledge(code)}
          />
        </ButtonRow>
      )}
    </Box>
  );
}

function RefreshButton() {
  const actions = useMotorActions();
  const ready = useLive(isReady);
  const busy = useLive((state) => state.refreshing);
  return <Button title="Refresh" icon="refresh" disabled={!ready} busy={busy} onPress={() => actions.refresh()} />;
}

export function FaultList() {
  const faults = useLive((state) => state.faults);
  const unloaded = useLive((state) => hasReadProblem(state, 'faults'));
  return (
    <>
      <SectionHeader title={`Active faults: ${faults?.length ?? DASH}`} action={<RefreshButton />} />
      {unloaded && (
        <Box>
          <ReadProblemNotice channel="faults" subject="faults" />
        </Box>
      )}
      {faults?.map((fault, index) => (
        <FaultBox key={`${fault.code}-${index}`} fault={fault} />
      ))}
    </>
  );
}
