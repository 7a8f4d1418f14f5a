import type { ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { toastSpace } from '../../hooks/useToastSpace';
import { CONFIG_FIELDS } from '../../motor/configRules';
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

/** The Save bar rides on the keyboard, so the focused field scrolls clear of both. */
function FormScroll({ children }: { children: ReactNode }) {
  const barHeight = useStore(toastSpace, ({ pane }) => pane ?? 0);
  return (
    <KeyboardAwareScrollView
      contentContainerStyle={[page.column, page.scrollEnd]}
      keyboardShouldPersistTaps="handled"
      bottomOffset={barHeight + ROOM_UNDER_FIELD}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function Config() {
  const { form, onTyped } = useConfigForm();
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={page.grey}>
      <FormScroll>
        <Section title="Settings">
          <ReadProblemNotice channel="config" subject="settings" />
          {CONFIG_FIELDS.map((field) => (
            <Field key={field} field={field} control={form.control} onTyped={onTyped} />
          ))}
        </Section>
        <ErrorBoundary>
          <ClockTile />
        </ErrorBoundary>
      </FormScroll>
      <ToastClearance place="pane">
        <ErrorBoundary>
          <ConfigSaveBar form={form} />
        </ErrorBoundary>
      </ToastClearance>
    </KeyboardAvoidingView>
  );
}
