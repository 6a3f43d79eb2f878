import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTask } from '../../hooks/useTask';
import { useKorean } from '../../locales/KoreanContext';
import { COLUMN_WIDTH } from '../../styles/tokens';
import { AppText, Heading } from './AppText';
import { Button, IconButton, TaskButton } from './Button';

/** Every dialog is this bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>): ReactNode {
  const t = useKorean();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-end bg-scrim">
        <Pressable
          aria-hidden
          tabIndex={-1}
          accessible={false}
          onPress={onClose}
          className="absolute inset-0"
        />
        <View
          className="max-h-[88%] w-full rounded-t-top bg-white"
          style={{ maxWidth: COLUMN_WIDTH, paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-2 pl-5 pr-3 pt-3">
            <Heading className="flex-1">{title}</Heading>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-5 pb-5 pt-2">
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it fails, the question stays and shows why. */
  onConfirm(): Promise<unknown> | void;
  onClose(): void;
}

/** For a sheet that is already open: iOS cannot present one modal while it dismisses another. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactNode {
  const t = useKorean();
  const confirming = useTask(async () => onConfirm());
  return (
    <>
      <AppText>{message}</AppText>
      <TaskButton task={confirming} look={isDestructive ? 'danger' : 'main'} label={confirmLabel} />
      <Button look="soft" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({ title, ...confirmation }: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}
