import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useKeyboardCover } from '../../hooks/useKeyboardCover';
import { CONFIG_FIELDS } from '../../motor/rules/configRules';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Section } from '../common/Section';
import { ToastClearance } from '../common/ToastClearance';
import { ClockTile } from './ClockTile';
import { ConfigSaveBar } from './ConfigSaveBar';
import { Field } from './Field';
import { useConfigForm } from './useConfigForm';

/** Keeps the message under the focused field in view too. */
const ROOM_UNDER_FIELD = 44;

export function Config() {
  const { form, onTyped } = useConfigForm();
  const [barHeight, setBarHeight] = useState(0);
  const keyboardCover = useKeyboardCover();
  return (
    <View testID="config" style={[page.grey, { paddingBottom: keyboardCover }]}>
      <KeyboardAwareScrollView
        contentContainerStyle={[page.column, page.scrollEnd]}
        keyboardShouldPersistTaps="handled"
        // The Save bar rides on the keyboard, so the focused field scrolls clear of both.
        bottomOffset={barHeight + ROOM_UNDER_FIELD}
      >
        <Section title="Settings">
          <ReadProblemNotice channel="config" subject="settings" />
          {CONFIG_FIELDS.map((field) => (
            <Field key={field} field={field} control={form.control} onTyped={onTyped} />
          ))}
        </Section>
        <ErrorBoundary>
          <ClockTile />
        </ErrorBoundary>
      </KeyboardAwareScrollView>
      <ToastClearance place="pane" onHeight={setBarHeight}>
        <ErrorBoundary>
          <ConfigSaveBar form={form} />
        </ErrorBoundary>
      </ToastClearance>
    </View>
  );
}
