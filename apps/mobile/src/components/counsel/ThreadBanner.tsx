import { screenForConcerns } from '@sherbet/core/safety/screen';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { usePreference } from '../../contexts/ParentStoreContext';
import type { CounselThread } from '../../hooks/useCounselThread';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SafetyBanner } from '../SafetyBanner';

/** The banner stays until the flagged message is this far up the thread. */
const MESSAGES_WATCHED = 20;

/** Stands outside the list. The phone screens what the server has not seen, so it shows offline too. */
export function ThreadBanner({
  childId,
  thread: { messages, unsent },
}: {
  childId: string;
  thread: CounselThread;
}): ReactNode {
  const isOnline = useIsOnline();
  // Offline nothing can be sent, so the text in the box is all there is to screen.
  const typed = useDeferredValue(
    usePreference(({ typedChat }) => (isOnline ? '' : (typedChat[childId] ?? ''))),
  );
  const unseen = [typed, ...unsent.map(({ text }) => text)].filter(Boolean).join('\0');
  const ofUnseen = useMemo(() => (unseen ? unseen.split('\0').flatMap(screenForConcerns) : []), [unseen]);
  const flagged = messages.slice(-MESSAGES_WATCHED).findLast(({ safetyFlag }) => safetyFlag);
  if (ofUnseen.length === 0 && !flagged) return null;
  return (
    <ScrollView className="max-h-[40%] shrink grow-0" contentContainerClassName="px-4 py-2">
      <SafetyBanner concerns={ofUnseen.length > 0 ? ofUnseen : (flagged?.concerns ?? [])} />
    </ScrollView>
  );
}
