import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView, Screen } from '@/components/shared';

function CrashView({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyStateView
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        action={{ label: t('app.crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}

interface AppErrorBoundaryProps {
  onError: (error: unknown) => void;
  /** Discards the data that may have caused the error, before the children mount again. */
  onRestart: () => Promise<void>;
  children: ReactNode;
}

export default class AppErrorBoundary extends Component<AppErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  restartChildren = async () => {
    await this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? (
      <CrashView onRestart={this.restartChildren} />
    ) : (
      this.props.children
    );
  }
}
