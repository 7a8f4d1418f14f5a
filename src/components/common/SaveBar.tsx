import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, tones, type Tone } from '../../constants/theme';
import { describeSave } from '../../hooks/describeSave';
import { useDrafts, useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';
import { hasEdits, type Subject } from '../../services/drafts/Drafts';
import { isReady } from '../../services/live/state';
import { AlertSpeech } from './Announcement';
import { AppText } from './AppText';
import { Button } from './Button';
import { page } from './page';

interface Props {
  subject: Subject;
  /** What the draft changes. */
  title?: string;
  /** What saving it will do. */
  effect?: { text: string; isWarning: boolean };
  /** Why the edits cannot be saved as they stand. */
  problem?: string | null;
  onSave(): void;
}

interface Message {
  tone: Tone;
  title?: string;
  detail: string;
  testID: string;
  isSpoken?: boolean;
}

/** A long result scrolls, so that the bar never takes more of the window's height than this. */
const MAX_HEIGHT_SHARE = 0.2;

/** In characters. On an upright phone, a longer message takes a line of its own above the buttons. */
const LONGEST_BESIDE_BUTTONS = 70;

/** The Dashboard can show two bars, so its buttons say which they belong to. */
const labelFor = (verb: string, subject: Subject) => (subject === 'config' ? verb : `${verb} ${subject}`);

/** A save that ends while its bar is not on screen is told by a toast instead. */
function ResultsOnScreen({ subject }: { subject: Subject }) {
  const drafts = useDrafts();
  const isShown = useIsFocused();
  useEffect(() => (isShown ? drafts.showResults(subject) : undefined), [drafts, isShown, subject]);
  return null;
}

function Words({ tone, title, detail, testID, isSpoken }: Message) {
  return (
    <View testID={testID} role={isSpoken ? 'alert' : undefined}>
      {title ? (
        <AppText variant="strong" color={tones[tone].ink}>
          {title}
        </AppText>
      ) : null}
      <AppText variant="note" color={title || tone !== 'plain' ? colors.text : colors.muted}>
        {detail}
      </AppText>
      {isSpoken && <AlertSpeech text={title ? `${title}. ${detail}` : detail} />}
    </View>
  );
}

/**
 * Save and Discard, for the foot of a screen, beside what saving will do, why it cannot, or what the motor made of it.
 */
export function SaveBar({ subject, title, effect, problem, onSave }: Props) {
  const drafts = useDrafts();
  const hasEditsNow = useDraftState((all) => hasEdits(all[subject]));
  // The first key of an edit is painted before the bar changes.
  const edited = useDeferredValue(hasEditsNow) && hasEditsNow;
  const saving = useDraftState((all) => all[subject].isSaving);
  const result = useDraftState((all) => all[subject].result);
  const ready = useLive(isReady);
  const { height } = useWindowDimensions();

  const offersSave = edited || saving || subject === 'config';
  const whyNot = !ready ? 'Saving needs a connection to the motor.' : problem;
  const testID = `${subject}-note`;
  const messages: Message[] = [];
  if (result) messages.push({ ...describeSave(result), testID: `${subject}-result`, isSpoken: true });
  if (saving) {
    messages.push({ tone: 'plain', title: 'Still saving', detail: 'Waiting for the motor to confirm.', testID });
  } else if (edited && whyNot) {
    messages.push({ tone: 'warning', title: result ? undefined : title, detail: whyNot, testID });
  } else if (edited && effect && (effect.isWarning || !result)) {
    const tone = effect.isWarning ? 'warning' : 'plain';
    messages.push({ tone, title: result ? undefined : title, detail: effect.text, testID, isSpoken: effect.isWarning });
  } else if (!result) {
    messages.push({ tone: 'plain', detail: edited ? 'Only changed fields are sent.' : 'Nothing to save.', testID });
  }
  const tone = messages[0]?.tone ?? 'plain';
  const isLong = messages.some(({ detail }) => detail.length > LONGEST_BESIDE_BUTTONS);

  return (
    <View style={[styles.bar, tone !== 'plain' && { backgroundColor: tones[tone].tint }]} testID={`${subject}-bar`}>
      <ResultsOnScreen subject={subject} />
      <View style={[page.column, styles.row]}>
        <ScrollView style={[styles.words, isLong && styles.longWords, { maxHeight: height * MAX_HEIGHT_SHARE }]}>
          {messages.map((message) => (
            <Words key={message.testID} {...message} />
          ))}
        </ScrollView>
        <View style={styles.buttons}>
          {edited && !saving && (
            <Button title="Discard" label={labelFor('Discard', subject)} onPress={() => drafts.discard(subject)} />
          )}
          {result && !edited && (
            <Button title="OK" label={`OK, hide the ${subject} result`} onPress={() => drafts.dismissResult(subject)} />
          )}
          {offersSave && (
            <Button
              title="Save"
              label={labelFor('Save', subject)}
              look="filled"
              busy={saving}
              disabled={!edited || saving || !!whyNot}
              onPress={onSave}
            />
          )}
        </View>
      </View>
    </View>
  );
}

/** Mounts a bar only while it has something to show: edits, a save under way or its result. */
export function WithDraft({ subject, children }: { subject: Subject; children: ReactNode }) {
  const isNeeded = useDraftState((all) => hasEdits(all[subject]) || all[subject].isSaving || !!all[subject].result);
  return isNeeded ? children : null;
}

/** Shows in a Dashboard tile that changes need saving. With a draft, the bar's Save takes over from it. */
export function IdleSaveButton({ subject }: { subject: Subject }) {
  const hasDraft = useDraftState((all) => all[subject].isSaving || hasEdits(all[subject]));
  if (hasDraft) return null;
  return (
    <Button
      title="Save"
      label={labelFor('Save', subject)}
      look="filled"
      disabled
      style={styles.idle}
      onPress={() => {}}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.white },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
  },
  words: { flexBasis: 150, flexGrow: 1 },
  longWords: { flexBasis: 300 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, flexShrink: 1 },
  idle: { alignSelf: 'flex-end' },
});
