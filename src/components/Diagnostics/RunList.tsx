import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { Band, Box } from '../common/Section';
import { Text } from '../common/Text';
import { RunSummary } from './RunSummary';

export function RunList() {
  const runs = useStore(useServices().motor.history.store, (state) => state.runs);
  return (
    <>
      <Band title={`Runs seen: ${runs.length}`} />
      {runs.length === 0 && (
        <Box>
          <Text variant="note">Each run gets a summary here, however it was started.</Text>
        </Box>
      )}
      {runs.map((run, index) => (
        <Fragment key={run.number}>
          {run.gapAfter && (
            <Text variant="note" style={styles.gap}>
              The link was down here, so runs may be missing.
            </Text>
          )}
          <RunSummary run={run} isLatest={index === 0} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ gap: { textAlign: 'center', marginHorizontal: 16, marginBottom: 8 } });
