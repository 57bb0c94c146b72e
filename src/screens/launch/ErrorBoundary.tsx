import {Component, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

interface ErrorBoundaryProps {
  /** Called before the children render again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  resetError = (): void => {
    this.props.onReset();
    this.setState({hasError: false});
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen failure="crash" onRetry={this.resetError} />
    ) : (
      this.props.children
    );
  }
}
