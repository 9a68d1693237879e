// Keeps a failure inside its screen, so that the rest of the app goes on working.
import { Component } from 'react';
import ScreenProblem from './ScreenProblem';

class ScreenBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <ScreenProblem
        message="Something went wrong. Everything that you saved is safe."
        onRetry={() => this.setState({ failed: false })}
      />
    );
  }
}

export const withinBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;
