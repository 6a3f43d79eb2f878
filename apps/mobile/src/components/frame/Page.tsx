import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInputInView } from '../../hooks/useInputInView';
import { COLOURS } from '../../styles/tokens';

/** The one wrapper that keeps inputs above the keyboard. Android 15 no longer resizes the window for it. */
export function KeyboardRoom({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: COLOURS.white }}>
      {children}
    </KeyboardAvoidingView>
  );
}

export interface PageProps extends PropsWithChildren {
  header: ReactNode;
  /** Scrolls with the page, at full width. */
  top?: ReactNode;
  /** Stays in reach below the scrolling part. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Above the tab bar, which already clears the home bar. */
  isTab?: boolean;
}

export function Page({ header, top, footer, onRefresh, isTab, children }: PageProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { scroller, content } = useInputInView();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };
  return (
    <KeyboardRoom>
      {header}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={COLOURS.main} />
          )
        }
      >
        {top}
        <View ref={content} collapsable={false} className="gap-3 px-5 pb-6 pt-4">
          {children}
        </View>
      </ScrollView>
      {footer && <View className="gap-2 border-t border-mist px-5 py-3">{footer}</View>}
      {!isTab && <View style={{ height: bottom }} />}
    </KeyboardRoom>
  );
}
