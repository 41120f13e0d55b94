import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../../services/DeviceServices';
import { AppErrorScreen } from './AppErrorScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <AppErrorScreen
          cause="renderFailed"
          onRetry={() => this.setState({ hasError: false })}
        />
      );
    }
    return this.props.children;
  }
}
