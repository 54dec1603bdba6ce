import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { reportError } from '../native/crash-reports';
import { Empty, Screen } from '../ui';

interface CrashState {
  failed: boolean;
}

/** The outbox and drafts live outside the screens, so drawing these afresh keeps both. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { failed: false };

  static getDerivedStateFromError(): CrashState {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen insetBottom>
        <Empty
          icon={CircleAlert}
          title={i18n.t('common.error.internal')}
          action={{ label: i18n.t('common.tryAgain'), onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}
