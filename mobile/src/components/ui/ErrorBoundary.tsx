import { Component, Suspense, type ReactNode } from 'react';
import { resetFailedImports } from './lazy-with-retry';
import { Skeleton } from './states';

type ErrorBoundaryProps = { fallback: (retry: () => void) => ReactNode; children: ReactNode };

/** Renders `fallback` when a child throws or its dynamic import fails. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch() {
    resetFailedImports();
  }

  override render() {
    if (this.state.failed) return this.props.fallback(() => this.setState({ failed: false }));
    return <Suspense fallback={<Skeleton />}>{this.props.children}</Suspense>;
  }
}
