import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import { StateCard } from '../shared/ui/StateCard';
import { StatusPage } from './StatusPage';

/** Recovers from a render error by mounting its children again, which starts at the first page. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StatusPage>
        <StateCard
          icon="flower-poppy"
          accent="orange"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('crash.action'), onPress: () => this.setState({ hasError: false }) }}
        />
      </StatusPage>
    );
  }
}
