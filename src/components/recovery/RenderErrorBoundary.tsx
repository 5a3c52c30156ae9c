import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { redactError } from './redactError';

interface RenderErrorBoundaryProps extends PropsWithChildren {
  fallback: ReactNode;
}

interface RenderErrorBoundaryState {
  hasFailed: boolean;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, RenderErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(error: unknown): RenderErrorBoundaryState {
    // React Native writes a caught error to the system log, in release builds too, before componentDidCatch.
    redactError(error);
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
