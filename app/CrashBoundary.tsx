import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

/** Replaces a screen that threw with a way back to Home. React logs the error itself. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <FailureScreen kind="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
