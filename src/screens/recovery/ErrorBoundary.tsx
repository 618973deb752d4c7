import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback(remountChildren: () => void): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with a fallback after one throws. The store stays above it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return this.props.renderFallback(() => this.setState({ hasError: false }));
    }
    return this.props.children;
  }
}
