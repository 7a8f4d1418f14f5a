import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { Callout } from './Callout';

/** Keeps an unexpected error in one chart or tile from taking the screen, and Stop, with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Callout tone="warning" title="This part could not be shown" detail="The motor's controls still work.">
        <Button title="Show again" onPress={() => this.setState({ failed: false })} />
      </Callout>
    );
  }
}
