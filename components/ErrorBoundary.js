import { Component } from 'react';

import i18next from '../locales';
import ErrorState from './ErrorState';
import Screen from './Screen';

/** Replaces a tree that failed to render with a retry screen. React has no hook for this. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={i18next.t('errors:crash.title')}
          message={i18next.t('errors:crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
