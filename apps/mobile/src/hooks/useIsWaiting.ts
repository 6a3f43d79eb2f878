import { useOutbox } from '../contexts/ParentStoreContext';
import { childOf, isDraft } from '../services/queuedWrites';

/** Whether the server has yet to hear something that a text about these children would rest on. */
export const useIsWaiting = (...childIds: (string | null)[]): boolean =>
  useOutbox((entries) =>
    entries.some(({ write, refusal }) => !refusal && !isDraft(write) && childIds.includes(childOf(write))),
  );
