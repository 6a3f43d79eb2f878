import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './basics/Button';
import { EmptyState } from './basics/States';

/** Keeps one broken screen from taking the app down. */
export class ScreenBoundary extends Component<
  PropsWithChildren<{ onBack?: () => void }>,
  { isBroken: boolean }
> {
  override state = { isBroken: false };

  static getDerivedStateFromError(): { isBroken: boolean } {
    return { isBroken: true };
  }

  override render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.isBroken) return children;
    const action = { label: t('common.retry'), onPress: () => this.setState({ isBroken: false }) };
    return (
      <View className="flex-1 justify-center bg-white px-5">
        <EmptyState title={t('failure.screenTitle')} text={t('failure.screenText')} action={action} />
        {onBack && <Button look="plain" label={t('common.back')} onPress={onBack} />}
      </View>
    );
  }
}
