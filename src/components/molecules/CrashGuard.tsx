import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { noteFailure } from '@/store/errorLog';

import { PillButton } from '../atoms/PillButton';
import { EmptyState } from './EmptyState';
import { ErrorLogButton } from './ErrorLogOutlet';

function WayBack({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('launch.crashTitle')}
        help={t('launch.crashHelp')}
      >
        <PillButton label={t('launch.backToHome')} onPress={onPress} />
        <ErrorLogButton />
      </EmptyState>
    </View>
  );
}

/** Catches a screen's fault and offers to start its children afresh. */
export class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    noteFailure('screen', error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <WayBack onPress={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
