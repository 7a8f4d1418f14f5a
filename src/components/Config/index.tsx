import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useKeyboardCover } from '../../hooks/useKeyboardCover';
import { useIsCramped, useLayout } from '../../hooks/useWidth';
import { CONFIG_FIELDS } from '../../motor/rules/configRules';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { ReadProblemNotice } from '../common/ReadProblemNotice';
import { Section } from '../common/Section';
import { ToastClearance } from '../common/ToastClearance';
import { ClockTile } from './ClockTile';
import { ConfigSaveBar } from './ConfigSaveBar';
import { Field } from './Field';

/** Keeps the message and any warning under the focused field in view too, on a screen with room for them. */
const ROOM_UNDER_FIELD = 80;

export function Config() {
  const [barHeight, setBarHeight] = useState(0);
  const keyboardCover = useKeyboardCover();
  const isCramped = useIsCramped();
  const isShort = useLayout() === 'sideTabs';
  return (
    <View testID="config" style={[page.grey, { paddingBottom: keyboardCover }]}>
      <KeyboardAwareScrollView
        contentContainerStyle={[page.column, page.scrollEnd]}
        keyboardShouldPersistTaps="handled"
        // The Save bar rides on the keyboard, so the focused field scrolls clear of both.
        bottomOffset={barHeight + (isCramped || isShort ? 0 : ROOM_UNDER_FIELD)}
      >
        <Section title="Settings">
          <ReadProblemNotice channel="config" subject="settings" />
          {CONFIG_FIELDS.map((field) => (
            <Field key={field} field={field} />
          ))}
        </Section>
        <ErrorBoundary>
          <ClockTile />
        </ErrorBoundary>
      </KeyboardAwareScrollView>
      <ToastClearance place="pane" onHeight={setBarHeight}>
        <ErrorBoundary>
          <ConfigSaveBar />
        </ErrorBoundary>
      </ToastClearance>
    </View>
  );
}
