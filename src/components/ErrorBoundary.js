import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Header from './Header';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/** Replaces a crashed tree with a way back. React offers error boundaries only as classes. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={<Header title="Inrush" />}>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            detail="Your drafts and unsent changes are still saved on this phone."
          >
            <Button
              label="Reopen Inrush"
              icon="refresh"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}

export default ErrorBoundary;
