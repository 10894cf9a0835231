import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { i18n } from '@/i18n';
import { reportCrash } from '@/services/device/crashReports.service';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps one screen's failure from taking the app down. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title={i18n.t('common.appName')}>
        <EmptyState
          icon={TriangleAlert}
          title={i18n.t('common.crashed.title')}
          message={i18n.t('common.crashed.message')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </Screen>
    );
  }
}
