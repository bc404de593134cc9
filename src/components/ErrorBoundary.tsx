import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  renderFallback(retry: () => void): ReactNode;
  children: ReactNode;
}

/** Contains a rendering error. The runtime lives outside React, so monitoring continues. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed
      ? this.props.renderFallback(() => this.setState({ hasFailed: false }))
      : this.props.children;
  }
}
