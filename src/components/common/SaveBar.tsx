import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, tones, type Tone } from '../../constants/theme';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { describeSave } from '../../services/drafts/describeSave';
import { hasEdits, type Subject } from '../../services/drafts/Drafts';
import { isReady } from '../../services/live/state';
import { AlertSpeech } from './Announcement';
import { AppText } from './AppText';
import { Button } from './Button';
import { page } from './page';

interface Props {
  subject: Subject;
  /** What saving will start or break. It is shown for as long as Save can be tapped. */
  caution?: string | null;
  /** Why the edits cannot be saved as they stand. */
  problem?: string | null;
  onSave(): void;
}

/** A long result scrolls, so that it never takes more of the window's height than this. */
const MAX_HEIGHT_SHARE = 0.2;

/** The Dashboard has two Save buttons, so each says which it belongs to. */
const labelFor = (verb: string, subject: Subject) => (subject === 'config' ? verb : `${verb} ${subject}`);

function Message({ tone, title, detail, testID }: { tone: Tone; title: string; detail?: string; testID: string }) {
  return (
    <View testID={testID} role="alert">
      <AppText variant="strong" color={tones[tone].ink}>
        {title}
      </AppText>
      {detail ? <AppText variant="note">{detail}</AppText> : null}
      <AlertSpeech text={detail ? `${title}. ${detail}` : title} />
    </View>
  );
}

/**
 * The one Save of a group of settings, beside what saving will do, why it cannot, or what the motor made of it.
 * Save is always there, so that it never appears under a finger.
 */
export function SaveRow({ subject, caution, problem, onSave }: Props) {
  const drafts = useDrafts();
  const edited = useDraftState((all) => hasEdits(all[subject]));
  const saving = useDraftState((all) => all[subject].isSaving);
  const result = useDraftState((all) => all[subject].result);
  const ready = useLive(isReady);
  const { height } = useWindowDimensions();
  // A save that ends while its screen is hidden is told by a toast instead.
  const isShown = useIsFocused();
  useEffect(() => (isShown ? drafts.showResults(subject) : undefined), [drafts, isShown, subject]);

  const isUnsaved = edited && !saving;
  const whyNot = ready ? problem : 'Saving needs a connection to the motor.';
  const alert = isUnsaved && !whyNot ? caution : null;
  const note = saving ? 'Saving…' : isUnsaved && (whyNot || (!alert && !result && 'Not saved yet'));
  return (
    <View style={styles.row} testID={`${subject}-bar`}>
      <ScrollView nestedScrollEnabled style={[styles.words, { maxHeight: height * MAX_HEIGHT_SHARE }]}>
        {alert && <Message tone="warning" title={alert} testID={`${subject}-note`} />}
        {note && (
          <AppText variant="note" testID={`${subject}-note`}>
            {note}
          </AppText>
        )}
        {result && <Message {...describeSave(result)} testID={`${subject}-result`} />}
      </ScrollView>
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

/** A SaveRow for the foot of a screen. */
export function SaveBar(props: Props) {
  return (
    <View style={styles.bar}>
      <View style={[page.column, styles.inBar]}>
        <SaveRow {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.white },
  inBar: { paddingHorizontal: sizes.gutter, paddingVertical: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  words: { flexBasis: 130, flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, flexShrink: 1 },
});
