import { Component, Suspense, type ReactNode } from 'react';
import { Skeleton } from './states';

type ErrorBoundaryProps = { fallback: (retry: () => void) => ReactNode; children: ReactNode };

/** Keeps a part that throws, or whose lazy code can't load, from blanking the whole app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (this.state.failed) return this.props.fallback(() => this.setState({ failed: false }));
    return <Suspense fallback={<Skeleton />}>{this.props.children}</Suspense>;
  }
}
