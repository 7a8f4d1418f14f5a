import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '../common/ErrorBoundary';
import { page } from '../common/page';
import { Section } from '../common/Section';
import { ClockTile } from './ClockTile';
import { SettingsForm } from './SettingsForm';

/** Keeps the message under the focused field above the keyboard too. */
const ROOM_UNDER_FIELD = 72;

export function Config() {
  return (
    <KeyboardAwareScrollView
      style={page.grey}
      contentContainerStyle={[page.column, page.scrollEnd]}
      keyboardShouldPersistTaps="handled"
      bottomOffset={ROOM_UNDER_FIELD}
    >
      <Section title="Settings">
        <SettingsForm />
      </Section>
      <ErrorBoundary>
        <ClockTile />
      </ErrorBoundary>
    </KeyboardAwareScrollView>
  );
}
