import { memo } from 'react';

import { colors } from '../../constants/theme';
import type { VisitFinding } from '../../motor/analysis/verdict';
import { findingStanding } from '../../motor/wording/runWords';
import { AppText } from '../common/AppText';
import { Box } from '../common/Section';

export const FindingRow = memo(function FindingRow({ finding }: { finding: VisitFinding }) {
  const stands = finding.status !== 'withdrawn';
  return (
    <Box testID={`finding-${finding.status}`}>
      <AppText variant="strong" color={stands ? colors.amberText : colors.muted}>
        {finding.text}
      </AppText>
      {stands && <AppText>{finding.advice}</AppText>}
      <AppText variant="note">{findingStanding(finding)}</AppText>
    </Box>
  );
});
