import type { ChatMessage } from '@sherbet/core/api/chat';
import { TOPIC_LABELS } from '@sherbet/core/topics';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CounselThread } from '../../hooks/useCounselThread';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConfirmSheet } from '../basics/Sheet';
import { StoredMessage, TopicButtons, UnsentBubble } from './Bubbles';

const FROM_BOTTOM = { startRenderingFromBottom: true };

export function MessageList({
  thread,
  onEdit,
}: {
  thread: CounselThread;
  onEdit(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { messages, unsent, sendingId, sending, query } = thread;
  const canSend = useIsOnline() && !sending.isBusy;
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const [reportedId, setReportedId] = useState<string | null>(null);
  // It changes when the keyboard or the safety banner takes room.
  const [height, setHeight] = useState(0);
  const newest = messages.at(-1);
  const draw = useCallback(
    ({ item }: { item: ChatMessage }) => <StoredMessage message={item} onReport={setReportedId} />,
    [],
  );

  // A reply taller than the list is shown from its first line.
  const showNewest = useEffectEvent(() => {
    if (unsent.length > 0 || !newest) list.current?.scrollToEnd({ animated: false });
    else void list.current?.scrollToIndex({ index: messages.length - 1, animated: false });
  });
  useEffect(() => showNewest(), [newest?.id, sendingId, height]);

  const footer = (
    <View className="gap-1 px-4 pb-3">
      {unsent.length === 0 && (
        <TopicButtons
          topics={newest?.topicChoices ?? []}
          disabled={!canSend}
          onPick={(topic) => thread.ask(TOPIC_LABELS[topic], topic)}
        />
      )}
      {unsent.map((message) => (
        <UnsentBubble
          key={message.id}
          text={message.text}
          isSending={message.id === sendingId}
          error={sending.error}
          canResend={canSend}
          onResend={() => sending.run(message)}
          onEdit={() => {
            onEdit(message.text);
            thread.withdraw(message.id);
          }}
        />
      ))}
    </View>
  );

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={list}
        data={messages}
        renderItem={draw}
        keyExtractor={({ id }) => id}
        getItemType={({ role }) => role}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {reportedId && (
        <ConfirmSheet
          title={t('counsel.reportTitle')}
          message={t('counsel.reportText')}
          confirmLabel={t('counsel.reportConfirm')}
          onConfirm={() => thread.report(reportedId).then(() => setReportedId(null))}
          onClose={() => setReportedId(null)}
        />
      )}
    </View>
  );
}
