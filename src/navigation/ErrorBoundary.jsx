import { reloadAppAsync } from 'expo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../components';

function CrashScreen() {
  const { t } = useTranslation('navigation');
  return (
    <Screen scroll>
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        onAction={() => reloadAppAsync()}
      />
    </Screen>
  );
}

/** Passes a render error to `onError` and offers a restart. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}
