import { Component, type PropsWithChildren } from 'react';
import { FailurePage } from './FailurePage';

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    return this.state.crashed ? (
      <FailurePage failure="crash" onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
