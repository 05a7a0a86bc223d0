import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a way to start it again. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="trail-sign-outline"
            title="We lost the trail"
            message="Something went wrong on this screen. Your progress and notes are saved."
            action={{ label: 'Start again', icon: 'refresh', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}
