import moment from 'moment';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { timePattern } from '../../hooks/timeOfDay';
import { useDiagnosticsView } from '../../hooks/useDiagnosticsView';
import { useLive } from '../../hooks/useLive';
import { useMotorActions } from '../../hooks/useMotorActions';
import { describeFault } from '../../motor/profile';
import type { Fault } from '../../motor/protocol/messages';
import { DASH } from '../../motor/wording/format';
import { hasReadProblem, isAcknowledging, isCurrent, isReady, isStillPresent, offers } from '../../services/live/state';
import { AppText } from '../common/AppText';
import { Button, ButtonRow } from '../common/Button';
import { Callout } from '../common/Callout';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Box, SectionHeader } from '../common/Section';

function RefreshButton() {
  const actions = useMotorActions();
  const ready = useLive(isReady);
  const busy = useLive((state) => state.refreshing);
  return <Button title="Refresh" icon="refresh" disabled={!ready} busy={busy} onPress={() => actions.refresh()} />;
}

/** @param isBare no row follows, so the section says so itself */
export function FaultsHeader({ isBare }: { isBare: boolean }) {
  const count = useLive((state) => state.faults?.length);
  const unread = useLive((state) => hasReadProblem(state, 'faults'));
  return (
    <>
      <SectionHeader title={`Active faults: ${count ?? DASH}`} action={<RefreshButton />} />
      {(unread || isBare) && (
        <Box>
          {unread ? (
            <ReadProblemNotice channel="faults" subject="faults" />
          ) : (
            <AppText variant="note">{count === undefined ? 'Not read yet.' : 'The motor reported none.'}</AppText>
          )}
        </Box>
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
  const persists = useLive((state) => isStillPresent(state, code));
  const { description, remedy } = describeFault(code);
  const raised = raisedAt ? moment(raisedAt.epochMs).format(`D MMM, ${timePattern()}`) : DASH;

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
          <Button
            title="Acknowledge"
            look="filled"
            disabled={!ready}
            busy={busy}
            onPress={() => actions.acknowledge(code)}
          />
        )}
      </ButtonRow>
    </Box>
  );
});

export function RecheckRow({ code }: { code: number }) {
  return (
    <Box testID={`recheck-${code}`}>
      <Callout
        role="alert"
        tone="warning"
        title={`Fault ${code} acknowledged: run it again to check`}
        detail={`A motor at rest cannot sense this fault (${describeFault(code).description}), so its cause may still be there.`}
      />
    </Box>
  );
}

export function MoreFaultsButton({ count, showsAll }: { count: number; showsAll: boolean }) {
  const view = useDiagnosticsView();
  return (
    <Button
      title={showsAll ? 'Show fewer faults' : `Show all ${count} faults`}
      icon={showsAll ? 'chevron-up' : 'chevron-down'}
      onPress={() => view.setState({ showsAllFaults: !showsAll })}
    />
  );
}

const styles = StyleSheet.create({ raised: { flexGrow: 1, alignSelf: 'center' } });
