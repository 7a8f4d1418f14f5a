import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { SectionHeader, Box } from '../common/Section';
import { AppText } from '../common/AppText';
import { RunSummary } from './RunSummary';

export function RunList() {
  const runs = useStore(useServices().motor.history.store, (state) => state.runs);
  return (
    <>
      <SectionHeader title={`Runs seen: ${runs.length}`} />
      {runs.length === 0 && (
        <Box>
          <AppText variant="note">Each run gets a summary here, however it was started.</AppText>
        </Box>
      )}
      {runs.map((run, index) => (
        <Fragment key={run.number}>
          {run.gapAfter && (
            <AppText variant="note" style={styles.gap}>
              The link was down here, so runs may be missing.
            </AppText>
          )}
          <RunSummary run={run} isLatest={index === 0} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ gap: { textAlign: 'center', marginHorizontal: 16, marginBottom: 8 } });
