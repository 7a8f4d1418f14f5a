import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { useWhileShown } from '../../hooks/useWhileShown';
import { describeSave } from '../../services/drafts/describeSave';
import { hasEdits, type Subject } from '../../services/drafts/Drafts';
import { isReady } from '../../services/live/state';
import { AppText } from './AppText';
import { Button } from './Button';
import { Callout } from './Callout';
import { page } from './page';

interface Props {
  subject: Subject;
  /** What saving will start or break. It is shown for as long as Save can be tapped. */
  caution?: string | null;
  /** Why the edits cannot be saved as they stand. */
  problem?: string | null;
  onSave(): void;
}

/** At the foot of a screen, a long message scrolls rather than take more of the window's height than this. */
const MAX_HEIGHT_SHARE = 0.2;

/** The Dashboard has two Save buttons, so each says which it belongs to. */
const labelFor = (verb: string, subject: Subject) => (subject === 'config' ? verb : `${verb} ${subject}`);

/** What the motor made of the last save. A save that ends while its screen is hidden is told by a toast instead. */
function useResult(subject: Subject) {
  const drafts = useDrafts();
  const whileShown = useWhileShown();
  useEffect(() => whileShown(() => drafts.showResults(subject)), [drafts, subject, whileShown]);
  const result = useDraftState((all) => all[subject].result);
  return result && { ...describeSave(result), testID: `${subject}-result` };
}

/** Save is always there, so that it never appears under a finger. Beside it is what saving will do, or "Saved". */
function Buttons({ subject, caution, problem, onSave, result }: Props & { result: ReturnType<typeof useResult> }) {
  const drafts = useDrafts();
  const saving = useDraftState((all) => all[subject].isSaving);
  const isUnsaved = useDraftState((all) => hasEdits(all[subject])) && !saving;
  const whyNot = useLive(isReady) ? problem : 'Saving needs a connection to the motor.';
  const testID = `${subject}-note`;
  const note = (text: string) => (
    <AppText variant="note" testID={testID}>
      {text}
    </AppText>
  );

  function words() {
    if (saving) return note('Saving…');
    if (isUnsaved && whyNot) return note(whyNot);
    if (isUnsaved && !caution && result?.tone !== 'warning') return note('Not saved yet');
    if (isUnsaved && caution) {
      return (
        <AppText variant="strong" color={colors.amberText} role="alert" testID={testID}>
          {caution}
        </AppText>
      );
    }
    if (result?.tone !== 'good') return null;
    // The fields show the saved values, so one word will do.
    return (
      <AppText variant="strong" color={colors.greenText} role="alert" testID={result.testID}>
        {result.title}
      </AppText>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>{words()}</View>
      <View style={styles.buttons}>
        {isUnsaved && (
          <Button title="Discard" label={labelFor('Discard', subject)} onPress={() => drafts.discard(subject)} />
        )}
        <Button
          title="Save"
          label={labelFor('Save', subject)}
          look="filled"
          busy={saving}
          disabled={!isUnsaved || !!whyNot}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

/** The one Save of a tile. Trouble goes below it, so that it stays in place. */
export function SaveRow(props: Props) {
  const result = useResult(props.subject);
  return (
    <View style={styles.stack} testID={`${props.subject}-bar`}>
      <Buttons {...props} result={result} />
      {result?.tone === 'warning' && <Callout role="alert" {...result} />}
    </View>
  );
}

/** The one Save of a screen, at its foot. Trouble goes above it, so that it stays in place. */
export function SaveBar(props: Props) {
  const result = useResult(props.subject);
  const { height } = useWindowDimensions();
  return (
    <View style={styles.bar} testID={`${props.subject}-bar`}>
      <View style={[page.column, styles.stack, styles.inBar]}>
        {result?.tone === 'warning' && (
          <ScrollView style={{ maxHeight: height * MAX_HEIGHT_SHARE }}>
            <Callout role="alert" {...result} />
          </ScrollView>
        )}
        <Buttons {...props} result={result} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.white },
  inBar: { paddingHorizontal: sizes.gutter, paddingVertical: 8 },
  stack: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  words: { flexBasis: 130, flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, flexShrink: 1 },
});
