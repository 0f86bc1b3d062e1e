import { Component, type ReactNode } from 'react';

import { describeError } from '../services/describeError';
import type { Monitoring } from '../services/monitoring';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  monitoring: Monitoring;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces its children with the recovery screen after a render error. A retry remounts them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.monitoring.reportEvent('renderError', describeError(error));
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen reason="renderError" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
